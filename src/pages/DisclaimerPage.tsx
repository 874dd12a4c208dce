import { Disclaimer } from '../components/about/Disclaimer';
import { paths } from '../components/navigation';
import { SubPage } from '../components/shell/SubPage';
import { useWording } from '../components/state/useWording';

export function DisclaimerPage() {
  const { t } = useWording();
  return (
    <SubPage title={t('disclaimer.title')} parent={paths.settings}>
      <Disclaimer open />
    </SubPage>
  );
}
