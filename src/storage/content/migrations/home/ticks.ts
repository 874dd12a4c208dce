import type { DatedReply, DraftEditor } from '../../../../interfaces/migration';
import { joinValues, splitValues } from '../../../../utils/form/items';

const unique = (values: string[]) => [...new Set(values)];

/** Adds ticks to an answer. An option counts as denied only if it is among `shown`. */
export function addTicks(
  draft: DraftEditor,
  to: string,
  entry: string,
  from: DatedReply,
  ticks: string[],
  shown: string[],
) {
  draft.set(to, entry, {
    ...from,
    value: joinValues(unique([...draft.values(to, entry), ...ticks])),
    shownOptions: unique([...(draft.get(to, entry)?.shownOptions ?? []), ...shown]),
  });
}

/** Copies the ticks that `options` names, under their new names, into another tick-all answer. */
export function copyTicks(draft: DraftEditor, from: string, to: string, options: Record<string, string | string[]>) {
  const renamed = (values: string[]) => values.flatMap((value) => options[value] ?? []);
  for (const entry of draft.holders(from)) {
    const reply = draft.get(from, entry);
    if (!reply) continue;
    const shown = renamed(reply.shownOptions ?? Object.keys(options));
    const ticks = renamed(splitValues(reply.value));
    if (shown.length + ticks.length > 0) addTicks(draft, to, entry, reply, ticks, shown);
  }
}

/** One tick becomes a yes or no of its own. An option that was never shown gives no answer. */
export function copyTick(draft: DraftEditor, from: string, option: string, to: string) {
  for (const entry of draft.holders(from)) {
    const reply = draft.get(from, entry);
    const ticked = draft.values(from, entry).includes(option);
    if (!ticked && reply?.shownOptions?.includes(option) === false) continue;
    draft.set(to, entry, { ...reply, value: ticked ? 'yes' : 'no', shownOptions: undefined });
  }
}

/** Takes options out of a tick-all question whose other options live on. */
export function dropTicks(draft: DraftEditor, questionId: string, options: string[]) {
  const rest = (values: string[]) => values.filter((value) => !options.includes(value));
  for (const entry of draft.holders(questionId)) {
    const reply = draft.get(questionId, entry);
    draft.set(questionId, entry, {
      ...reply,
      value: joinValues(rest(draft.values(questionId, entry))),
      shownOptions: reply?.shownOptions && rest(reply.shownOptions),
    });
  }
}

/** Removes a question whose answers were carried over. A draft that stood at it goes on at its successor. */
export function retire(draft: DraftEditor, questionId: string, successor: string) {
  for (const entry of draft.holders(questionId)) draft.take(questionId, entry);
  draft.rename(questionId, successor);
}

/** Each entry's answer to a question. */
export const replies = (draft: DraftEditor, questionId: string): [string, DatedReply][] =>
  draft.holders(questionId).flatMap((entry) => {
    const reply = draft.get(questionId, entry);
    return reply ? [[entry, reply]] : [];
  });
