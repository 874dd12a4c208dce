import type { Answer } from '../../interfaces/draft';
import type { Step } from '../../interfaces/interview';
import type { Question } from '../../interfaces/template';
import { questionsById, splitValues } from '../../utils/form/items';
import { answerText } from '../../utils/text/answerText';
import { questionLabel } from '../../utils/text/wording';
import { useScreen } from './ScreenContext';
import { useWording } from '../state/useWording';

/** The earlier entries of a list that is asked again, such as jobs. They are a hint only, and never filled in. */
export function EarlierEntries({ step }: { step: Step }) {
  const wording = useWording();
  const { earlier, interview } = useScreen();
  const list = earlier?.get(step.scope.entryId ?? '')?.get(step.question.id);
  // Whoever is no longer among the people has moved out, and is not to be entered again.
  if (step.question.includesApplicant) return null;
  const gone = splitValues(list?.value).filter((entryId) => !interview.entries.has(entryId));

  const describe = (question: Question, stored: Answer | undefined) => {
    const picksNobody = question.optionsFrom && splitValues(stored?.value).some((id) => !interview.entries.has(id));
    if (question.type === 'list' || !stored?.value || picksNobody) return null;
    return (
      <p key={question.id} className="cluster apart">
        <span>{questionLabel(wording.t, question)}</span>
        <bdi className="ink">{answerText(wording, interview, { ...step, question, stored, value: stored.value })}</bdi>
      </p>
    );
  };
  const questions = [...questionsById(interview.template).values()];
  return gone.map((entryId) => (
    <div key={entryId} className="muted small">
      <strong>{wording.t('question.earlier')}</strong>
      {questions.map((question) => describe(question, earlier?.get(entryId)?.get(question.id)))}
    </div>
  ));
}
