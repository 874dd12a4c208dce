import { isDeepStrictEqual } from 'node:util';
import { decodeBackup, encodeBackup } from '../../src/storage/backup/format';
import { importBackup } from '../../src/storage/backup/importBackup';
import { acceptTemplateUpdate, markComplete, saveAnswers, startDraft } from '../../src/storage/draftActions';
import { screenAfter, screenBefore, screenIndexOf } from '../../src/utils/form/navigation';
import { positionOf } from '../../src/utils/form/scope';
import { page } from '../support/memoryStore';
import { statesOfImport } from './importModel';
import {
  changesOf,
  form,
  noteOf,
  othersIn,
  sharedIn,
  takenFrom,
  visibleKeys,
  withAnswers,
  withDocuments,
} from './model';

// An action gives `run`, what the user does, and `after`, the model once that is acknowledged; or nothing if it does
// not apply. `between` lists the states in which a failure may leave the model, besides before and after.
// With `isKept`, the app holds on to what has failed and stores it later.

const MOST_DRAFTS = 5;
const MOST_DOCUMENTS = 6;

const changed = ({ model, draft }, fields) => model.map((one) => (one === draft ? { ...one, ...fields } : one));

function save(world, values, route = screenAfter) {
  const { data, id, draft, version } = world;
  const answers = withAnswers(draft.answers, values);
  const isComplete = draft.isComplete && isDeepStrictEqual(answers, draft.answers);
  const changes = changesOf(values);
  const move = (interview) => {
    const screen = route(interview, screenIndexOf(interview, changes[0]));
    return screen && positionOf(screen.steps[0]);
  };
  return {
    run: () => saveAnswers(data, id, form(version), changes, move),
    after: changed(world, { answers, isComplete }),
    between: [changed(world, { isComplete: false })],
    isKept: true,
  };
}

function replyTo({ draft, pick, unique }, key) {
  if (key === '/people') return draft.answers[key] ?? 'none';
  return /works|rents|sublets/.test(key) ? pick(['yes', 'yes', 'no']) : unique();
}

function answer(world, route) {
  const visible = visibleKeys(world.draft.answers, world.version);
  const open = visible.filter((key) => !(key in world.draft.answers));
  const key = world.pick(open.length > 0 && !route ? open : visible);
  return save(world, { [key]: replyTo(world, key) }, route);
}

function start({ data, model, version, unique }, household, answers) {
  const title = unique();
  if (model.length >= MOST_DRAFTS) return;
  const documents = { shared: sharedIn(model, household), own: [] };
  return {
    run: () => startDraft(data, form(version), title, changesOf(answers), { householdId: household }),
    after: [...model, { title, household, version, isComplete: false, answers, ...documents }],
  };
}

function addDocuments({ data, id, draft, model, pick, unique }, replaced = []) {
  const [shared, own] = [[unique(), unique()].slice(pick([0, 1])), [unique()].slice(pick([0, 1]))];
  const pages = [...shared.map((text) => page(text)), ...own.map((text) => page(text, { draftId: id }))];
  const kept = (texts) => texts.filter((text) => !replaced.some((one) => one.text === text));
  return {
    run: () =>
      data.documents.add(
        draft.household,
        pages,
        replaced.map((one) => one.id),
      ),
    after: withDocuments(
      model,
      draft.household,
      (texts) => [...kept(texts), ...shared],
      (texts, index) => [...kept(texts), ...(model[index] === draft ? own : [])],
    ),
  };
}

const someDocument = ({ documents, draft, pick }) =>
  pick(documents.filter((one) => one.householdId === draft.household));

export const onAnyState = {
  start: (world) => start(world, world.pick(['h1', 'h2', 'h3']), {}),
  import(world) {
    const suffix = world.unique();
    const states = statesOfImport(world, suffix);
    if (isDeepStrictEqual(states.at(-1), world.model) || world.model.length >= MOST_DRAFTS) return;
    const file = encodeBackup(world.backup.stored);
    return {
      run: async () => importBackup(world.data, await decodeBackup(file), (title) => `${title} ${suffix}`),
      after: states.at(-1),
      between: states,
    };
  },
  changeSettings: ({ data, model, unique }) => ({
    run: () => data.updateSettings({ language: unique() }),
    after: model,
  }),
  deleteAll: ({ data, pick }) => pick([true, false, false, false]) && { run: () => data.deleteAll(), after: [] },
};

export const onADraft = {
  answer: (world) => answer(world),
  answerMore: (world) => answer(world),
  answerAll(world) {
    const keys = visibleKeys(world.draft.answers, world.version).filter((key) => !(key in world.draft.answers));
    return keys.length > 0 && save(world, Object.fromEntries(keys.map((key) => [key, replyTo(world, key)])));
  },
  goBack: (world) => answer(world, screenBefore),
  empty: (world) => save(world, { [world.pick(visibleKeys(world.draft.answers, world.version))]: undefined }),
  addPerson: (world) =>
    save(world, { '/people': [...othersIn(world.draft.answers), `p${world.unique().slice(1, -1)}`].join() }),
  removePerson(world) {
    const others = othersIn(world.draft.answers);
    const gone = world.pick(others);
    return gone && save(world, { '/people': others.filter((id) => id !== gone).join() || 'none' });
  },
  startWithKnown: (world) => start(world, world.draft.household, takenFrom(world.draft.answers, world.version)),
  markComplete: (world) =>
    visibleKeys(world.draft.answers, world.version).every((key) => key in world.draft.answers) && {
      run: () => markComplete(world.data, world.id, form(world.version)),
      after: changed(world, { isComplete: true }),
    },
  acceptUpdate(world) {
    const { data, id, draft, version } = world;
    if (draft.version === version) return;
    const dropped = Object.keys(draft.answers).filter(
      (key) => key.startsWith('/note') && key !== `/${noteOf(version)}`,
    );
    const answers = withAnswers(draft.answers, Object.fromEntries(dropped.map((key) => [key, undefined])));
    return {
      run: () => acceptTemplateUpdate(data, id, form(version)),
      after: changed(world, {
        answers,
        version,
        isComplete: draft.isComplete && visibleKeys(answers, version).every((key) => key in answers),
      }),
      between: [changed(world, { isComplete: false }), changed(world, { answers, isComplete: false })],
    };
  },
  rename(world) {
    const title = world.unique();
    return { run: () => world.data.updateDraft(world.id, { title }), after: changed(world, { title }) };
  },
  addDocuments: (world) => world.documents.length < MOST_DOCUMENTS && addDocuments(world),
  replaceDocument(world) {
    const replaced = someDocument(world);
    return replaced && world.documents.length < MOST_DOCUMENTS && addDocuments(world, [replaced]);
  },
  reorderDocument(world) {
    const moved = someDocument(world);
    const labels = moved && { [moved.id]: { order: moved.order + 10 } };
    return moved && { run: () => world.data.documents.update(moved.householdId, labels), after: world.model };
  },
  removeDocument(world) {
    const gone = someDocument(world);
    return (
      gone && {
        run: () => world.data.documents.remove(gone.householdId, [gone.id]),
        after: withDocuments(world.model, gone.householdId, (texts) => texts.filter((text) => text !== gone.text)),
      }
    );
  },
  deleteHousehold: ({ data, model, draft, pick }) =>
    pick([true, false]) && {
      run: () => data.deleteHousehold(draft.household),
      after: model.filter(({ household }) => household !== draft.household),
    },
  delete: ({ data, id, model, draft }) => ({
    run: () => data.deleteDraft(id),
    after: model.filter((one) => one !== draft),
  }),
};
