import { useLayoutEffect } from 'react';
import { UnsavedNotice } from '../components/shell/UnsavedNotice';
import { useSettings } from '../components/state/useUserState';
import { useWording } from '../components/state/useWording';
import type { OpenFailure } from '../storage/openStore';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { PageBanner } from '../ui/Page';
import { Shell } from '../ui/Shell';
import { languageOf } from '../utils/text/languages';
import { FailurePage } from './FailurePage';
import { Routes } from './Routes';

const BANNER = <UnsavedNotice />;

export function App({ failure }: { failure?: OpenFailure }) {
  const { language } = useWording();
  const { textSize, reduceMotion } = useSettings();
  useLayoutEffect(() => {
    const root = document.documentElement;
    root.lang = language;
    root.dir = languageOf(language).direction;
    root.style.setProperty('--text-scale', String(textSize / 100));
    root.classList.toggle('reduce-motion', reduceMotion);
  }, [language, textSize, reduceMotion]);

  return (
    <Shell>
      <ErrorBoundary fallback={(retry) => <FailurePage kind="render" onRetry={retry} />}>
        {failure ? (
          <FailurePage kind={failure} />
        ) : (
          <PageBanner value={BANNER}>
            <Routes />
          </PageBanner>
        )}
      </ErrorBoundary>
    </Shell>
  );
}
