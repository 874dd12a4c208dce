import { EstimateResult, type Choices } from '../components/estimate/EstimateResult';
import { KnownFactsReview } from '../components/household/KnownFactsReview';
import { bringIntoView, useHouseholdInView } from '../components/household/useHouseholds';
import { useKnowledge } from '../components/household/useKnowledge';
import { paths, useNavigation } from '../components/navigation';
import { UnsavedInterview } from '../components/question/UnsavedInterview';
import { saved } from '../components/shell/dialogs';
import { formTitle, useTemplate } from '../components/state/useTemplate';
import { useWording } from '../components/state/useWording';
import type { Change } from '../interfaces/draft';
import type { Household } from '../interfaces/household';
import type { AnswerIndex } from '../interfaces/interview';
import type { FormTemplate } from '../interfaces/template';
import { userData } from '../storage/appData';
import { catalog } from '../storage/bundledContent';
import { keepEstimate } from '../storage/estimates';
import { Button } from '../ui/Button';
import { useKept } from '../ui/stack/pageContext';
import { useOneAtATime } from '../ui/useOneAtATime';
import { applyChanges } from '../utils/form/answers';
import { formatDate, today } from '../utils/text/format';

interface Run {
  /** Absent for someone whom the app does not know yet. */
  householdId?: string;
  answers?: AnswerIndex;
  isFinished?: boolean;
}

interface ReviewProps {
  household: Household;
  template: FormTemplate;
  onStart: (run: Run) => void;
}

function Review({ household, template, onStart }: ReviewProps) {
  const { t } = useWording();
  const knowledge = useKnowledge(household.id);
  const start = (changes: Change[]) =>
    onStart({ householdId: household.id, answers: applyChanges(template, new Map(), changes, template.id) });
  return (
    knowledge && (
      <KnownFactsReview {...{ household, knowledge }} target={template} parent={paths.home} onConfirm={start}>
        <Button onClick={() => onStart({})}>{t('household.someoneElse')}</Button>
      </KnownFactsReview>
    )
  );
}

/** The estimate runs in memory, and is stored only when the user goes on from its result. */
export function EstimatePage() {
  const { t } = useWording();
  const navigation = useNavigation();
  const template = useTemplate(catalog.guideId);
  const household = useHouseholdInView();
  const knowsSomething = household?.drafts.some(({ progress }) => progress !== 0);
  // Back from a suggested form returns to the result.
  const [run, setRun] = useKept<Run | undefined>('run', knowsSomething ? undefined : { householdId: household?.id });
  const oneAtATime = useOneAtATime();
  if (!template) return null;
  if (!run && household) return <Review household={household} template={template} onStart={setRun} />;

  const keep = async (answers: AnswerIndex, estimate: Choices, formId: string | undefined) => {
    const title = `${formTitle(t, template.id)} ${formatDate(today())}`;
    const keeping = keepEstimate(userData, template, answers, { title, estimate, householdId: run?.householdId });
    if (await saved(keeping)) {
      const householdId = await keeping;
      setRun({ householdId, answers, isFinished: true });
      bringIntoView(householdId);
      if (formId) navigation.open(paths.form(formId));
      else navigation.home();
    }
  };
  return (
    <UnsavedInterview
      template={template}
      title={t('guidePage.notStored')}
      onExit={navigation.home}
      startWith={run?.answers}
      finishedWith={run?.isFinished ? run.answers : undefined}
    >
      {(interview, back, answers, toMissing) => (
        <EstimateResult
          interview={interview}
          onBack={back}
          onAnswerMissing={toMissing}
          onKeep={(choices, formId) => void oneAtATime(() => keep(answers, choices, formId))}
        />
      )}
    </UnsavedInterview>
  );
}
