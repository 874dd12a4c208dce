import { copyOutline } from 'ionicons/icons';
import type { Step } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import { German } from '../../ui/German';
import { Row } from '../../ui/Row';
import { doubtsAbout, doubtText } from '../../utils/form/doubts';
import { isMissing } from '../../utils/form/progress';
import { stepKey } from '../../utils/form/scope';
import { copyLabel } from '../../utils/form/summary';
import { fieldLabel, itemsBehind } from '../../utils/papers/fieldLabels';
import { answerText } from '../../utils/text/answerText';
import { questionLabel } from '../../utils/text/wording';
import { copy } from '../shell/dialogs';
import { AnswerValue } from './AnswerValue';
import type { SummaryView } from './SummaryView';

export function SummaryRow({ view, step, context }: { view: SummaryView; step: Step; context?: string }) {
  const { interview, wording, german, onEdit } = view;
  const { t } = wording;
  const label = questionLabel(t, step.question, step.scope);
  const answer = answerText(wording, interview, step);
  const inGerman = answerText(german, interview, step);
  const doubts = doubtsAbout(interview, step).map((doubt) => doubtText(t, doubt));
  const onPaper = [
    inGerman === answer ? fieldLabel(interview, step) : `${copyLabel(german, interview, step)}: ${inGerman}`,
    ...itemsBehind(interview, step).map(
      (item) => `${item.label}: ${german.t(item.ticked ? 'answers.yes' : 'answers.no')}`,
    ),
  ];
  const copyOne = answer && (
    <Button
      look="bare"
      icon={copyOutline}
      aria-label={t('summary.copyOne', { label })}
      onClick={() => copy(inGerman)}
    />
  );
  return (
    <Row
      data-answer={stepKey(step)}
      data-missing={isMissing(step) ? '' : undefined}
      data-skipped={answer || isMissing(step) ? undefined : ''}
      data-doubt={doubts.length > 0 ? '' : undefined}
      onClick={() => onEdit(step)}
      action={copyOne}
    >
      {context && <strong className="muted small">{context}</strong>}
      <span>{label}</span>
      {answer && <AnswerValue step={step}>{answer}</AnswerValue>}
      {isMissing(step) && <span className="alarm">{t('summary.missing')}</span>}
      {!answer && !isMissing(step) && <span className="beside">{t('summary.skipped')}</span>}
      {doubts.map((doubt) => (
        <span key={doubt} className="hint">
          {doubt}
        </span>
      ))}
      {onPaper.filter(Boolean).map((line) => (
        <span key={line} className="muted tiny">
          <German>{line}</German>
        </span>
      ))}
    </Row>
  );
}
