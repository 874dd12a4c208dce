import type { ReactNode } from 'react';
import { useWording } from '../components/state/useWording';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { useHardwareBack } from '../ui/stack/useHardwareBack';
import { leaveApp } from '../utils/device/lifecycle';

interface Props {
  kind: 'render' | 'load' | 'outdated' | 'read' | 'newer';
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
      {onHome && <Button onClick={onHome}>{t('common.home')}</Button>}
    </Page>
  );
}
