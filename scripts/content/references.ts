import { APPLICANT, type Condition, type FactCondition, type ListRef } from '../../src/interfaces/condition';
import type { ValueRule } from '../../src/interfaces/paper';
import { NONE } from '../../src/interfaces/question';
import type { FormTemplate, Question } from '../../src/interfaces/template';
import { fixedOptions, questionsById } from '../../src/utils/form/items';

/** The lists whose entries surround a place in a template, innermost last. The application itself is ''. */
export type Chain = readonly string[];
export const ROOT: Chain = [''];

/** Follows a template in order and reports references to anything that has not been asked within reach. */
export class References {
  private readonly asked = new Map<string, { question: Question; in: Set<string> }>();
  private readonly chains = new Map<string, Chain>([[APPLICANT, ['', APPLICANT]]]);

  constructor(
    private readonly template: FormTemplate,
    readonly report: (problem: string) => void,
  ) {}

  /** Notes a question as asked for the entries of the lists `owners`. */
  ask(question: Question, owners: readonly string[], chain: Chain): void {
    const known = this.asked.get(question.id)?.in ?? [];
    this.asked.set(question.id, { question, in: new Set([...known, ...owners]) });
    if (question.type !== 'list') return;
    this.chains.set(question.id, [...chain, question.id, ...(question.includesApplicant ? [APPLICANT] : [])]);
    if (question.includesApplicant) this.chains.set(APPLICANT, ['', question.id, APPLICANT]);
  }

  chainOf(lists: ListRef, place: string): Chain {
    return [lists].flat().flatMap((id) => {
      if (!this.chains.has(id)) this.report(`${place}: ${id} is not a list that is asked before`);
      return this.chains.get(id) ?? ROOT;
    });
  }

  question(id: string, chain: Chain, place: string): Question | undefined {
    const found = this.asked.get(id);
    if (!found) this.report(`${place}: ${id} is not asked before`);
    else if (!chain.some((list) => found.in.has(list))) this.report(`${place}: ${id} belongs to another entry`);
    return found?.question;
  }

  chainFor(target: string, chain: Chain, place: string): Chain {
    if (target === APPLICANT) return this.chainOf(APPLICANT, place);
    const picker = this.question(target, chain, place);
    if (picker && !picker.optionsFrom) this.report(`${place}: ${target} picks no entry`);
    return picker?.optionsFrom ? this.chainOf(picker.optionsFrom.list, place) : ROOT;
  }

  private picker(id: string, place: string): void {
    if (!this.asked.get(id)?.question.optionsFrom) this.report(`${place}: ${id} picks no entry before`);
  }

  private options(question: Question | undefined, values: string[], place: string): void {
    if (!question || !['yesno', 'choice', 'multi'].includes(question.type)) return;
    const extra = [...(question.type === 'multi' ? [NONE] : []), ...(question.optionsFrom ? [APPLICANT] : [])];
    for (const value of values) {
      if (![...fixedOptions(questionsById(this.template).get(question.id) ?? question), ...extra].includes(value))
        this.report(`${place}: ${question.id} has no option ${value}`);
    }
  }

  private fact(condition: FactCondition, chain: Chain, place: string): void {
    const question = this.question(condition.questionId, chain, place);
    if ('equals' in condition) this.options(question, [condition.equals], place);
    if ('oneOf' in condition) this.options(question, condition.oneOf, place);
    if (!question) return;
    const unfit =
      ('age' in condition && question.type !== 'date') ||
      ('waived' in condition && !question.waivers?.includes(condition.waived)) ||
      ('underAmount' in condition && !this.template.amounts.amounts[condition.underAmount]) ||
      ('pastAge' in condition && !this.template.amounts.amounts[condition.pastAge]) ||
      ('picksEntry' in condition && !question.optionsFrom);
    if (unfit) this.report(`${place}: the condition does not fit ${question.id}`);
  }

  conditions(conditions: Condition[] | undefined, chain: Chain, place: string): void {
    for (const condition of conditions ?? []) {
      if ('questionId' in condition) this.fact(condition, chain, place);
      else if ('is' in condition) {
        const named = this.template.conditions[condition.is];
        if (!named) this.report(`${place}: no condition is named ${condition.is}`);
        this.conditions(named, chain, `${place} > ${condition.is}`);
      } else if ('not' in condition) this.conditions([condition.not], chain, place);
      else if ('entryOf' in condition) this.chainOf(condition.entryOf, place);
      else if ('pickedBy' in condition) this.picker(condition.pickedBy, place);
      else if ('all' in condition) this.conditions(condition.all, chain, place);
      else if ('any' in condition) this.conditions(condition.any, chain, place);
      else if ('some' in condition) this.conditions(condition.where, this.chainOf(condition.some, place), place);
      else if ('for' in condition) this.conditions(condition.where, this.chainFor(condition.for, chain, place), place);
    }
  }

  /** Checks `forEach` and `showIf`, and gives the chain inside them. */
  repeat(lists: ListRef | undefined, conditions: Condition[] | undefined, chain: Chain, place: string): Chain {
    const inner = lists ? this.chainOf(lists, place) : chain;
    this.conditions(conditions, inner, place);
    return inner;
  }

  value(rule: ValueRule | undefined, chain: Chain, place: string): void {
    const all = (rules: (ValueRule | undefined)[], inner = chain) =>
      rules.forEach((part) => this.value(part, inner, place));
    if (rule === undefined) return;
    if (typeof rule === 'string') this.question(rule, chain, place);
    else if ('map' in rule) this.options(this.question(rule.questionId, chain, place), Object.keys(rule.map), place);
    else if ('as' in rule) all([rule.questionId]);
    else if ('join' in rule) all(rule.join);
    else if ('first' in rule) all(rule.first);
    else if ('when' in rule) all([rule.then, rule.else], this.repeat(undefined, rule.when, chain, place));
    else if ('for' in rule) all([rule.value], this.chainFor(rule.for, chain, place));
    else if ('each' in rule) all([rule.value], this.repeat(rule.each, rule.where, chain, place));
    else if ('count' in rule) this.repeat(rule.count, rule.where, chain, place);
    else if ('sum' in rule) all([...rule.sum, rule.inMonth], this.repeat(rule.over, rule.where, chain, place));
    else if ('dayOf' in rule) all([rule.dayOf]);
  }
}
