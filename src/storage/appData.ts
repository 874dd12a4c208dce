import type { FormTemplate } from '../interfaces/template';
import { clearNotifications } from '../utils/device/reminders';
import { GERMAN } from '../utils/text/translator';
import { usualTarget } from '../utils/text/webTranslator';
import type { Edits } from '../utils/form/edits';
import { catalog, content } from './bundledContent';
import { device } from './stores/device';
import { loadWording } from './texts';
import { createUserData } from './userData';

async function titledTemplates(): Promise<FormTemplate[]> {
  const { t } = await loadWording(GERMAN, []);
  const templates = await Promise.all(catalog.forms.map(({ id }) => content.template(id)));
  return templates.map((one) => ({ ...one, title: t(`forms.${one.id}.title`, { defaultValue: one.title }) }));
}

export const userData = createUserData({
  ...device,
  templates: titledTemplates,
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

/** The answers go first, whatever else fails. */
export async function deleteAllData(): Promise<void> {
  const answers = await Promise.allSettled([userData.deleteAll()]);
  unsavedEdits.clear();
  const rest = await Promise.allSettled([
    import('./blanks/blankStore').then(({ clearBlanks }) => clearBlanks()),
    import('../utils/device/shareFiles').then(({ removeExportedFiles }) => removeExportedFiles()),
    clearNotifications(),
  ]);
  for (const outcome of [...answers, ...rest]) if (outcome.status === 'rejected') throw outcome.reason;
}

// What was typed for a draft goes with it, however it was deleted.
userData.state.subscribe(({ drafts }) => {
  for (const key of unsavedEdits.keys()) if (!drafts.some(({ id }) => key.startsWith(id))) unsavedEdits.delete(key);
});
