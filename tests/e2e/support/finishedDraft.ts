import { DISCLAIMER_VERSION } from '../../../src/interfaces/settings';
import { TODAY, runHousehold } from '../../support/households';

const now = `${TODAY}T09:00:00.000Z`;

export const accepted = {
  settings: {
    disclaimerAcceptedAt: now,
    disclaimerVersion: DISCLAIMER_VERSION,
    translateTarget: 'en',
    voiceEnabled: true,
  },
};

/** The stored values of a household's complete draft, whose id is `household`. */
export async function finishedDraft(household, templateId) {
  const { template, answers } = await runHousehold(household, templateId);
  const draft = {
    id: 'household',
    templateId,
    templateVersion: template.version,
    title: 'Our application',
    status: 'complete',
    currentQuestionId: null,
    createdAt: now,
    updatedAt: now,
  };
  return { ...accepted, drafts: [draft], 'answers:household': answers };
}

/** Starts the app at an address with these values stored, on the web or on an emulated phone. */
export async function startWith(page, path, values, phone = undefined) {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  await page.clock.setFixedTime(now);
  if (phone) for (const [key, json] of entries) phone.preferences.set(key, json);
  else {
    await page.addInitScript((all) => {
      if (localStorage.length === 0)
        for (const [key, json] of all) localStorage.setItem(`CapacitorStorage.${key}`, json);
    }, entries);
  }
  await page.goto(path);
}
