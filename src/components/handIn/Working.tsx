import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useWording } from '../state/useWording';

/** `done` runs from 0 to 1. */
export function Working({ label, done }: { label: string; done: number }) {
  return (
    <div className="stack tight">
      <p role="status">{label}</p>
      <ProgressBar label={label} percent={Math.round(done * 100)} />
    </div>
  );
}

export function BlankProgress({ number, total }: { number: number; total: number }) {
  const { t } = useWording();
  return <Working label={t('blanks.working', { number, total })} done={(number - 1) / total} />;
}

export function MakingState({
  done = 0,
  hasFailed,
  onRetry,
}: {
  done?: number;
  hasFailed?: boolean;
  onRetry: () => void;
}) {
  const { t } = useWording();
  if (!hasFailed) return <Working label={t('handInScreen.making')} done={done} />;
  return (
    <Notice tone="error">
      {t('handInScreen.makeFailed')}
      <Button look="quiet" onClick={onRetry}>
        {t('common.retry')}
      </Button>
    </Notice>
  );
}
