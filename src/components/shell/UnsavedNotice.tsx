import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { paths, useNavigation, useRoutePath } from '../navigation';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

function ToHome() {
  const { t } = useWording();
  const navigation = useNavigation();
  if (useRoutePath() === paths.home) return null;
  return (
    <Button look="quiet" onClick={navigation.home}>
      {t('common.home')}
    </Button>
  );
}

/** Stands on every screen while answers wait to be stored. Room is made on Home, so it leads there. */
export function UnsavedNotice() {
  const { t } = useWording();
  const unsaved = useUserState((state) => state.unsaved);
  if (!unsaved) return null;
  return (
    <div className="page-banner" role="status" data-unsaved>
      <Notice tone="warning" title={t('unsaved.title')}>
        {t(unsaved.isFull ? 'unsaved.full' : 'unsaved.retrying')}
        {unsaved.isFull && <ToHome />}
      </Notice>
    </div>
  );
}
