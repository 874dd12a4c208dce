import type { Translate } from '../../src/interfaces/ports';
import type { FormTemplate } from '../../src/interfaces/template';
import { ROOT, type References } from './references';

/** A letter reads only what it asks, has its texts, and fills each of their placeholders. */
export function checkLetter({ letter }: FormTemplate, references: References, t: Translate): void {
  if (!letter) return;
  const textOf = (key: string, values = {}) => {
    const text = t(key, { ...values, defaultValue: '' });
    if (!text) references.report(`missing text ${key}`);
    if (text.includes('{{')) references.report(`${key} has a placeholder without a value`);
  };
  references.value(letter.subject, ROOT, 'subject');
  if (letter.dateIn) references.question(letter.dateIn, ROOT, 'dateIn');
  if (letter.aboutIn) references.question(letter.aboutIn, ROOT, 'aboutIn');
  for (const { id, forEach, showIf, values = {}, details = [] } of letter.paragraphs) {
    const chain = references.repeat(forEach, showIf, ROOT, `paragraph ${id}`);
    for (const rule of [...Object.values(values), ...details]) references.value(rule, chain, `paragraph ${id}`);
    textOf(`paragraphs.${id}`, Object.fromEntries(Object.keys(values).map((name) => [name, name])));
  }
  for (const { id, showIf } of letter.limits) {
    references.conditions(showIf, ROOT, `limit ${id}`);
    textOf(`letterLimits.${id}`);
  }
  for (const { forEach, showIf } of letter.signers ?? []) references.repeat(forEach, showIf, ROOT, 'signers');
}
