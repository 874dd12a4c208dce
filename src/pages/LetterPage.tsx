import { useMemo } from 'react';
import { ShortLetterSteps } from '../components/handIn/ShortLetterSteps';
import { paths, useNavigation, useRouteParam } from '../components/navigation';
import { UnsavedInterview } from '../components/question/UnsavedInterview';
import { MissingPage } from '../components/shell/MissingPage';
import { catalogEntry, useTemplate } from '../components/state/useTemplate';
import { useGerman, usePacks, useWording } from '../components/state/useWording';
import type { Interview } from '../interfaces/interview';
import type { FormTemplate } from '../interfaces/template';
import { offices, printWords } from '../storage/printWords';
import { deliveryOf } from '../utils/handIn/delivery';
import { shortLetter } from '../utils/papers/letterhead';

interface AnsweredProps {
  interview: Interview;
  form: FormTemplate;
  onBack: () => void;
  onClose: () => void;
}

function Answered({ interview, form, ...ways }: AnsweredProps) {
  const isWorded = usePacks('handIn');
  const german = useGerman(interview.template.library);
  const contents = useMemo(() => {
    const delivery = deliveryOf(interview, offices, form.handIn);
    if (!german || !delivery) return undefined;
    // An online form takes the whole application, not a letter.
    const routes = delivery.routes.filter(({ carries }) => carries !== 'answers');
    const letter = shortLetter(printWords, form.id);
    return { interview, german, delivery: { ...delivery, routes }, letter, papers: [], proofs: [] };
  }, [interview, german, form]);
  return isWorded && contents && <ShortLetterSteps formId={form.id} contents={contents} {...ways} />;
}

function Questions({ letterId, form }: { letterId: string; form: FormTemplate }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const template = useTemplate(letterId);
  const close = () => navigation.back(paths.form(form.id));
  return (
    template && (
      <UnsavedInterview template={template} title={t('letter.title')} onExit={close}>
        {(interview, back) => <Answered {...{ interview, form }} onBack={back} onClose={close} />}
      </UnsavedInterview>
    )
  );
}

function LetterOfForm({ formId }: { formId: string }) {
  const form = useTemplate(formId);
  if (!form) return null;
  return form.informalLetter ? <Questions letterId={form.informalLetter} form={form} /> : <MissingPage />;
}

export function LetterPage() {
  const formId = useRouteParam('templateId');
  return catalogEntry(formId) ? <LetterOfForm formId={formId} /> : <MissingPage reason="form" />;
}
