import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { newVersion, startNewVersion } from '../../utils/device/webApp';
import { useWording } from '../state/useWording';

/** A version that is merely ready is `offered` on Home only, where a reload interrupts nothing. */
export function UpdateNotice({ offered }: { offered?: boolean }) {
  const { t } = useWording();
  const state = useStore(newVersion);
  if (state === 'none' || (state === 'ready' && !offered)) return null;
  return (
    <Notice title={t('failure.outdatedTitle')}>
      <p>{t('failure.outdatedText')}</p>
      <Button look="quiet" onClick={startNewVersion}>
        {t('failure.reload')}
      </Button>
    </Notice>
  );
}
