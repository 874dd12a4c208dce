import { bookOutline, chatbubblesOutline, compassOutline, libraryOutline, settingsOutline } from 'ionicons/icons';
import { EvictionNotice } from '../components/backup/EvictionNotice';
import { DueNotices } from '../components/dates/DueNotices';
import { DraftList } from '../components/drafts/DraftList';
import { OwedProofs } from '../components/handIn/OwedProofs';
import { BenefitForms } from '../components/home/BenefitForms';
import { NextStep } from '../components/home/NextStep';
import { paths, useNavigation } from '../components/navigation';
import { PlanOnDemand } from '../components/plan/PlanOnDemand';
import { LetterShortcuts } from '../components/replies/LetterShortcuts';
import { DamageNotice } from '../components/shell/DamageNotice';
import { OfflineState } from '../components/shell/OfflineState';
import { UpdateNotice } from '../components/shell/UpdateNotice';
import { useUserState } from '../components/state/useUserState';
import { useWording } from '../components/state/useWording';
import { BENEFITS } from '../interfaces/template';
import { BelowTheFold } from '../ui/BelowTheFold';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { useHardwareBack } from '../ui/stack/useHardwareBack';
import { leaveApp } from '../utils/device/lifecycle';

const [FIRST_BENEFIT, ...OTHER_BENEFITS] = BENEFITS;

const HELP = [
  { title: 'glossaryPage.title', icon: bookOutline, path: paths.glossary },
  { title: 'sourcesPage.title', icon: libraryOutline, path: paths.sources },
  { title: 'aiTipsPage.title', icon: chatbubblesOutline, path: paths.aiTips },
];

/** What lies ahead comes first, the most urgent on top. The lists of drafts, forms and help follow. */
export function HomePage() {
  const { t } = useWording();
  const { open } = useNavigation();
  const hasDrafts = useUserState(({ drafts }) => drafts.length > 0);
  useHardwareBack(leaveApp);

  const bar = (
    <>
      <h1 className="wordmark" tabIndex={-1}>
        {t('app.name')}
      </h1>
      <Button look="quiet" icon={settingsOutline} onClick={() => open(paths.settings)}>
        {t('settings.title')}
      </Button>
    </>
  );
  return (
    <Page bar={bar}>
      <DamageNotice />
      <UpdateNotice offered />
      <DueNotices />
      <NextStep />
      <OwedProofs />
      <PlanOnDemand />
      <LetterShortcuts />
      <Block title={t('drafts.heading')}>
        <DraftList />
      </Block>
      <EvictionNotice />
      {hasDrafts && (
        <Button icon={compassOutline} onClick={() => open(paths.guide)}>
          {t('guidePage.title')}
        </Button>
      )}
      <BenefitForms benefit={FIRST_BENEFIT} />
      <BelowTheFold>
        {OTHER_BENEFITS.map((benefit) => (
          <BenefitForms key={benefit} benefit={benefit} />
        ))}
        <Block title={t('home.help')}>
          <List>
            {HELP.map(({ title, icon, path }) => (
              <Row key={path} title={t(title)} icon={icon} onClick={() => open(path)} />
            ))}
          </List>
        </Block>
        <OfflineState />
        <p className="muted small">{t('app.independent')}</p>
      </BelowTheFold>
    </Page>
  );
}
