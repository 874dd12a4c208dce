import type { OfficesFile } from '../../src/interfaces/delivery';
import type { FormTemplate } from '../../src/interfaces/template';
import { questionsById } from '../../src/utils/form/items';
import { ROOT, type References } from './references';

/** Whatever the answers, a template that is handed in has an office and a route to it. */
export function checkHandIn(template: FormTemplate, file: OfficesFile, references: References): void {
  const rules = template.handIn ?? [];
  if (rules.at(-1)?.showIf) references.report('the last entry of handIn has conditions');
  for (const { showIf, office, procedure } of rules) {
    references.conditions(showIf, ROOT, 'handIn');
    const routes = file.procedures[procedure]?.routes ?? [];
    if (typeof office !== 'string') {
      if (!questionsById(template).has(office.questionId))
        references.report(`handIn: no question ${office.questionId}`);
      if (routes.length === 0) references.report(`handIn: no procedure ${procedure}`);
    } else if (!file.offices[office]?.routes.some((route) => routes.includes(route))) {
      references.report(`handIn: no route to ${office} by ${procedure}`);
    }
  }
}
