import { userData } from '../../storage/appData';
import { currentWording, loadPacks } from '../../storage/texts';
import { onRestoredPhoto, removeCameraFiles } from '../../utils/device/camera';
import { toast } from '../shell/dialogs';
import { keepPage } from './keepPages';
import { tellCause } from './problems';
import { asItIs, pageFor, type Target } from './sources';

/** After Android ended the app with the camera open. Nobody has checked the corners, so the photo is kept uncut. */
export async function restorePhoto(target: Target): Promise<void> {
  async function keep(photo: Blob) {
    await keepPage(target, await pageFor(target, await asItIs(photo, 'photo')), 'photo');
    toast(currentWording.getState().t('scan.restored'));
  }
  await loadPacks(['scan']);
  onRestoredPhoto((photo) => void keep(photo).catch(tellCause));
  await userData.updateSettings({ awaitedPhoto: undefined });
  await removeCameraFiles();
}
