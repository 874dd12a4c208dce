import { downloadOutline, mailOutline, shareOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { PdfFile } from '../../interfaces/printing';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { isPhone } from '../../utils/device/platform';
import { shareFiles } from '../../utils/device/shareFiles';
import type { Mail } from '../../utils/handIn/packages';
import { useWording } from '../state/useWording';

export const asExports = (files: PdfFile[]) => files.map((file) => ({ ...file, type: 'application/pdf' }));

/** Called as files are shared or saved. What it returns is called if they did not leave after all. */
export type OnLeave = () => (() => void) | undefined;

/** The button that hands files to another app, or downloads them, and what to show if that fails. */
export function useSharing(files: PdfFile[] | undefined, { mail, onLeave }: { mail?: Mail; onLeave?: OnLeave } = {}) {
  const { t } = useWording();
  const [state, setState] = useState<'sharing' | 'shared' | 'failed'>();

  function share() {
    setState('sharing');
    const takeBack = onLeave?.();
    shareFiles(asExports(files ?? []), mail).then(
      (isShared) => {
        if (!isShared) takeBack?.();
        setState(isShared ? 'shared' : undefined);
      },
      () => {
        takeBack?.();
        setState('failed');
      },
    );
  }

  const onPhone = mail ? { icon: mailOutline, key: 'sending.toMailApp' } : { icon: shareOutline, key: 'preview.share' };
  const { icon, key } = isPhone ? onPhone : { icon: downloadOutline, key: 'preview.download' };
  return {
    button: (
      <Button look="primary" icon={icon} disabled={!files || state === 'sharing'} onClick={share}>
        {t(key)}
      </Button>
    ),
    isShared: state === 'shared',
    alarm: state === 'failed' && <Notice tone="error">{t('preview.shareFailed')}</Notice>,
  };
}
