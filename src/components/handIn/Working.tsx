import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useWording } from '../state/useWording';

/** `done` runs from 0 to 1. */
export function Working({ label, done, onCancel }: { label: string; done: number; onCancel?: () => void }) {
  const { t } = useWording();
  return (
    <div className="stack tight">
      <p role="status">{label}</p>
      <ProgressBar label={label} percent={Math.round(done * 100)} />
      {onCancel && (
        <Button look="quiet" onClick={onCancel}>
          {t('common.cancel')}
        </Button>
      )}
    </div>
  );
}

export function MakingState({
  done = 0,
  hasFailed,
  onCancel,
}: {
  done?: number;
  hasFailed?: boolean;
  onCancel?: () => void;
}) {
  const { t } = useWording();
  if (hasFailed) return <Notice tone="error">{t('handInScreen.makeFailed')}</Notice>;
  return <Working label={t('handInScreen.making')} done={done} onCancel={onCancel} />;
}
