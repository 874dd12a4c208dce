import { ask, templateOf, when } from '../support/templates';

// What a draft should hold and show, worked out without the app's engine. Answers are by `entryId/questionId`.

const PERSONAL = ['name', 'works', 'employer'];
export const noteOf = (version) => `note${version}`;

/** Each version drops the note of the one before, and asks for a new one. */
const formOf = (version) => ({
  ...templateOf(
    [ask('people', 'list', { includesApplicant: true })],
    {
      forEach: 'people',
      questions: [ask('name', 'text'), ask('works', 'yesno'), ask('employer', 'text', { showIf: when('works') })],
    },
    [
      // Lasting facts are not asked again when a person is added, which this model does not cover.
      ask('rents', 'yesno', { lasts: 'always' }),
      ask('sublets', 'yesno', { showIf: when('rents'), lasts: 'always' }),
      ask('subtenant', 'text', { showIf: when('sublets') }),
      ask('landlord', 'text', { showIf: when('rents') }),
      ask(noteOf(version), 'text'),
    ],
  ),
  version,
});
const forms = [];
export const form = (version) => (forms[version] ??= formOf(version));

const paperOf = (id, questionIds, more) => ({
  id,
  boxes: questionIds.map((text) => ({ item: '1', caption: text, text })),
  ...more,
});
/** No box has a condition of its own, so only the engine keeps hidden answers off these papers. */
export const papers = (version) => [
  paperOf('main', ['subtenant', 'landlord', noteOf(version)]),
  paperOf('annex', ['name', 'employer'], { forEach: 'people' }),
];

export const othersIn = (answers) => (answers['/people'] ?? 'none').split(',').filter((id) => id !== 'none');

export function visibleKeys(answers, version) {
  const isYes = (key) => answers[key] === 'yes';
  return [
    '/people',
    ...['applicant', ...othersIn(answers)].flatMap((id) => [
      `${id}/name`,
      `${id}/works`,
      isYes(`${id}/works`) && `${id}/employer`,
    ]),
    '/rents',
    isYes('/rents') && '/sublets',
    isYes('/rents') && isYes('/sublets') && '/subtenant',
    isYes('/rents') && '/landlord',
    `/${noteOf(version)}`,
  ].filter(Boolean);
}

/** An undefined value removes the answer. A person who leaves the list takes their answers along. */
export function withAnswers(answers, values) {
  const next = { ...answers, ...values };
  for (const id of othersIn(answers).filter((one) => !othersIn(next).includes(one))) {
    for (const questionId of PERSONAL) next[`${id}/${questionId}`] = undefined;
  }
  return Object.fromEntries(Object.entries(next).filter(([, value]) => value !== undefined));
}

export const takenFrom = (answers, version) =>
  Object.fromEntries(
    visibleKeys(answers, version)
      .filter((key) => /\/(people|name|landlord)$/.test(key) && key in answers)
      .map((key) => [key, answers[key]]),
  );

export const changesOf = (values) =>
  Object.entries(values).map(([key, value]) => {
    const [entryId, questionId] = key.split('/');
    return { questionId, entryId: entryId || undefined, reply: value === undefined ? undefined : { value } };
  });

/** Everything stored, as a backup would hold it, in the model's terms. A document is known by its text. */
export async function modelOf({ drafts, documents }) {
  const texts = await Promise.all(documents.map(({ content }) => content.text()));
  const textsOf = (belongs) => texts.filter((_, n) => belongs(documents[n])).sort();
  return drafts.map(({ draft, answers }) => ({
    title: draft.title,
    household: draft.householdId,
    version: draft.templateVersion,
    isComplete: draft.status === 'complete',
    answers: Object.fromEntries(
      answers.map(({ entryId = '', questionId, value }) => [`${entryId}/${questionId}`, value]),
    ),
    shared: textsOf(({ householdId, draftId }) => householdId === draft.householdId && !draftId),
    own: textsOf(({ draftId }) => draftId === draft.id),
  }));
}

export const sharedIn = (model, household) => model.find((one) => one.household === household)?.shared ?? [];

/** Edits the lists of documents in one household: the shared one, and each draft's own. */
export const withDocuments = (model, household, editShared, editOwn = editShared) =>
  model.map((one, index) =>
    one.household === household
      ? { ...one, shared: [...editShared(one.shared)].sort(), own: [...editOwn(one.own, index)].sort() }
      : one,
  );
