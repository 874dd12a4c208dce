import { isStoreFull } from '../../storage/errors';
import { currentWording } from '../../storage/texts';
import { tryWriting } from '../../utils/device/phoneFile';
import { removeOldExports } from '../../utils/device/shareFiles';
import { toast } from './dialogs';

/** Tidies up, and warns of a full disk, on which Preferences would report every save as done and lose it. */
export async function checkPhoneStorage(): Promise<void> {
  await removeOldExports().catch(() => undefined);
  await tryWriting().catch((error: unknown) => {
    if (isStoreFull(error)) toast(currentWording.getState().t('backupEntry.phoneFull'));
  });
}
