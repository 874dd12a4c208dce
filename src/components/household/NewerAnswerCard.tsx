import { useId } from 'react';
import type { Interview, Step } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import '../../ui/review.css';
import { stepKey } from '../../utils/form/scope';
import { headingOf } from '../../utils/household/knownLines';
import type { NewerAnswer } from '../../utils/household/newerAnswers';
import { answerText } from '../../utils/text/answerText';
import { joined } from '../../utils/text/direction';
import { questionLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { AnswerValue } from '../summary/AnswerValue';
import { nameOf } from '../summary/Problems';

interface Props {
  answer: NewerAnswer;
  interview: Interview;
  onTake: () => void;
  onKeep: () => void;
}

export function NewerAnswerCard({ answer: { differences, source, changes }, interview, onTake, onKeep }: Props) {
  const wording = useWording();
  const { t } = wording;
  const id = useId();
  const [{ own: first }] = differences;
  const about = joined(t, [nameOf(t, interview, first.scope), headingOf(wording, interview, first)]);

  function line(term: string, step: Step) {
    const text = (step.value || step.stored?.waiver) && answerText(wording, interview, step);
    return (
      <div>
        <dt className="muted small">{term}</dt>
        <dd>{text ? <AnswerValue step={step}>{text}</AnswerValue> : t('newer.empty')}</dd>
      </div>
    );
  }
  return (
    <div className="newer stack tight" role="group" aria-labelledby={id} data-newer={stepKey(first)}>
      <div id={id} className="stack tight">
        {about && <bdi className="muted small">{about}</bdi>}
        {differences.map(({ own, newer }) => (
          <div key={stepKey(own)}>
            <strong>{questionLabel(t, own.question, own.scope)}</strong>
            <dl className="known">
              {line(t('newer.own'), own)}
              {line(t('newer.newer'), newer)}
            </dl>
          </div>
        ))}
      </div>
      {source && (
        <p className="muted small">
          {t('newer.source')} <bdi>{source.title}</bdi>
        </p>
      )}
      <div className="review-replies">
        <Button onClick={onTake}>{t(changes.length > 0 ? 'newer.take' : 'newer.change')}</Button>
        <Button look="quiet" onClick={onKeep}>
          {t('newer.keep')}
        </Button>
      </div>
    </div>
  );
}
