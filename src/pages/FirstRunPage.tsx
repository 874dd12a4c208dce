import { Disclaimer } from '../components/about/Disclaimer';
import { LanguageChoice } from '../components/language/LanguageChoice';
import { paths } from '../components/navigation';
import { DamageNotice } from '../components/shell/DamageNotice';
import { saved } from '../components/shell/dialogs';
import { useWording } from '../components/state/useWording';
import { DISCLAIMER_VERSION } from '../interfaces/settings';
import { userData } from '../storage/appData';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { useHardwareBack } from '../ui/stack/useHardwareBack';
import { leaveApp } from '../utils/device/lifecycle';

function accept(): void {
  // The stack of pages does not exist yet, and will begin at this address.
  if (location.pathname !== paths.backup) history.replaceState(null, '', paths.home);
  const accepted = { disclaimerAcceptedAt: new Date().toISOString(), disclaimerVersion: DISCLAIMER_VERSION };
  void saved(userData.updateSettings(accepted));
}

export function FirstRunPage() {
  const { t } = useWording();
  useHardwareBack(leaveApp);
  return (
    <Page
      bar={<strong className="wordmark">{t('app.name')}</strong>}
      actions={
        <Button look="primary" onClick={accept}>
          {t('disclaimer.accept')}
        </Button>
      }
    >
      <LanguageChoice />
      <DamageNotice />
      <div className="stack tight">
        <h1 tabIndex={-1}>{t('disclaimer.title')}</h1>
        <p>{t('app.promise')}</p>
        <Disclaimer />
      </div>
    </Page>
  );
}
