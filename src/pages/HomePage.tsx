import {
  bookOutline,
  chatbubblesOutline,
  compassOutline,
  informationCircleOutline,
  libraryOutline,
  settingsOutline,
} from 'ionicons/icons';
import { DamageNotice } from '../components/shell/DamageNotice';
import { DueNotices } from '../components/dates/DueNotices';
import { DraftList } from '../components/drafts/DraftList';
import { paths, useNavigation } from '../components/navigation';
import { useHardwareBack } from '../ui/stack/useHardwareBack';
import { formTitle } from '../components/state/useTemplate';
import { useWording } from '../components/state/useWording';
import { BENEFITS } from '../interfaces/template';
import { catalog } from '../storage/bundledContent';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { leaveApp } from '../utils/device/lifecycle';

const HELP = [
  { title: 'glossaryPage.title', icon: bookOutline, path: paths.glossary },
  { title: 'sourcesPage.title', icon: libraryOutline, path: paths.sources },
  { title: 'aiTipsPage.title', icon: chatbubblesOutline, path: paths.aiTips },
];

export function HomePage() {
  const { t } = useWording();
  const { open } = useNavigation();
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
      <DueNotices />
      <Block title={t('drafts.heading')}>
        <DraftList />
      </Block>
      <Button icon={compassOutline} onClick={() => open(paths.guide)}>
        {t('guidePage.title')}
      </Button>
      {BENEFITS.map((benefit) => (
        <section key={benefit}>
          <div className="with-action wrapping">
            <h2 className="row-text">{t(`benefits.${benefit}`)}</h2>
            <Button
              look="quiet"
              icon={informationCircleOutline}
              aria-label={`${t('home.info')}: ${t(`benefits.${benefit}`)}`}
              onClick={() => open(paths.topic(benefit))}
            >
              {t('home.info')}
            </Button>
          </div>
          <ul className="rows">
            {catalog.forms
              .filter((form) => form.benefit === benefit)
              .map(({ id }) => (
                <li key={id}>
                  <Row data-template-id={id} title={formTitle(t, id)} onClick={() => open(paths.form(id))}>
                    <span className="muted small">{t(`forms.${id}.issuer`, { defaultValue: '' })}</span>
                  </Row>
                </li>
              ))}
          </ul>
        </section>
      ))}
      <Block title={t('home.help')}>
        <ul className="rows">
          {HELP.map(({ title, icon, path }) => (
            <li key={path}>
              <Row title={t(title)} icon={icon} onClick={() => open(path)} />
            </li>
          ))}
        </ul>
      </Block>
      <p className="muted small">{t('app.independent')}</p>
    </Page>
  );
}
