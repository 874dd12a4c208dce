import { IonReactRouter } from '@ionic/react-router';
import type { ComponentType } from 'react';
import { Route, Switch } from 'react-router-dom';
import { MissingPage } from '../components/shell/MissingPage';
import { paths, useRoutePath } from '../components/navigation';
import { useLoaded } from '../components/state/useLoaded';
import { useUserState } from '../components/state/useUserState';
import { DISCLAIMER_VERSION } from '../interfaces/settings';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { AiTipsPage } from './AiTipsPage';
import { DisclaimerPage } from './DisclaimerPage';
import { EditPage } from './EditPage';
import { FailurePage } from './FailurePage';
import { FirstRunPage } from './FirstRunPage';
import { FormPage } from './FormPage';
import { GlossaryPage } from './GlossaryPage';
import { GuidePage } from './GuidePage';
import { HomePage } from './HomePage';
import { OverviewPage } from './OverviewPage';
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

const TakeOverPage = onDemand('takeOver', async () => (await import('./TakeOverPage')).TakeOverPage);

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
  [paths.pickSource(':templateId')]: TakeOverPage,
  [paths.takeOver(':templateId', ':draftId')]: TakeOverPage,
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

/** Only the top page of the stack is mounted, so no hidden page holds or shows an old answer. */
function CurrentPage() {
  const path = useRoutePath();
  const accepted = useUserState(
    ({ settings }) => !!settings.disclaimerAcceptedAt && settings.disclaimerVersion === DISCLAIMER_VERSION,
  );
  if (!accepted) return <FirstRunPage />;
  return (
    <ErrorBoundary key={path} fallback={<FailurePage kind="render" />}>
      <Switch>
        {Object.entries(PAGES).map(([pattern, page]) => (
          <Route key={pattern} exact path={pattern} component={page} />
        ))}
        <Route render={() => <MissingPage />} />
      </Switch>
    </ErrorBoundary>
  );
}

export function Routes() {
  return (
    <IonReactRouter>
      <CurrentPage />
    </IonReactRouter>
  );
}
