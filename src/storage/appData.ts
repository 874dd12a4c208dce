import { clearNotifications } from '../utils/device/reminders';
import { usualTarget } from '../utils/text/webTranslator';
import type { Edits } from '../utils/form/edits';
import { catalog, content } from './bundledContent';
import { device } from './stores/device';
import { createUserData } from './userData';

export const userData = createUserData({
  ...device,
  templates: () => Promise.all(catalog.forms.map(({ id }) => content.template(id))),
  defaults: {
    disclaimerAcceptedAt: null,
    disclaimerVersion: 0,
    translateTarget: usualTarget(navigator.languages),
    voiceEnabled: true,
    dictationLanguage: 'de-DE',
    voiceNoticeAccepted: false,
    translateNoticeAccepted: false,
    textSize: 100,
    reduceMotion: false,
  },
});

/** Text that could not be stored when its screen was left, by draft and screen. It is in memory only. */
export const unsavedEdits = new Map<string, Edits>();

export async function deleteAllData(): Promise<void> {
  const [{ clearBlanks }, { removeExportedFiles }] = await Promise.all([
    import('./blanks/blankStore'),
    import('../utils/device/shareFiles'),
  ]);
  // The settings go last, so that a failure is shown in Settings, where it can be tried again.
  await Promise.all([clearBlanks(), removeExportedFiles(), clearNotifications()]);
  await userData.deleteAll();
  unsavedEdits.clear();
}

export const deleteHousehold = (id: string): Promise<void> => userData.deleteHousehold(id);

export async function deleteDraft(id: string): Promise<void> {
  await userData.deleteDraft(id);
  for (const key of unsavedEdits.keys()) if (key.startsWith(id)) unsavedEdits.delete(key);
}
