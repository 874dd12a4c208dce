import { Disclaimer } from '../components/Disclaimer';
import { paths } from '../components/navigation';
import { SubPage } from '../components/SubPage';
import { useWording } from '../components/useWording';

export function DisclaimerPage() {
  const { t } = useWording();
  return (
    <SubPage title={t('disclaimer.title')} parent={paths.settings}>
      <Disclaimer />
    </SubPage>
  );
}
