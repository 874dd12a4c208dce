import type { ReactNode } from 'react';
import { userData } from '../../storage/appData';
import { FilePicker } from '../../ui/FilePicker';
import { useOneAtATime } from '../../ui/useOneAtATime';
import { takePhoto } from '../../utils/device/camera';
import { isPhone } from '../../utils/device/platform';
import { tellCause } from './problems';
import type { Target } from './sources';

interface Props {
  target: Target;
  onPhotos: (photos: Blob[]) => void;
  /** The control that opens the camera. */
  children: (open: () => void) => ReactNode;
}

function PhoneCamera({ target, onPhotos, children }: Props) {
  const oneAtATime = useOneAtATime();
  async function open() {
    try {
      await userData.updateSettings({ awaitedPhoto: target });
      const photo = await takePhoto();
      if (photo) onPhotos([photo]);
    } catch (error) {
      tellCause(error);
    }
    // If this fails, the next start forgets it.
    void userData.updateSettings({ awaitedPhoto: undefined }).catch(() => undefined);
  }
  return children(() => void oneAtATime(open));
}

export function TakePhoto(props: Props) {
  if (isPhone) return <PhoneCamera {...props} />;
  return (
    <FilePicker accept="image/*" capture="environment" onFiles={props.onPhotos}>
      {props.children}
    </FilePicker>
  );
}
