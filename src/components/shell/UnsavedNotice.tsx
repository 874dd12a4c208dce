import { Notice } from '../../ui/Notice';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

/** Stands on every screen while answers wait to be stored. */
export function UnsavedNotice() {
  const { t } = useWording();
  const unsaved = useUserState((state) => state.unsaved);
  if (!unsaved) return null;
  return (
    <div className="page-banner" role="status" data-unsaved>
      <Notice tone="warning" title={t('unsaved.title')}>
        {t(unsaved.isFull ? 'unsaved.full' : 'unsaved.retrying')}
      </Notice>
    </div>
  );
}
