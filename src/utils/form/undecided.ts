// A question that is hidden for good counts as a No. These notes tell it from one that only a missing answer hides.
import type { Interview, Scope } from '../../interfaces/interview';
import type { Group, Item } from '../../interfaces/template';
import { judge } from './conditions';
import { isQuestion, questionIdsIn } from './items';
import { entriesOf } from './scope';
import { NO } from './verdict';

/** The entries that a group is put to. While their list is unanswered, its questions are noted as having more to come. */
export function entriesAsked(interview: Interview, group: Group<Item>, scope: Scope): Scope[] {
  if (!group.forEach) return [scope];
  const { entries, complete } = entriesOf(interview, scope, group.forEach);
  if (!complete) for (const id of questionIdsIn(group)) scope.askedOfFutureEntries.add(id);
  return entries;
}

/** Notes every question of an item as undecided, for each entry that it may yet be put to. */
export function leaveUndecided(interview: Interview, item: Item, scope: Scope): void {
  if (isQuestion(item)) {
    if (!scope.steps.has(item.id)) scope.steps.set(item.id, undefined);
    return;
  }
  for (const part of item.questions) {
    const repeats = !isQuestion(part) && part.forEach;
    // A part's condition may rest on the undecided questions themselves, so it only rules out other entries.
    const mayBeAsked = (entry: Scope) => entry === scope || judge(interview, entry, part.showIf) !== NO;
    const entries = repeats ? entriesAsked(interview, part, scope).filter(mayBeAsked) : [scope];
    for (const entry of entries) leaveUndecided(interview, part, entry);
  }
}
