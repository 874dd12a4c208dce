import type { ReactNode } from 'react';
import { StartAfresh } from '../components/backup/StartAfresh';
import { useWording } from '../components/state/useWording';
import type { OpenFailure } from '../storage/openStore';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { useHardwareBack } from '../ui/stack/useHardwareBack';
import { leaveApp } from '../utils/device/lifecycle';

interface Props {
  kind: 'render' | 'load' | 'outdated' | OpenFailure;
  onRetry?: () => void;
  onHome?: () => void;
  alarm?: ReactNode;
}

export function FailurePage({ kind, onRetry = () => location.reload(), onHome, alarm }: Props) {
  const { t } = useWording();
  useHardwareBack(onHome ?? leaveApp);
  const actions = (
    <Button look="primary" onClick={onRetry}>
      {t(kind === 'outdated' ? 'failure.reload' : 'common.retry')}
    </Button>
  );
  return (
    <Page actions={actions} alarm={alarm}>
      <h1 tabIndex={-1}>{t(`failure.${kind}Title`)}</h1>
      <p>{t(`failure.${kind}Text`)}</p>
      {kind === 'keyBroken' && <StartAfresh />}
      {onHome && <Button onClick={onHome}>{t('common.home')}</Button>}
    </Page>
  );
}
