import { isDeepStrictEqual } from 'node:util';
import { sharedIn, withDocuments } from './model';

/** What an import passes through: first with all drafts, then with the documents of one household after another. */
export function statesOfImport({ stored, model, documents, backup }, suffix) {
  const fileIds = backup.stored.drafts.map(({ draft }) => draft.id);
  let state = [...model];
  const places = backup.stored.drafts.map(({ draft }, index) => {
    const incoming = backup.model[index];
    const isTwin = ({ draft: here }, at) =>
      (here.id === draft.id || (here.createdAt === draft.createdAt && !fileIds.includes(here.id))) &&
      isDeepStrictEqual([model[at].answers, model[at].version], [incoming.answers, incoming.version]);
    if (stored.drafts.some(isTwin)) return stored.drafts.findIndex(isTwin);
    const isCopy = stored.drafts.some((here) => here.draft.id === draft.id);
    const title = isCopy ? `${incoming.title} ${suffix}` : incoming.title;
    return state.push({ ...incoming, title, shared: sharedIn(model, incoming.household), own: [] }) - 1;
  });

  const missing = (texts) => texts.filter((text) => !documents.some((one) => one.text === text));
  const states = [state];
  for (const household of new Set(backup.stored.documents.map(({ householdId }) => householdId))) {
    const ownOf = (index) => backup.model.flatMap(({ own }, n) => (places[n] === index ? own : []));
    state = withDocuments(
      state,
      household,
      (texts) => [...texts, ...missing(sharedIn(backup.model, household))],
      (texts, index) => [...texts, ...missing(ownOf(index))],
    );
    states.push(state);
  }
  return states;
}
