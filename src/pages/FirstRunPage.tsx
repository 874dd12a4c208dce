import { DamageNotice } from '../components/shell/DamageNotice';
import { saved } from '../components/shell/dialogs';
import { Disclaimer } from '../components/about/Disclaimer';
import { LanguagePicker } from '../components/language/LanguagePicker';
import { paths } from '../components/navigation';
import { useHardwareBack } from '../ui/stack/useHardwareBack';
import { useWording } from '../components/state/useWording';
import { DISCLAIMER_VERSION } from '../interfaces/settings';
import { userData } from '../storage/appData';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { leaveApp } from '../utils/device/lifecycle';

export function FirstRunPage() {
  const { t } = useWording();
  useHardwareBack(leaveApp);

  const accept = () => {
    history.replaceState(null, '', paths.home);
    void saved(
      userData.updateSettings({
        disclaimerAcceptedAt: new Date().toISOString(),
        disclaimerVersion: DISCLAIMER_VERSION,
      }),
    );
  };
  const bar = (
    <>
      <strong className="wordmark">{t('app.name')}</strong>
      <LanguagePicker />
    </>
  );
  return (
    <Page
      bar={bar}
      actions={
        <Button look="primary" onClick={accept}>
          {t('disclaimer.accept')}
        </Button>
      }
    >
      <h1 tabIndex={-1}>{t('disclaimer.title')}</h1>
      <DamageNotice />
      <p>{t('app.promise')}</p>
      <Disclaimer />
    </Page>
  );
}
