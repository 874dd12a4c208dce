import type { Translate } from '../../src/interfaces/ports';
import { NONE } from '../../src/interfaces/question';
import type { FormTemplate, Group, Item, Question } from '../../src/interfaces/template';
import { optionsOwner } from '../../src/utils/form/borrowedOptions';
import { fixedOptions, isQuestion, questionsById } from '../../src/utils/form/items';
import { questionLabel, sectionTitle } from '../../src/utils/text/wording';
import { ROOT, type Chain, type References } from './references';

interface Place {
  chain: Chain;
  /** The lists for whose entries a question here is asked. */
  owners: readonly string[];
  /** On a screen that several questions share. */
  shared: boolean;
}

export function checkQuestions(template: FormTemplate, references: References, t: Translate): void {
  const { report } = references;
  const needText = (key: string) => t(key, { defaultValue: '' }) || report(`missing text ${key}`);

  function checkWording(question: Question): void {
    if (!questionLabel(t, question)) report(`missing text questions.${question.id}.label`);
    for (const group of Object.keys(question.optionGroups ?? {}))
      needText(`questions.${optionsOwner(question)}.groups.${group}`);
    if (question.type === 'list') ['entry', 'add'].forEach((part) => needText(`questions.${question.id}.${part}`));
    for (const option of question.options ?? []) {
      if (typeof option !== 'string' || ['yes', 'no', 'unknown'].includes(option)) continue;
      needText(`questions.${optionsOwner(question)}.options.${option}`);
    }
  }

  function checkSettings(question: Question): void {
    const { id, type } = question;
    const options = fixedOptions(question);
    const picks = type === 'choice' || type === 'multi';
    if (picks && options.length === 0 && !question.optionsFrom) report(`${id}: no options`);
    if (type === 'multi' && options.some((option) => option === NONE || option.includes(',')))
      report(`${id}: reserved option`);
    if (question.default !== undefined && picks && !options.includes(question.default)) report(`${id}: bad default`);
    for (const option of Object.keys(question.optionRules ?? {})) {
      if (!options.includes(option)) report(`${id}: a rule for the unknown option ${option}`);
    }
    for (const other of [question.atLeast, question.atMost].flatMap((name) => name ?? [])) {
      if (!questionsById(template).has(other)) report(`${id}: compared with ${other}, which is not asked`);
    }
    if (question.questions && type !== 'list') report(`${id}: only a list has questions`);
    if (question.questions?.some((item) => isQuestion(item) && item.type === 'list'))
      report(`${id}: a list on a list's screen`);
  }

  function checkQuestion(question: Question, { chain, owners }: Place): void {
    const { id, optionsFrom } = question;
    const rules = Object.values(question.optionRules ?? {});
    checkWording(question);
    checkSettings(question);
    for (const { showIf } of [question, ...rules]) references.conditions(showIf, chain, id);
    if (optionsFrom) references.repeat(optionsFrom.list, optionsFrom.where, chain, id);
    references.ask(question, owners, chain);
    for (const item of question.questions ?? []) {
      checkItem(item, { chain: references.chainOf(id, id), owners: [id], shared: true });
    }
  }

  function checkTogether(
    { together, screen, forEach, questions: [lead] }: Group<Item>,
    place: Place,
    name: string,
  ): void {
    if (!screen || !forEach) report(`${name}: together needs screen and forEach`);
    if (place.shared) report(`${name}: together inside another screen`);
    if (
      together === 'anyone' &&
      !(lead && isQuestion(lead) && (lead.type === 'multi' || [...fixedOptions(lead)].sort().join() === 'no,yes'))
    )
      report(`${name}: anyone begins with a multi question, or one of yes and no`);
  }

  function checkGroup(group: Group<Item>, place: Place, name: string): void {
    const chain = references.repeat(group.forEach, group.showIf, place.chain, name);
    const owners = group.forEach ? [group.forEach].flat() : place.owners;
    if (group.screen) needText(`screens.${group.screen}.label`);
    if (group.together) checkTogether(group, place, name);
    for (const item of group.questions) checkItem(item, { chain, owners, shared: place.shared || !!group.screen });
  }

  function checkItem(item: Item, place: Place): void {
    if (isQuestion(item)) checkQuestion(item, place);
    else checkGroup(item, place, `group ${item.screen ?? item.questions.find(isQuestion)?.id ?? ''}`);
  }

  for (const [id, { at }] of Object.entries(template.rules ?? {})) {
    if ([at].flat().some((questionId) => questionsById(template).has(questionId))) needText(`rules.${id}`);
  }
  for (const section of template.sections) {
    if (!sectionTitle(t, section)) report(`missing text sections.${section.id}`);
    checkGroup(section, { chain: ROOT, owners: ROOT, shared: false }, `section ${section.id}`);
  }
}
