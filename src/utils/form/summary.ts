import { createSelector } from 'reselect';
import type { Interview, Scope, Screen, Step } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';
import type { Section } from '../../interfaces/template';
import { answerText } from '../text/answerText';
import { questionLabel, scopeName, sectionTitle } from '../text/wording';
import { isMissing } from './progress';
import { fieldLabel, itemsBehind, formPlace } from '../papers/fieldLabels';

/** A section, for one entry if it repeats. */
export interface Part {
  key: string;
  section: Section;
  scope: Scope;
  screens: [Screen, ...Screen[]];
}

/** The outermost entry that a screen is about: the person, rather than their job. */
const subjectOf = (scope: Scope): Scope => (scope.parent?.parent ? subjectOf(scope.parent) : scope);

export const selectParts = createSelector([(interview: Interview) => interview], (interview): Part[] => {
  const parts = new Map<string, Part>();
  for (const screen of interview.screens) {
    const { section } = screen;
    const scope = section.forEach ? subjectOf(screen.scope) : interview.root;
    const key = `${section.id}/${scope.entryId ?? ''}`;
    const part = parts.get(key);
    if (part) part.screens.push(screen);
    else parts.set(key, { key, section, scope, screens: [screen] });
  }
  return [...parts.values()];
});

/** What the Summary lists: the answered questions, and the required ones that are not. */
export const listedSteps = (part: Part): Step[] =>
  part.screens.flatMap((screen) => screen.steps.filter((step) => step.value !== undefined || isMissing(step)));

export const partTitle = ({ t }: Wording, { section, scope }: Part): string =>
  [sectionTitle(t, section), scopeName(t, scope)].filter(Boolean).join(' – ');

/** Where a box's caption and the answer would not read right together, the question stands in for the caption. */
function copyLabel(german: Wording, interview: Interview, step: Step): string {
  const { items, isVerbatim } = formPlace(interview, step);
  return isVerbatim
    ? fieldLabel(interview, step)
    : [items, questionLabel(german.t, step.question, step.scope)].filter(Boolean).join(' · ');
}

function copyLines(german: Wording, interview: Interview, part: Part): string[] {
  let subject = part.scope;
  return listedSteps(part).flatMap((step) => {
    if (step.value === undefined) return [];
    const lines = [
      `${copyLabel(german, interview, step)}: ${answerText(german, interview, step)}`,
      ...itemsBehind(interview, step).map(
        ({ label, ticked }) => `${label}: ${german.t(ticked ? 'answers.yes' : 'answers.no')}`,
      ),
    ];
    if (step.scope !== subject) lines.unshift(`– ${scopeName(german.t, step.scope) || partTitle(german, part)} –`);
    subject = step.scope;
    return lines;
  });
}

/** Section headings with "form field label: answer" lines, in German. */
export const selectCopyText = createSelector(
  [(interview: Interview) => interview, (_: Interview, german: Wording) => german],
  (interview, german): string =>
    selectParts(interview)
      .map((part) => [partTitle(german, part), ...copyLines(german, interview, part)])
      .filter((lines) => lines.length > 1)
      .map((lines) => lines.join('\n'))
      .join('\n\n'),
);
