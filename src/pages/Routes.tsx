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
import { FirstRunPage } from './FirstRunPage';
import { GlossaryPage } from './GlossaryPage';
import { HomePage } from './HomePage';
import { PageFrame } from './PageFrame';
import { SourcesPage } from './SourcesPage';
import { TopicPage } from './TopicPage';

function onDemand(name: string, load: () => Promise<ComponentType>): ComponentType {
  return function PageOnDemand() {
    const Loaded = useLoaded(`page ${name}`, load);
    return Loaded && <Loaded />;
  };
}

const loadInterviewPages = () => import('./interviewPages');

function interviewPage(name: keyof Awaited<ReturnType<typeof loadInterviewPages>>): ComponentType {
  return function InterviewPage() {
    const Loaded = useLoaded('interview pages', loadInterviewPages)?.[name];
    return Loaded && <Loaded />;
  };
}

const BackupPage = onDemand('backup', async () => (await import('./BackupPage')).BackupPage);

const replyPage = (name: keyof typeof import('./replyPages')) =>
  onDemand(name, async () => (await import('./replyPages'))[name]);
const KeptLetterPage = onDemand('keptLetter', async () => (await import('./KeptLetterPage')).KeptLetterPage);

const PAGES = {
  [paths.home]: HomePage,
  [paths.disclaimer]: DisclaimerPage,
  [paths.settings]: onDemand('settings', async () => (await import('./SettingsPage')).SettingsPage),
  [paths.sources]: SourcesPage,
  [paths.aiTips]: AiTipsPage,
  [paths.glossary]: GlossaryPage,
  [paths.guide]: onDemand('estimate', async () => (await import('./EstimatePage')).EstimatePage),
  [paths.estimate(':draftId')]: onDemand(
    'stored estimate',
    async () => (await import('./StoredEstimatePage')).StoredEstimatePage,
  ),
  [paths.topic(':benefit')]: TopicPage,
  [paths.form(':templateId')]: interviewPage('FormPage'),
  [paths.formForSomeoneElse(':templateId')]: interviewPage('FormPage'),
  [paths.review(':templateId', ':householdId')]: onDemand(
    'review',
    async () => (await import('./ReviewPage')).ReviewPage,
  ),
  [paths.question(':draftId')]: interviewPage('QuestionPage'),
  [paths.edit(':draftId')]: interviewPage('EditPage'),
  [paths.overview(':draftId')]: interviewPage('OverviewPage'),
  [paths.summary(':draftId')]: interviewPage('SummaryPage'),
  [paths.handIn(':draftId')]: onDemand('handIn', async () => (await import('./HandInPage')).HandInPage),
  [paths.write]: replyPage('WritePage'),
  [paths.changed]: replyPage('ChangedPage'),
  [paths.noMoney]: replyPage('NoMoneyPage'),
  [paths.newLetter(':templateId')]: replyPage('NewLetterPage'),
  [paths.received]: onDemand('received', async () => (await import('./ReceivedPage')).ReceivedPage),
  [paths.receivedKind(':kindId')]: onDemand(
    'receivedKind',
    async () => (await import('./ReceivedPage')).ReceivedKindPage,
  ),
  [paths.keptLetter(':draftId')]: KeptLetterPage,
  [paths.editKeptLetter(':draftId')]: KeptLetterPage,
  [paths.timeline(':householdId')]: onDemand('timeline', async () => (await import('./TimelinePage')).TimelinePage),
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
