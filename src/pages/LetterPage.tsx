import { useEffect, useEffectEvent } from 'react';
import { PdfPreview } from '../components/handIn/PdfPreview';
import { useMaking } from '../components/handIn/useMaking';
import { MakingState } from '../components/handIn/Working';
import { MissingPage } from '../components/shell/MissingPage';
import { paths, useNavigation, useRouteParam } from '../components/navigation';
import { UnsavedInterview } from '../components/question/UnsavedInterview';
import { SubPage } from '../components/shell/SubPage';
import { catalogEntry, useTemplate } from '../components/state/useTemplate';
import { useGerman, usePacks, useWording } from '../components/state/useWording';
import type { Interview } from '../interfaces/interview';
import { deliveryOf } from '../utils/handIn/delivery';
import { printJob } from '../utils/papers/printJob';
import { offices, printWords } from '../storage/printWords';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { shortLetter, type Answers } from '../utils/papers/letterhead';

function Letter({ answers, formId, onBack }: { answers: Answers; formId: string; onBack: () => void }) {
  const { t } = useWording();
  const form = useTemplate(formId);
  const making = useMaking(async ({ makeFiles }) => {
    const delivery = deliveryOf(answers.interview, offices, form?.handIn);
    if (!delivery) throw new Error('No office');
    const job = printJob(
      { ...answers, delivery, papers: [], proofs: [], letter: shortLetter(printWords, formId) },
      printWords,
      {},
    );
    return (await makeFiles(job, printWords, 'papers')).files[0];
  });
  const start = useEffectEvent(making.start);
  useEffect(() => start(), []);

  if (!making.result) {
    const retry = making.hasFailed && (
      <Button look="primary" onClick={() => making.start()}>
        {t('common.retry')}
      </Button>
    );
    return (
      <SubPage title={t('letter.title')} onBack={onBack} actions={retry}>
        <MakingState {...making} />
      </SubPage>
    );
  }
  const file = making.result;
  return (
    <PdfPreview title={t('letter.title')} shown={file} files={[file]} onBack={onBack}>
      <Notice tone="warning" title={t('handInScreen.nothingSent')}>
        {t('letter.next')}
      </Notice>
    </PdfPreview>
  );
}

function Answered({ interview, formId, onBack }: { interview: Interview; formId: string; onBack: () => void }) {
  const isWorded = usePacks('handIn');
  const german = useGerman(interview.template.library);
  return isWorded && german && <Letter answers={{ interview, german }} formId={formId} onBack={onBack} />;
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
        {(interview, back) => <Answered interview={interview} formId={formId} onBack={back} />}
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
