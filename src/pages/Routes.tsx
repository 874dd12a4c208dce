import type { ComponentType } from 'react';
import { MissingPage } from '../components/shell/MissingPage';
import { paths } from '../components/navigation';
import { useLoaded } from '../components/state/useLoaded';
import { useSettings } from '../components/state/useUserState';
import { DISCLAIMER_VERSION } from '../interfaces/settings';
import { mayMove } from '../ui/motion';
import { Stack } from '../ui/stack/Stack';
import { AiTipsPage } from './AiTipsPage';
import { DisclaimerPage } from './DisclaimerPage';
import { EditPage } from './EditPage';
import { FirstRunPage } from './FirstRunPage';
import { FormPage } from './FormPage';
import { GlossaryPage } from './GlossaryPage';
import { GuidePage } from './GuidePage';
import { HomePage } from './HomePage';
import { OverviewPage } from './OverviewPage';
import { PageFrame } from './PageFrame';
import { QuestionPage } from './QuestionPage';
import { SettingsPage } from './SettingsPage';
import { SourcesPage } from './SourcesPage';
import { SummaryPage } from './SummaryPage';
import { TopicPage } from './TopicPage';

function onDemand(name: string, load: () => Promise<ComponentType>): ComponentType {
  return function PageOnDemand() {
    const Loaded = useLoaded(`page ${name}`, load);
    return Loaded && <Loaded />;
  };
}

const BackupPage = onDemand('backup', async () => (await import('./BackupPage')).BackupPage);

const PAGES = {
  [paths.home]: HomePage,
  [paths.disclaimer]: DisclaimerPage,
  [paths.settings]: SettingsPage,
  [paths.sources]: SourcesPage,
  [paths.aiTips]: AiTipsPage,
  [paths.glossary]: GlossaryPage,
  [paths.guide]: GuidePage,
  [paths.topic(':benefit')]: TopicPage,
  [paths.form(':templateId')]: FormPage,
  [paths.review(':templateId', ':householdId')]: onDemand(
    'review',
    async () => (await import('./ReviewPage')).ReviewPage,
  ),
  [paths.question(':draftId')]: QuestionPage,
  [paths.edit(':draftId')]: EditPage,
  [paths.overview(':draftId')]: OverviewPage,
  [paths.summary(':draftId')]: SummaryPage,
  [paths.handIn(':draftId')]: onDemand('handIn', async () => (await import('./HandInPage')).HandInPage),
  [paths.backup]: BackupPage,
  [paths.backUpAll]: BackupPage,
  [paths.backUpOne(':draftId')]: BackupPage,
  [paths.letter(':templateId')]: onDemand('letter', async () => (await import('./LetterPage')).LetterPage),
};

const Missing = () => <MissingPage />;

/** No page exists until the disclaimer is accepted. */
export function Routes() {
  const { disclaimerAcceptedAt, disclaimerVersion, reduceMotion } = useSettings();
  if (!disclaimerAcceptedAt || disclaimerVersion !== DISCLAIMER_VERSION) return <FirstRunPage />;
  return <Stack pages={PAGES} Missing={Missing} Frame={PageFrame} animated={mayMove(reduceMotion)} />;
}
