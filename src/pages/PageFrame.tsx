import { Activity, useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigation } from '../components/navigation';
import { LoadFailure } from '../components/state/useLoaded';
import { PageData } from '../components/state/useUserState';
import { useWording } from '../components/state/useWording';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Notice } from '../ui/Notice';
import { canReload, newVersion, startNewVersion } from '../utils/device/webApp';
import { FailurePage } from './FailurePage';

/** The page waits behind the message with all that it holds, and loads again when it is shown again. */
function RetryLoading({ onHome, children }: { onHome: () => void; children: ReactNode }) {
  const { t } = useWording();
  const isOutdated = useStore(newVersion) === 'needed';
  const [hasFailed, setHasFailed] = useState(false);
  const [wasRetried, setWasRetried] = useState(false);
  const report = useCallback(() => setHasFailed(true), []);

  async function retry(): Promise<void> {
    // Some browsers never fetch a script again that has failed once. Offline, a reload would end on their error page.
    if (isOutdated || (wasRetried && (await canReload()))) {
      startNewVersion();
    } else {
      setWasRetried(true);
      setHasFailed(false);
    }
  }

  return (
    <LoadFailure value={report}>
      <Activity mode={hasFailed ? 'hidden' : 'visible'}>{children}</Activity>
      {hasFailed && (
        <FailurePage
          kind={isOutdated ? 'outdated' : 'load'}
          onRetry={() => void retry()}
          onHome={onHome}
          alarm={wasRetried && !isOutdated && <Notice tone="error" title={t('links.offline')} />}
        />
      )}
    </LoadFailure>
  );
}

/** Stands around every page, so that one which fails takes no other with it. */
export function PageFrame({ children }: { children: ReactNode }) {
  const { home } = useNavigation();
  return (
    <PageData>
      <ErrorBoundary fallback={(retry) => <FailurePage kind="render" onRetry={retry} onHome={home} />}>
        <RetryLoading onHome={home}>{children}</RetryLoading>
      </ErrorBoundary>
    </PageData>
  );
}
