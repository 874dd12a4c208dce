import { useStore } from 'zustand';
import { offlineCopy } from '../../utils/device/offlineCopy';
import { useWording } from '../state/useWording';

/** Says how much of the web app works without a connection. */
export function OfflineState() {
  const { t } = useWording();
  const state = useStore(offlineCopy);
  return (
    state && (
      <p className="muted small" data-offline={state}>
        {t(`offline.${state === 'languages' ? 'whole' : state}`)}
      </p>
    )
  );
}
