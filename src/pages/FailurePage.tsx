import { paths } from '../components/navigation';
import { useHardwareBack } from '../ui/stack/useHardwareBack';
import { useWording } from '../components/state/useWording';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { leaveApp } from '../utils/device/lifecycle';

/** Both ways on load the app afresh, since a browser never retries a script that it failed to fetch. */
export function FailurePage({ kind }: { kind: 'render' | 'read' | 'newer' }) {
  const { t } = useWording();
  const goHome = () => location.assign(paths.home);
  useHardwareBack(kind === 'render' ? goHome : leaveApp);
  const actions = (
    <>
      {kind === 'render' && <Button onClick={goHome}>{t('common.home')}</Button>}
      <Button look="primary" onClick={() => location.reload()}>
        {t('common.retry')}
      </Button>
    </>
  );
  return (
    <Page actions={actions}>
      <h1 tabIndex={-1}>{t(`failure.${kind}Title`)}</h1>
      <p>{t(`failure.${kind}Text`)}</p>
    </Page>
  );
}
