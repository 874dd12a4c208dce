import dayjs from 'dayjs';
import { useStore } from 'zustand';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { eviction } from '../../utils/device/eviction';
import { paths, useNavigation } from '../navigation';
import { saved } from '../shell/dialogs';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

const REAL_WORK_PERCENT = 25;
const QUIET_DAYS = 7;

/** Real work that was begun after the user last dealt with the notice, or went on long after. */
const isAtRisk = ({ progress = 0, createdAt, updatedAt }: FormDraft, settledAt: string | undefined): boolean =>
  progress >= REAL_WORK_PERCENT &&
  (!settledAt || createdAt > settledAt || dayjs(updatedAt).diff(settledAt, 'day') >= QUIET_DAYS);

export const settleEviction = () => userData.updateSettings({ evictionSettledAt: new Date().toISOString() });

export function EvictionNotice() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { isPossible, install } = useStore(eviction);
  const hasWork = useUserState(({ drafts, settings }) =>
    drafts.some((one) => isAtRisk(one, settings.evictionSettledAt)),
  );
  if (!isPossible || !hasWork) return null;
  return (
    <Notice title={t('eviction.title')}>
      <p>{t('eviction.text')}</p>
      {install && <Button onClick={install}>{t('eviction.install')}</Button>}
      <Button onClick={() => navigation.open(paths.backUpAll)}>{t('backupEntry.one')}</Button>
      <Button look="quiet" onClick={() => void saved(settleEviction())}>
        {t('eviction.later')}
      </Button>
    </Notice>
  );
}
