/** True or false if a condition is settled by the form alone, as where two forms share their sections. */
function settled(condition, named) {
  const all = (conditions, decisive) => {
    const verdicts = conditions.map((one) => settled(one, named));
    if (verdicts.includes(decisive)) return decisive;
    return verdicts.includes(undefined) ? undefined : !decisive;
  };
  if (condition.is) return all(named[condition.is], false);
  if (condition.all) return all(condition.all, false);
  if (condition.any) return all(condition.any, true);
  const opposite = condition.not && settled(condition.not, named);
  return opposite === undefined ? undefined : !opposite;
}

/** The ids of a form's questions, without those that it switches off for everybody. */
export function ownQuestions({ sections, conditions }) {
  const idsIn = (items = [], isSection = false) =>
    items
      .filter(({ showIf = [] }) => settled({ all: showIf }, conditions) !== false)
      .flatMap(({ id, questions }) => [isSection ? [] : (id ?? []), idsIn(questions)].flat());
  return idsIn(sections, true);
}
