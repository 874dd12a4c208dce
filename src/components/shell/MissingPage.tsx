import { Button } from '../../ui/Button';
import { useNavigation } from '../navigation';
import { SubPage } from './SubPage';
import { useWording } from '../state/useWording';

export function MissingPage({ reason = 'page' }: { reason?: 'page' | 'draft' | 'form' }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const goHome = navigation.home;
  const actions = (
    <Button look="primary" onClick={goHome}>
      {t('common.home')}
    </Button>
  );
  return (
    <SubPage title={t('missing.title')} onBack={goHome} actions={actions}>
      <p>{t(`missing.${reason}`)}</p>
    </SubPage>
  );
}
