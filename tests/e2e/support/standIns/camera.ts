import { never, reject } from './native';

const PHOTO_FILE = '/EXTERNAL/Pictures/JPEG_20270105_100000_1.jpg';

/** `getPhoto` for base64 from the camera, after LegacyCameraFlow.java and CameraPlugin.swift. It does not scale the photo. */
export function cameraStandIns(phone) {
  /** `photos` are the JPEGs that the user takes next; with none left, the user gives up. */
  const camera = (phone.camera = { photos: [], isDenied: false, endsApp: false });
  const isAndroid = phone.platform === 'android';

  function getPhoto({ source, resultType }) {
    if (source !== 'CAMERA' || resultType !== 'base64') reject('The stand-in knows no other options');
    // Android asks only apps that declare the permission, which this one does not.
    if (camera.isDenied && !isAndroid) reject('User denied access to camera');
    // Android makes the file before it opens the camera, and deletes it only after a photo.
    if (isAndroid) phone.plugins.Filesystem.writeFile({ path: PHOTO_FILE, data: '', recursive: true });
    const photo = camera.photos.shift() ?? reject('User cancelled photos app');
    phone.files.delete(PHOTO_FILE);
    const data = { format: 'jpeg', base64String: photo.toString('base64'), exif: {} };
    if (!camera.endsApp) return data;
    phone.retained.set('appRestoredResult', { pluginId: 'Camera', methodName: 'getPhoto', success: true, data });
    return never();
  }
  return { Camera: { getPhoto } };
}
