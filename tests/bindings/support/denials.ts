import { weakMapMemoize } from 'reselect';
import { belongsTo, entryFor } from '../../../src/utils/form/scope';

const namesFact = (condition) => 'questionId' in condition || 'any' in condition || 'some' in condition;

/** The facts of which each alone calls for a Yes, whoever declares it. A named condition beside them only says for whom. */
function sufficientFacts(conditions = [], named) {
  const parts = conditions.length > 1 ? conditions.filter(namesFact) : conditions;
  if (parts.length !== 1) return [];
  const [part] = parts;
  if ('questionId' in part) {
    const options = part.oneOf ?? (part.equals ? [part.equals] : []);
    return options.map((option) => `${part.questionId}=${option}`);
  }
  if ('any' in part) return part.any.flatMap((one) => sufficientFacts([one], named));
  if ('some' in part && part.atLeast) return [];
  // A list counts by itself where its entries are told apart only by whose they are.
  if ('some' in part && (part.where ?? []).every((one) => 'for' in (one.not ?? one))) return [part.some].flat();
  return sufficientFacts(part.all ?? part.where ?? named[part.is], named);
}

function marksIn(boxes, named, subject) {
  return boxes.flatMap(({ item, caption, yesNo, ticks = [], ...group }) => {
    if (group.boxes) return marksIn(group.boxes, named, group.for ?? subject);
    const marks = yesNo ? [{ caption: 'Ja', when: yesNo }] : ticks;
    return marks.map((mark) => ({
      item,
      caption,
      subject,
      mark: mark.caption,
      facts: sufficientFacts(mark.when, named),
    }));
  });
}

const marksOf = weakMapMemoize((paper, template) => marksIn(paper.boxes, template.conditions));

/** A box that answers a declared fact with Nein, while no box that asks for it is marked. */
export function boxDenying(fact, { scope }, filled, interview) {
  const asking = filled.flatMap((copy) => {
    const isAboutThem = (subject) =>
      !subject || !scope.parent || belongsTo(scope, (id) => id === entryFor(interview, copy.scope, subject)?.entryId);
    return marksOf(copy.paper, interview.template)
      .filter(({ facts, subject }) => facts.includes(fact) && isAboutThem(subject))
      .flatMap(({ item, caption, mark }) =>
        copy.boxes
          .filter((box) => box.item === item && box.caption === caption)
          .map(({ value }) => ({ name: `${copy.paper.id} ${item} ${caption}`, value, mark })),
      );
  });
  if (asking.some(({ value, mark }) => value.includes(mark))) return undefined;
  return asking.find(({ value }) => value === 'Nein')?.name;
}
