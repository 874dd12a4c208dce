import { copyOutline } from 'ionicons/icons';
import type { Interview, Step } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';
import { Button } from '../../ui/Button';
import { German } from '../../ui/German';
import { doubtsAbout, doubtText } from '../../utils/form/doubts';
import { stepKey } from '../../utils/form/scope';
import { isFigures, isTyped } from '../../utils/input/readInput';
import { answerText } from '../../utils/text/answerText';
import { languageOf } from '../../utils/text/languages';
import { questionLabel } from '../../utils/text/wording';
import { copy } from '../shell/dialogs';
import { fieldLabel, itemsBehind } from '../../utils/papers/fieldLabels';

export interface SummaryView {
  interview: Interview;
  wording: Wording;
  german: Wording;
  onEdit: (step: Step) => void;
}

/** Why an answer deserves a second look. */
export const doubtAbout = ({ interview, wording: { t } }: SummaryView, step: Step): string | undefined =>
  doubtsAbout(interview, step).map((doubt) => doubtText(t, doubt))[0];

/** Figures run left to right, the app's own words as its language does, and the user's words as they begin. */
function directionOf({ question, value }: Step, language: string): string {
  if (!value || !isTyped(question)) return languageOf(language).direction;
  return isFigures(question) ? 'ltr' : 'auto';
}

export function SummaryRow({ view, step, context }: { view: SummaryView; step: Step; context?: string }) {
  const { interview, wording, german, onEdit } = view;
  const { t } = wording;
  const label = questionLabel(t, step.question, step.scope);
  const answer = answerText(wording, interview, step);
  const inGerman = answerText(german, interview, step);
  const doubt = doubtAbout(view, step);
  return (
    <li
      className="with-action"
      data-answer={stepKey(step)}
      data-missing={answer ? undefined : ''}
      data-doubt={doubt && ''}
    >
      <button type="button" className="row" onClick={() => onEdit(step)}>
        <span className="row-text">
          {context && <strong>{context}</strong>}
          <span>{label}</span>
          {answer ? (
            <span className="ink">
              <bdi dir={directionOf(step, wording.language)}>{answer}</bdi>
            </span>
          ) : (
            <span className="alarm">{t('summary.missing')}</span>
          )}
          {doubt && <span className="hint">{doubt}</span>}
          <span className="muted small">
            <German>
              {fieldLabel(interview, step)}
              {inGerman !== answer && `: ${inGerman}`}
            </German>
          </span>
          {itemsBehind(interview, step).map((item, index) => (
            <span key={index} className="muted small">
              <German>
                {item.label}: {german.t(item.ticked ? 'answers.yes' : 'answers.no')}
              </German>
            </span>
          ))}
        </span>
      </button>
      {answer && (
        <Button
          look="bare"
          icon={copyOutline}
          aria-label={t('summary.copyOne', { label })}
          onClick={() => copy(inGerman)}
        />
      )}
    </li>
  );
}
