import { userData } from '../../storage/appData';
import { draftIdIn } from '../../storage/tables';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';
import { saved } from './dialogs';

/** Stays, also over a restart, until it is closed. */
export function DamageNotice() {
  const { t } = useWording();
  const damage = useUserState((state) => state.damage);
  const drafts = useUserState((state) => (state.damage.length > 0 ? state.drafts : undefined));
  if (!drafts) return null;
  const damaged = drafts.filter(({ id }) => damage.some(({ key }) => draftIdIn(key) === id));
  return (
    <Notice tone="error" title={t('damage.title')}>
      <p>{t(damage.some(({ isKeyLost }) => isKeyLost) ? 'damage.keyLost' : 'damage.text')}</p>
      {damaged.map(({ id, title }) => (
        <p key={id}>
          <bdi>{title}</bdi>
        </p>
      ))}
      <Button look="quiet" onClick={() => void saved(userData.dismissDamage())}>
        {t('common.close')}
      </Button>
    </Notice>
  );
}
