import type { FormDraft } from '../../interfaces/draft';
import { letterEntry } from '../../storage/bundledContent';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useDraftsInView } from '../household/useHouseholds';
import { paths, useNavigation } from '../navigation';
import { useStanding, type Standing } from '../state/useStanding';
import { catalogEntry, formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';

function stepFor({ id, currentQuestionId }: FormDraft, { isComplete, progress }: Standing) {
  if (isComplete) return { kind: 'handIn', path: paths.handIn(id) };
  if (currentQuestionId === null && progress) return { kind: 'review', path: paths.summary(id) };
  return { kind: 'resume', path: paths.question(id) };
}

/** The one thing to do next for the application that was worked on last. Without any, the way to the right form. */
export function NextStep() {
  const { t } = useWording();
  const { open } = useNavigation();
  const drafts = useDraftsInView();
  const [latest] = drafts
    .filter((draft) => !draft.handedInOn && (catalogEntry(draft.templateId) ?? letterEntry(draft.templateId)))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

  if (drafts.length === 0) {
    return (
      <Card tone="lead" data-next-step="guide">
        <h2>{t('nextStep.guide.title')}</h2>
        <p>{t('nextStep.guide.text')}</p>
        <Button look="primary" onClick={() => open(paths.guide)}>
          {t('guidePage.title')}
        </Button>
      </Card>
    );
  }
  return latest && <DraftStep latest={latest} drafts={drafts} />;
}

function DraftStep({ latest, drafts }: { latest: FormDraft; drafts: FormDraft[] }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const { kind, path } = stepFor(latest, useStanding(latest));
  const hasOthers = drafts.some(({ householdId }) => householdId !== latest.householdId);
  const isOnlyOfItsForm = drafts.every((draft) => draft === latest || draft.templateId !== latest.templateId);
  return (
    <Card tone="lead" data-next-step={kind}>
      <h2>{t(kind === 'resume' && letterEntry(latest.templateId) ? 'replies.underWay' : `nextStep.${kind}.title`)}</h2>
      <p>
        {hasOthers && latest.applicantName && (
          <>
            <bdi>{latest.applicantName}</bdi> ·{' '}
          </>
        )}
        <bdi>{isOnlyOfItsForm ? formTitle(t, latest.templateId) : latest.title}</bdi>
      </p>
      <Button look="primary" onClick={() => open(path)}>
        {t(`nextStep.${kind}.action`)}
      </Button>
    </Card>
  );
}
