import { weakMapMemoize } from 'reselect';
import type { Condition, ListRef, Repeat } from '../../interfaces/condition';
import type { Interview, Scope } from '../../interfaces/interview';
import type { FormTemplate } from '../../interfaces/template';
import { factJudge } from './factCondition';
import { entriesOf, entryFor, isApplicant, scopeAsking } from './scope';
import { and, isYes, NO, NO_FOR_NOW, not, or, YES, type Judge, type Verdict } from './verdict';

/** Whether a question still waits for its answer, or for one that decides if it is asked. */
export function isOpen(scope: Scope, questionId: string): boolean {
  const asking = scopeAsking(scope, questionId);
  return asking !== undefined && asking.steps.get(questionId)?.value === undefined;
}

/** Stops at the first part whose verdict is `decisive`. */
function combine(parts: Judge[], pick: typeof and, decisive: Verdict): Judge {
  if (parts.length === 1 && parts[0]) return parts[0];
  return (interview, scope) => {
    let verdict = not(decisive);
    for (const part of parts) {
      verdict = pick(verdict, part(interview, scope));
      if (verdict === decisive) break;
    }
    return verdict;
  };
}

function someJudge(lists: ListRef, where: Judge, atLeast = 1): Judge {
  return (interview, scope) => {
    const { entries, complete } = entriesOf(interview, scope, lists);
    const verdicts: Verdict[] = [];
    let certain = 0;
    for (const entry of entries) {
      const verdict = where(interview, entry);
      if (verdict === YES && ++certain === atLeast) return YES;
      if (verdict !== NO) verdicts.push(verdict);
    }
    return or(verdicts.sort((a, b) => b - a)[atLeast - 1] ?? NO, complete ? NO : NO_FOR_NOW);
  };
}

/** Whether the answer of any entry to a question picks the current one: someone's absent parent. */
function pickedJudge(questionId: string): Judge {
  return ({ entries }, { entryId }) => {
    const picks = [...entries.values()].flatMap(({ steps }) =>
      steps.has(questionId) ? [steps.get(questionId)?.value] : [],
    );
    if (entryId !== undefined && picks.includes(entryId)) return YES;
    return picks.includes(undefined) ? NO_FOR_NOW : NO;
  };
}

function judgeOfOne(template: FormTemplate, condition: Condition): Judge {
  if ('questionId' in condition) return factJudge(condition);
  if ('is' in condition) return judgeOf(template, template.conditions[condition.is]);
  if ('all' in condition) return judgeOf(template, condition.all);
  if ('any' in condition)
    return combine(
      condition.any.map((part) => judgeOfOne(template, part)),
      or,
      YES,
    );
  if ('isApplicant' in condition) return (_, scope) => (isApplicant(scope) ? YES : NO);
  if ('isFirstEntry' in condition) return (_, scope) => (scope.position === 1 ? YES : NO);
  if ('entryOf' in condition) return (_, scope) => (scope.list?.id === condition.entryOf ? YES : NO);
  if ('pickedBy' in condition) return pickedJudge(condition.pickedBy);
  if ('not' in condition) {
    const opposite = judgeOfOne(template, condition.not);
    return (interview, scope) => not(opposite(interview, scope));
  }
  const where = judgeOf(template, condition.where);
  if ('some' in condition) return someJudge(condition.some, where, condition.atLeast);
  return (interview, scope) => {
    const entry = entryFor(interview, scope, condition.for);
    if (entry) return where(interview, entry);
    return isOpen(scope, condition.for) ? NO_FOR_NOW : NO;
  };
}

// Templates share condition arrays, but each has its own named conditions.
const judgesOf = weakMapMemoize<(template: FormTemplate) => WeakMap<Condition[], Judge>>(() => new WeakMap());

function judgeOf(template: FormTemplate, conditions: Condition[] = []): Judge {
  const judges = judgesOf(template);
  let known = judges.get(conditions);
  if (!known) {
    known = combine(
      conditions.map((part) => judgeOfOne(template, part)),
      and,
      NO,
    );
    judges.set(conditions, known);
  }
  return known;
}

export const judge = (interview: Interview, scope: Scope, conditions: Condition[] | undefined): Verdict =>
  conditions ? judgeOf(interview.template, conditions)(interview, scope) : YES;

export const holds = (interview: Interview, scope: Scope, conditions: Condition[] | undefined): boolean =>
  isYes(judge(interview, scope, conditions));

/** The scopes for which something with `forEach` and `showIf` applies. */
export function scopesFor(interview: Interview, scope: Scope, { forEach, showIf }: Repeat): Scope[] {
  const candidates = forEach ? entriesOf(interview, scope, forEach).entries : [scope];
  return candidates.filter((candidate) => holds(interview, candidate, showIf));
}
