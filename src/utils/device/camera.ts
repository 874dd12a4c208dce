/* eslint-disable @typescript-eslint/no-deprecated -- the successor of `getPhoto` loses the photo when Android ends the app */
import { App } from '@capacitor/app';
import { Camera, CameraResultType, CameraSource, type Photo } from '@capacitor/camera';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { toByteArray } from 'base64-js';
import { ScanRefusal } from '../../interfaces/scan';
import { platform } from './platform';

/** The plugin scales the photo to this, which keeps its way over the bridge short. */
const LONGEST_SIDE = 2900;

const blobOf = ({ base64String = '' }: Pick<Photo, 'base64String'>): Blob =>
  new Blob([toByteArray(base64String).slice()], { type: 'image/jpeg' });

/** Android's camera writes into this folder of the app. The plugin empties it only after a photo that went well. */
export async function removeCameraFiles(): Promise<void> {
  if (platform !== 'android') return;
  // Mostly it fails for want of the folder. Anything else goes with the next photo.
  await Filesystem.rmdir({ directory: Directory.External, path: 'Pictures', recursive: true }).catch(() => undefined);
}

/** On a phone. Undefined if the user gives up. */
export async function takePhoto(): Promise<Blob | undefined> {
  try {
    const photo = await Camera.getPhoto({
      source: CameraSource.Camera,
      resultType: CameraResultType.Base64,
      quality: 90,
      width: LONGEST_SIDE,
      height: LONGEST_SIDE,
      correctOrientation: true,
      saveToGallery: false,
    });
    return blobOf(photo);
  } catch (error) {
    // This call's errors have no codes.
    const { message } = error as Error;
    if (message.startsWith('User cancelled')) return undefined;
    if (message.startsWith('User denied')) throw new ScanRefusal('denied');
    if (message === 'Unable to create photo on disk') throw new DOMException(message, 'QuotaExceededError');
    throw new ScanRefusal('noCamera');
  } finally {
    await removeCameraFiles();
  }
}

/** Android may end the app while the camera is open. It then holds the photo back until the new start asks for it. */
export function onRestoredPhoto(listener: (photo: Blob) => void): void {
  void App.addListener('appRestoredResult', ({ pluginId, success, data }) => {
    if (pluginId === 'Camera' && success && data) listener(blobOf(data as Photo));
  });
}
