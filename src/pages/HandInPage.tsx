import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { HandInGuide } from '../components/handIn/HandInGuide';
import { PapersPreview } from '../components/handIn/PapersPreview';
import { useApplication, type Application } from '../components/handIn/useApplication';
import { useBlanks } from '../components/handIn/useBlanks';
import { useMaking } from '../components/handIn/useMaking';
import { MakingState } from '../components/handIn/Working';
import { paths } from '../components/navigation';
import { SubPage } from '../components/shell/SubPage';
import { formTitle } from '../components/state/useTemplate';
import { useWording } from '../components/state/useWording';
import type { FormDraft } from '../interfaces/draft';
import printWords from '../storage/content/print.json';
import { Button } from '../ui/Button';
import { printJob } from '../utils/papers/printJob';

function HandIn({ draft, application }: { draft: FormDraft; application: Application }) {
  const { t } = useWording();
  const blanks = useBlanks(application);
  const making = useMaking(({ makePapers }, onProgress) => {
    const german = application.german.t;
    const details = { title: formTitle(german, draft.templateId), tickedProofs: draft.tickedProofs ?? [] };
    return makePapers(printJob(german, { ...application, ...details }, blanks.ready), printWords, onProgress);
  });

  if (!blanks.isLoaded) return null;
  if (making.result)
    return <PapersPreview papers={application.papers} result={making.result} onBack={making.discard} />;

  const isBusy = making.done !== undefined || blanks.progress !== undefined;
  const make = (
    <Button look="primary" disabled={isBusy} onClick={making.start}>
      {t('handInScreen.make')}
    </Button>
  );
  const state = (making.done !== undefined || making.hasFailed) && <MakingState {...making} />;
  return (
    <SubPage title={t('handInScreen.title')} parent={paths.summary(draft.id)} actions={make} alarm={state}>
      <HandInGuide draft={draft} application={application} blanks={blanks} />
    </SubPage>
  );
}

function WithApplication({ draft, interview }: OpenedDraft) {
  const application = useApplication(interview);
  return application && <HandIn draft={draft} application={application} />;
}

export function HandInPage() {
  return <OpenDraft savedOnly>{(opened) => <WithApplication {...opened} />}</OpenDraft>;
}
