import { createSelector, weakMapMemoize } from 'reselect';
import type { Interview, Scope, Screen, Step } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';
import type { Section } from '../../interfaces/template';
import { fieldLabel, formPlace, itemsBehind } from '../papers/fieldLabels';
import { answerText } from '../text/answerText';
import { givenName, questionLabel, scopeName, screenLabel, sectionTitle } from '../text/wording';

/** The questions of one section about one entry, or about the application as a whole. */
export interface Cluster {
  scope: Scope;
  steps: Step[];
}

/** What one section asks about one person, or about the household. */
export interface Topic {
  key: string;
  section: Section;
  /** A member of the household, or the root. */
  subject: Scope;
  clusters: Cluster[];
}

/** A job belongs to the person who has it. A relative elsewhere or a property belongs to the household. */
const subjectOf = (scope: Scope): Scope =>
  scope.parent && !scope.list?.includesApplicant ? subjectOf(scope.parent) : scope;

/** One screen may ask several people, so each question goes by its own scope. */
export const selectTopics = weakMapMemoize(({ screens }: Interview): Topic[] => {
  const topics = new Map<string, Topic>();
  for (const { section, steps } of screens) {
    for (const step of steps) {
      const subject = subjectOf(step.scope);
      const key = `${section.id}/${subject.entryId ?? ''}`;
      const topic = topics.get(key) ?? { key, section, subject, clusters: [{ scope: subject, steps: [] }] };
      topics.set(key, topic);
      const cluster = topic.clusters.find(({ scope }) => scope === step.scope);
      if (cluster) cluster.steps.push(step);
      else topic.clusters.push({ scope: step.scope, steps: [step] });
    }
  }
  return [...topics.values()];
});

export const stepsOf = (topic: Topic): Step[] => topic.clusters.flatMap(({ steps }) => steps);

const screensByStep = weakMapMemoize(
  ({ screens }: Interview) => new Map(screens.flatMap((screen) => screen.steps.map((step) => [step, screen]))),
);

export const screenOf = (interview: Interview, step: Step): Screen | undefined => screensByStep(interview).get(step);

/** The parts of a shared screen have short labels, such as "Since when?", which need the screen's question. */
export function contextOf({ t }: Wording, interview: Interview, step: Step): string | undefined {
  const screen = screenOf(interview, step);
  if (!screen?.sharedId || screen.together?.mode === 'anyone') return undefined;
  // Under one person's name, the question is the one that they would be asked alone.
  const together = screen.together && { ...screen.together, members: [step.scope] };
  const context = screenLabel(t, together ? { ...screen, together, scope: step.scope } : screen);
  return context === questionLabel(t, step.question, step.scope) ? undefined : context;
}

/** Where a box's caption and the answer would not read right together, the question stands in for the caption. */
export function copyLabel(german: Wording, interview: Interview, step: Step): string {
  const { items, isVerbatim } = formPlace(interview, step);
  if (isVerbatim) return fieldLabel(interview, step);
  return [items, questionLabel(german.t, step.question, step.scope).replace(/[?:]$/, '')].filter(Boolean).join(' · ');
}

/** "Account 1, Account 2" says nothing, and the entries follow under their own headings. */
const onlyNumbersEntries = ({ question, entries = [] }: Step) =>
  !question.includesApplicant && entries.length > 0 && !entries.some(givenName);

const copyLines = (german: Wording, interview: Interview, step: Step): string[] => [
  ...(onlyNumbersEntries(step)
    ? []
    : [`${copyLabel(german, interview, step)}: ${answerText(german, interview, step)}`]),
  ...itemsBehind(interview, step).map(
    ({ label, ticked }) => `${label}: ${german.t(ticked ? 'answers.yes' : 'answers.no')}`,
  ),
];

function copyBlock(german: Wording, interview: Interview, { section, subject, clusters }: Topic): string {
  const lines = clusters.flatMap(({ scope, steps }) => {
    const own = steps.flatMap((step) => (step.value === undefined ? [] : copyLines(german, interview, step)));
    return scope === subject || own.length === 0 ? own : [`– ${scopeName(german.t, scope)} –`, ...own];
  });
  const heading = [sectionTitle(german.t, section), scopeName(german.t, subject)].filter(Boolean).join(' – ');
  return lines.length > 0 ? [heading, ...lines].join('\n') : '';
}

/** Section headings with "form field label: answer" lines, in German. */
export const selectCopyText = createSelector(
  [(interview: Interview) => interview, (_: Interview, german: Wording) => german],
  (interview, german): string =>
    selectTopics(interview)
      .map((topic) => copyBlock(german, interview, topic))
      .filter(Boolean)
      .join('\n\n'),
);
