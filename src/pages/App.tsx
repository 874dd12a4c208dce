import { useLayoutEffect } from 'react';
import { useSettings } from '../components/state/useUserState';
import { useWording } from '../components/state/useWording';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Shell } from '../ui/Shell';
import { languageOf } from '../utils/text/languages';
import { FailurePage } from './FailurePage';
import { Routes } from './Routes';

export function App({ failure }: { failure?: 'read' | 'newer' }) {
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
        {failure ? <FailurePage kind={failure} /> : <Routes />}
      </ErrorBoundary>
    </Shell>
  );
}
