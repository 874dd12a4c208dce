import type { OfficesFile } from '../interfaces/delivery';
import type { EvaluatedDraft } from '../interfaces/household';
import type { Decision, PlanFile, PlanStep } from '../interfaces/plan';
import type { TemplateFile } from '../interfaces/template';
import { deliveryOf, lastDayOf } from '../utils/handIn/delivery';
import { shortLetterDay } from '../utils/handIn/shortLetters';
import { isToDo, planOf } from '../utils/plan/plan';
import { userData } from './appData';
import { content } from './bundledContent';
import officesFile from './content/offices.json';
import planFile from './content/plan.json';
import { senderById } from './correspondence';
import { readEvaluatedDrafts } from './evaluatedDrafts';

const plan = planFile as PlanFile;

/** Before there are answers, a form's last rule counts, which is the one without conditions. */
async function lastDayFor(
  { draft, templateId }: PlanStep,
  householdId: string,
  drafts: EvaluatedDraft[],
  today: string,
) {
  const interview = drafts.find((one) => one.draft === draft)?.interview;
  const [file] = await content.fileOrFolder<TemplateFile>(`forms/${templateId}`);
  const rule = interview ? deliveryOf(interview, officesFile as OfficesFile) : file?.handIn?.slice(-1)[0];
  // When an award ends is known only from its renewal's answers.
  if (!interview && rule?.lastDay === 'awardEnd') return undefined;
  const announcedOn = shortLetterDay({ householdId, templateId }, userData.state.getState().drafts);
  return draft?.dueOn ?? (rule && lastDayOf(rule, interview, today, announcedOn));
}

function decisionsIn(householdId: string): Decision[] {
  return userData.state
    .getState()
    .drafts.flatMap(({ received, dueOn, awardEndsOn, createdAt: keptAt, householdId: own }) => {
      const state = received && own === householdId && (awardEndsOn ? 'awarded' : plan.decisions[received.kind]);
      return state
        ? { state, date: received.date, keptAt, dueOn, awardEndsOn, forms: senderById(received.sender)?.forms ?? [] }
        : [];
    });
}

export async function readPlan(householdId: string, today: string): Promise<PlanStep[]> {
  const drafts = await readEvaluatedDrafts(householdId, today);
  return Promise.all(
    planOf(plan, drafts, decisionsIn(householdId), today).map(async (step) =>
      isToDo(step) && !step.backdates ? { ...step, lastDay: await lastDayFor(step, householdId, drafts, today) } : step,
    ),
  );
}
