import { checkmarkCircle, ellipseOutline } from 'ionicons/icons';
import { saved } from '../components/shell/dialogs';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { paths, useNavigation } from '../components/navigation';
import { SubPage } from '../components/shell/SubPage';
import { useWording } from '../components/state/useWording';
import { userData } from '../storage/appData';
import { at } from '../storage/draftActions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { missingSteps } from '../utils/form/progress';
import { positionOf } from '../utils/form/scope';
import { partTitle, selectParts, type Part } from '../utils/form/summary';

function Overview({ draft, interview }: OpenedDraft) {
  const wording = useWording();
  const { t } = wording;
  const { replace } = useNavigation();
  const toQuestion = () => replace(paths.question(draft.id));
  const toSummary = () => replace(paths.summary(draft.id));

  async function jump({ screens }: Part): Promise<void> {
    const step = missingSteps(screens)[0] ?? screens[0].steps[0];
    if (await saved(userData.updateDraft(draft.id, at(positionOf(step))))) toQuestion();
  }

  return (
    <SubPage
      title={t('overview.title')}
      parent={paths.question(draft.id)}
      actions={
        <Button look="primary" onClick={toSummary}>
          {t('summary.title')}
        </Button>
      }
    >
      <p className="muted">
        <bdi>{draft.title}</bdi>
      </p>
      <ul className="rows long">
        {selectParts(interview).map((part) => {
          const missing = missingSteps(part.screens).length;
          const begun = part.screens.some(({ steps }) => steps.some((step) => step.value !== undefined));
          const isDone = missing === 0;
          return (
            <li key={part.key}>
              <Row
                title={partTitle(wording, part)}
                icon={isDone ? checkmarkCircle : ellipseOutline}
                onClick={() => void jump(part)}
              >
                <span className={isDone ? 'done small' : 'muted small'}>
                  {isDone
                    ? t('overview.done')
                    : begun
                      ? t('summary.open', { number: missing })
                      : t('overview.notBegun')}
                </span>
              </Row>
            </li>
          );
        })}
      </ul>
    </SubPage>
  );
}

export function OverviewPage() {
  return <OpenDraft>{(opened) => <Overview {...opened} />}</OpenDraft>;
}
