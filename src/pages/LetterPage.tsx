import { useEffect, useEffectEvent } from 'react';
import { BoxNotes } from '../components/handIn/BoxNotes';
import { PdfPreview } from '../components/handIn/PdfPreview';
import { useApplication } from '../components/handIn/useApplication';
import { useMaking } from '../components/handIn/useMaking';
import { MakingState } from '../components/handIn/Working';
import { MissingPage } from '../components/shell/MissingPage';
import { paths, useNavigation, useRouteParam } from '../components/navigation';
import { UnsavedInterview } from '../components/question/UnsavedInterview';
import { SubPage } from '../components/shell/SubPage';
import { catalogEntry, useTemplate } from '../components/state/useTemplate';
import { useWording } from '../components/state/useWording';
import type { FilledPaper } from '../interfaces/filledPaper';
import type { Interview } from '../interfaces/interview';
import type { Translate } from '../interfaces/ports';
import printWords from '../storage/content/print.json';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { printPaper } from '../utils/papers/printJob';

function Letter({ paper, german, onBack }: { paper: FilledPaper; german: Translate; onBack: () => void }) {
  const { t } = useWording();
  const making = useMaking(({ makeLetter }) => makeLetter(printPaper(german, paper), printWords));
  const start = useEffectEvent(making.start);
  useEffect(() => start(), []);

  if (!making.result) {
    const retry = making.hasFailed && (
      <Button look="primary" onClick={making.start}>
        {t('common.retry')}
      </Button>
    );
    return (
      <SubPage title={t('letter.title')} onBack={onBack} actions={retry}>
        <MakingState {...making} />
      </SubPage>
    );
  }
  const { file, notes } = making.result;
  return (
    <PdfPreview title={t('letter.title')} shown={file} files={[file]} onBack={onBack}>
      <Notice tone="warning" title={t('handInScreen.nothingSent')}>
        {t('letter.next')}
      </Notice>
      <BoxNotes papers={[paper]} notes={notes} />
    </PdfPreview>
  );
}

function Answered({ interview, onBack }: { interview: Interview; onBack: () => void }) {
  const application = useApplication(interview);
  const paper = application?.papers[0];
  return paper && <Letter paper={paper} german={application.german.t} onBack={onBack} />;
}

function Questions({ letterId, formId }: { letterId: string; formId: string }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const template = useTemplate(letterId);
  return (
    template && (
      <UnsavedInterview
        template={template}
        title={t('letter.notKept')}
        onExit={() => navigation.back(paths.form(formId))}
      >
        {(interview, back) => <Answered interview={interview} onBack={back} />}
      </UnsavedInterview>
    )
  );
}

function LetterOfForm({ formId }: { formId: string }) {
  const form = useTemplate(formId);
  if (!form) return null;
  return form.informalLetter ? <Questions letterId={form.informalLetter} formId={formId} /> : <MissingPage />;
}

export function LetterPage() {
  const formId = useRouteParam('templateId');
  return catalogEntry(formId) ? <LetterOfForm formId={formId} /> : <MissingPage reason="form" />;
}
