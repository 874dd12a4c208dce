import type { StoredDocument } from '../../interfaces/document';
import { ScanRefusal } from '../../interfaces/scan';
import { userData } from '../../storage/appData';
import { currentWording } from '../../storage/texts';
import { openAppSettings } from '../../utils/device/appSettings';
import { confirm, saved, saveFailure, toast } from '../shell/dialogs';

const text = () => currentWording.getState().t;

export const causeOf = (error: unknown): string =>
  error instanceof ScanRefusal ? text()(`scan.refusal.${error.reason}`, { limit: error.limit }) : saveFailure(error);

export function tellCause(error: unknown): void {
  if (!(error instanceof ScanRefusal && error.reason === 'denied')) {
    toast(causeOf(error));
    return;
  }
  const handler = () => void openAppSettings().catch(() => toast(text()('dictation.settingsFailed')));
  toast(causeOf(error), { text: text()('dictation.openSettings'), handler });
}

/** Whether they are gone. */
export async function deleteIfSure(householdId: string, doomed: StoredDocument[]): Promise<boolean> {
  const t = text();
  const ids = doomed.map(({ id }) => id);
  const isSure = await confirm({ title: t('scan.deleteTitle'), message: t('scan.deleteText'), ok: t('scan.delete') });
  return isSure && saved(userData.documents.remove(householdId, ids));
}
