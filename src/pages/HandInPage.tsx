import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { HandInGuide } from '../components/handIn/HandInGuide';
import { PapersPreview, type Made } from '../components/handIn/PapersPreview';
import { useApplication, type Application } from '../components/handIn/useApplication';
import { useBlanks } from '../components/handIn/useBlanks';
import { useMaking } from '../components/handIn/useMaking';
import { MakingState } from '../components/handIn/Working';
import { paths } from '../components/navigation';
import { SubPage } from '../components/shell/SubPage';
import { useWording } from '../components/state/useWording';
import type { FormDraft } from '../interfaces/draft';
import type { Output } from '../interfaces/printing';
import { printWords } from '../storage/printWords';
import { Button } from '../ui/Button';
import { printJob } from '../utils/papers/printJob';

function HandIn({ draft, application }: { draft: FormDraft; application: Application }) {
  const { t } = useWording();
  const blanks = useBlanks(application, draft.id);
  const making = useMaking(async ({ makeFiles }, watch, output: Output): Promise<Made> => {
    const job = printJob(application, printWords, { blanks: blanks.ready, tickedProofs: draft.tickedProofs });
    const { files, notes } = await makeFiles(job, printWords, output, watch);
    const [shown] = files.length === 1 ? files : (await makeFiles(job, printWords, 'papers', watch)).files;
    if (!shown) throw new Error('No file was made.');
    return { output, files, shown, notes };
  });

  if (!blanks.isLoaded) return null;
  if (making.result) {
    const { papers } = application;
    return (
      <PapersPreview
        papers={papers}
        blanks={blanks}
        made={making.result}
        onChoose={making.start}
        onBack={making.discard}
      />
    );
  }

  const isBusy = making.done !== undefined || blanks.progress !== undefined;
  const make = (
    <Button look="primary" disabled={isBusy} onClick={() => making.start('forPrinting')}>
      {t('handInScreen.make')}
    </Button>
  );
  const state = (making.done !== undefined || making.hasFailed) && (
    <MakingState {...making} onCancel={making.discard} />
  );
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
