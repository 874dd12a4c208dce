import fc from 'fast-check';

export const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('__proto__', '<b>x</b>', '$t(next)', '\ud800', ''),
);
const withOptional = (required, optional) =>
  fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required), noNullPrototype: true });
const anyAnswer = withOptional(
  { id: fc.uuid(), questionId: anyText, value: anyText, updatedAt: anyText },
  {
    entryId: fc.uuid(),
    waiver: fc.constantFrom('onPaper', 'notOwned'),
    shownOptions: fc.array(anyText),
    takenOver: fc.boolean(),
  },
);
export const anyDraft = fc
  .record({
    draft: withOptional(
      {
        id: fc.uuid(),
        householdId: fc.constantFrom('one', 'other'),
        templateId: anyText,
        templateVersion: fc.nat(),
        title: fc.tuple(anyText, fc.uuid()).map(String),
        status: fc.constantFrom('draft', 'complete'),
        currentQuestionId: fc.option(anyText),
        createdAt: anyText,
        updatedAt: anyText,
      },
      {
        currentEntryId: anyText,
        progress: fc.nat(100),
        tickedProofs: fc.array(anyText),
        handedInOn: anyText,
        awardEndsOn: anyText,
        remind: fc.boolean(),
      },
    ),
    answers: fc.array(anyAnswer),
  })
  .map(({ draft, answers }) => ({ draft, answers: answers.map((answer) => ({ ...answer, draftId: draft.id })) }));
