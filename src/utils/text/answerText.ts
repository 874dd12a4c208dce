import { APPLICANT } from '../../interfaces/condition';
import type { Interview, Scope, Step } from '../../interfaces/interview';
import type { Translate, Wording } from '../../interfaces/ports';
import { isCountry, splitValues } from '../form/items';
import { listed } from './direction';
import { countryName, formatAmount, formatDate, formatIban, formatNumber } from './format';
import { entryName, optionLabel } from './wording';

const entryNames = (t: Translate, entries: readonly Scope[]) =>
  listed(
    t,
    entries.map((entry) => entryName(t, entry)),
  );

function textValue({ t, language }: Wording, { question }: Step, value: string): string {
  if (question.format === 'iban') return formatIban(value);
  if (question.format === 'nationality' && value === 'DE') return t('countries.german');
  return isCountry(question) ? countryName(t, language, value) : value;
}

/** A step's value as it goes into a box. Empty if it is unanswered or waived. */
export function valueText(wording: Wording, interview: Interview, step: Step): string {
  const { t } = wording;
  const { value } = step;
  if (!value) return '';
  switch (step.question.type) {
    case 'yesno':
    case 'choice':
      return optionLabel(t, interview, step, value);
    case 'multi':
      return listed(
        t,
        splitValues(value).map((option) => optionLabel(t, interview, step, option)),
      );
    case 'list':
      return entryNames(t, step.entries ?? []);
    case 'text':
      return textValue(wording, step, value);
    case 'number':
      return formatNumber(value);
    case 'currency':
      return formatAmount(value);
    case 'date':
      return formatDate(value);
  }
}

/** A step's answer as it is shown and copied. Empty only if it is unanswered. */
export function answerText(wording: Wording, interview: Interview, step: Step): string {
  if (step.value === undefined) return '';
  if (step.stored?.waiver) return wording.t(`answers.${step.stored.waiver}`);
  // "Who lives with you?" is not answered with oneself.
  if (step.question.includesApplicant) {
    const others = step.entries?.filter(({ entryId }) => entryId !== APPLICANT) ?? [];
    return entryNames(wording.t, others) || wording.t('answers.nobody');
  }
  const text =
    valueText(wording, interview, step) ||
    wording.t(step.question.type === 'multi' ? 'answers.noneOfThese' : 'answers.none');
  return step.question.type === 'currency' ? `${text} €` : text;
}
