import { isPhone } from '../utils/device/platform';
import { userData } from './appData';
import { content } from './bundledContent';
import { saveWaiting } from './draftActions';
import { isStoreFull, StoreRefusal } from './errors';
import { onWriteInOtherWindow } from './stores/webStore';

export type OpenFailure = 'newer' | 'keyBroken' | 'full' | 'read';

const RETRY_MS = 5000;
const CHECK_AFTER_MS = 1000;

const saveWhatWaits = (): Promise<void> => saveWaiting(userData, content.template);

/** Tries unsaved answers again after each deletion, and now and then, since room can also come from outside the app. */
function keepSaving(): void {
  setInterval(() => void saveWhatWaits(), RETRY_MS);
  userData.state.subscribe((now, before) => {
    if (now.documentsRevision !== before.documentsRevision) void saveWhatWaits();
  });
}

/** Another window may also have written while this page waited in the browser's history. */
function followOtherWindows(): void {
  const loadAgain = () => void userData.load().catch(() => undefined);
  onWriteInOtherWindow(loadAgain);
  addEventListener('pageshow', ({ persisted }) => persisted && loadAgain());
}

function failureOf(error: unknown): OpenFailure {
  if (error instanceof StoreRefusal) return error.reason === 'keyBroken' ? 'keyBroken' : 'newer';
  return isStoreFull(error) ? 'full' : 'read';
}

/** Reads what the first screen needs, or says why it cannot. All else that the store needs follows behind. */
export async function openStore(): Promise<OpenFailure | undefined> {
  try {
    await userData.load();
    await userData.unsaved.adopt();
  } catch (error) {
    return failureOf(error);
  }
  await saveWhatWaits();
  if (!userData.state.getState().settings.disclaimerAcceptedAt) userData.removeLeftovers().catch(() => undefined);
  keepSaving();
  if (!isPhone) followOtherWindows();
  setTimeout(() => void userData.checkDrafts(), CHECK_AFTER_MS);
  return undefined;
}
