import { userData } from '../../storage/appData';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

export function DamageNotice() {
  const { t } = useWording();
  const damage = useUserState((state) => state.damage);
  if (damage.length === 0) return null;
  return (
    <Notice tone="error" title={t('damage.title')}>
      <p>{t(damage.some(({ isKeyLost }) => isKeyLost) ? 'damage.keyLost' : 'damage.text')}</p>
      <Button look="quiet" onClick={() => void userData.dismissDamage().catch(() => undefined)}>
        {t('common.close')}
      </Button>
    </Notice>
  );
}
