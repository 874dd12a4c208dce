import type { Catalog, Source } from '../../src/interfaces/catalog';
import type { OfficesFile } from '../../src/interfaces/delivery';
import type { ContentFiles } from '../../src/interfaces/ports';
import { createContentLoader } from '../../src/storage/contentLoader';
import { GERMAN } from '../../src/utils/text/translator';
import { checkHandIn } from './checkHandIn';
import { checkLetter } from './checkLetter';
import { checkPaper, type KnownFields } from './checkPaper';
import { checkQuestions } from './checkQuestions';
import { wordingFor } from './diskContent';
import { References, ROOT } from './references';

export const formIdsIn = (files: ContentFiles): string[] =>
  Object.keys(files).flatMap((path) => /^forms\/(.+)\.json$/.exec(path)?.[1] ?? []);

/** Checks a form's references, their order, its German texts and its boxes. */
export async function checkForm(files: ContentFiles, id: string): Promise<string[]> {
  const content = createContentLoader(() => files);
  const template = await content.template(id);
  const { t } = await wordingFor(GERMAN, template.library, content);
  const problems = new Set<string>();
  const references = new References(template, (problem) => problems.add(`${id}: ${problem}`));
  const needText = (key: string) => t(key, { defaultValue: '' }) || references.report(`missing text ${key}`);

  checkQuestions(template, references, t);

  for (const paper of template.papers) {
    const [blank] = await content.fileOrFolder<{ fields: KnownFields }>(`blanks/${paper.id}`);
    checkPaper(paper, blank?.fields ?? {}, references);
    ['about', 'sign'].forEach((part) => needText(`papers.${paper.id}.${part}`));
  }
  for (const proof of await content.proofs(template)) {
    references.repeat(proof.forEach, proof.showIf, ROOT, `proof ${proof.id}`);
    needText(`proofs.${proof.id}`);
  }
  if (template.handIn) checkHandIn(template, await content.file<OfficesFile>('offices'), references);
  checkLetter(template, references, t);
  for (const { id: reason, forEach, showIf, templateId } of template.leftOut ?? []) {
    references.repeat(forEach, showIf, ROOT, `left out ${reason}`);
    needText(`leftOut.${reason}`);
    if (templateId && !formIdsIn(files).includes(templateId)) references.report(`no form ${templateId}`);
  }
  const outcomes = template.outcomes ?? [];
  for (const outcome of outcomes) {
    references.conditions(outcome.showIf, ROOT, `outcome ${outcome.id}`);
    needText(`outcomes.${outcome.id}`);
  }

  const sourceIds = (await content.file<Source[]>('sources')).map((source) => source.id);
  for (const sourceId of [template.sourceId, template.onlineSourceId, ...outcomes.map((one) => one.sourceId)]) {
    if (sourceId && !sourceIds.includes(sourceId)) references.report(`no source ${sourceId}`);
  }
  const renewsWith = (await content.file<Catalog>('catalog')).forms.find((form) => form.id === id)?.renewsWith;
  if (template.asksAwardEndIn) references.question(template.asksAwardEndIn, ROOT, 'asksAwardEndIn');
  for (const formId of [renewsWith, template.informalLetter, ...outcomes.map((one) => one.templateId)]) {
    if (formId && !formIdsIn(files).includes(formId)) references.report(`no form ${formId}`);
  }
  return [...problems];
}
