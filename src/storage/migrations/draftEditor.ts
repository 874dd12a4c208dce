import { v5 as uuidFrom } from 'uuid';
import type { Answer, DraftWithAnswers } from '../../interfaces/draft';
import type { DatedReply, DraftEditor, Migration } from '../../interfaces/migration';
import { joinValues, splitValues } from '../../utils/form/items';
import { keyOf } from '../../utils/form/scope';

/** Runs migrations on one draft. The same draft always gives the same result, so a stopped migration can run again. */
export function editDraft(before: DraftWithAnswers, migrations: readonly Migration[]): DraftWithAnswers {
  const draft = { ...before.draft };
  const answers = new Map(before.answers.map((answer) => [keyOf(answer), answer]));
  const assumed = new Set<string>();

  function get(questionId: string, entryId = ''): DatedReply | undefined {
    const answer = answers.get(keyOf({ questionId, entryId }));
    if (!answer) return undefined;
    const { value, waiver, shownOptions, takenOver, updatedAt } = answer;
    return { value, waiver, shownOptions, takenOver, updatedAt };
  }

  const set: DraftEditor['set'] = (questionId, entryId, given) => {
    const key = keyOf({ questionId, entryId });
    if (given === undefined) {
      answers.delete(key);
      return;
    }
    const reply: DatedReply =
      typeof given === 'string' ? { value: given } : Array.isArray(given) ? { value: joinValues(given) } : given;
    const answer: Answer = {
      ...reply,
      id: answers.get(key)?.id ?? uuidFrom(`${draft.id}/${key}`, uuidFrom.URL),
      draftId: draft.id,
      questionId,
      entryId: entryId || undefined,
      updatedAt: reply.updatedAt ?? draft.updatedAt,
    };
    answers.set(key, answer);
  };

  const editor: DraftEditor = {
    templateId: draft.templateId,
    day: draft.updatedAt.slice(0, 10),
    get,
    set,
    value: (questionId, entryId) => get(questionId, entryId)?.value,
    values: (questionId, entryId) => splitValues(get(questionId, entryId)?.value),
    holders: (questionId) =>
      [...answers.values()].filter((answer) => answer.questionId === questionId).map(({ entryId }) => entryId ?? ''),
    take(questionId, entryId = '') {
      const reply = get(questionId, entryId);
      set(questionId, entryId, undefined);
      return reply;
    },
    add(questionId, entryId, ...added) {
      const value = joinValues([...new Set([...editor.values(questionId, entryId), ...added])]);
      set(questionId, entryId, { ...get(questionId, entryId), value });
    },
    rename(from, to, options) {
      const renamed = (values: string[]) => [...new Set(values.map((value) => options?.[value] ?? value))];
      for (const entryId of editor.holders(from)) {
        const reply = editor.take(from, entryId);
        if (!reply) continue;
        const value = options ? renamed(reply.value.split(',')).join(',') : reply.value;
        set(to, entryId, { ...reply, value, shownOptions: reply.shownOptions && renamed(reply.shownOptions) });
      }
      if (draft.currentQuestionId === from) draft.currentQuestionId = to;
    },
    assume(questionIds, entryIds) {
      for (const questionId of questionIds) for (const entryId of entryIds) assumed.add(keyOf({ questionId, entryId }));
    },
    nameApplicant(name) {
      draft.applicantName = name || undefined;
    },
    renameProofs(newKeys) {
      draft.tickedProofs &&= [...new Set(draft.tickedProofs.flatMap(newKeys))];
    },
  };

  for (const migrate of migrations) migrate(editor);
  return {
    draft,
    answers: [...answers].map(([key, answer]) => (assumed.has(key) ? { ...answer, assumed: true } : answer)),
  };
}
