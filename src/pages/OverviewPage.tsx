import { checkmarkCircle, contrastOutline, ellipseOutline } from 'ionicons/icons';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { paths, useNavigation } from '../components/navigation';
import { saved } from '../components/shell/dialogs';
import { SubPage } from '../components/shell/SubPage';
import { useWording } from '../components/state/useWording';
import type { Step } from '../interfaces/interview';
import { userData } from '../storage/appData';
import { at } from '../storage/draftActions';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { outlineOf, type OutlinePart } from '../utils/form/outline';
import { positionOf } from '../utils/form/scope';
import { joined } from '../utils/text/direction';
import { scopeName, sectionTitle } from '../utils/text/wording';

function PartRow({ part, onJump }: { part: OutlinePart; onJump: (step: Step) => void }) {
  const { t } = useWording();
  const { section, subject, first, open, isBegun } = part;
  const isDone = isBegun && open.length === 0;
  return (
    <Row
      title={joined(t, [sectionTitle(t, section), scopeName(t, subject)], ' – ')}
      icon={isDone ? checkmarkCircle : isBegun ? contrastOutline : ellipseOutline}
      onClick={() => onJump(open[0] ?? first)}
    >
      <span className={isDone ? 'done small' : 'muted small'}>
        {t(isDone ? 'overview.done' : isBegun ? 'summary.open' : 'overview.notBegun', { number: open.length })}
      </span>
    </Row>
  );
}

function Overview({ draft, interview }: OpenedDraft) {
  const { t } = useWording();
  const { replace } = useNavigation();

  async function jump(step: Step): Promise<void> {
    if (await saved(userData.updateDraft(draft.id, at(positionOf(step))))) replace(paths.question(draft.id));
  }

  const toSummary = (
    <Button look="primary" onClick={() => replace(paths.summary(draft.id))}>
      {t('summary.title')}
    </Button>
  );
  return (
    <SubPage title={t('overview.title')} lead={draft.title} parent={paths.question(draft.id)} actions={toSummary}>
      {outlineOf(interview).map(({ chapter, parts }, index) => {
        const list = (
          <List key={index}>
            {parts.map((part) => (
              <PartRow key={part.key} part={part} onJump={(step) => void jump(step)} />
            ))}
          </List>
        );
        return chapter ? (
          <Block key={index} title={t(`chapters.${chapter}`)}>
            {list}
          </Block>
        ) : (
          list
        );
      })}
    </SubPage>
  );
}

export function OverviewPage() {
  return <OpenDraft>{(opened) => <Overview {...opened} />}</OpenDraft>;
}
