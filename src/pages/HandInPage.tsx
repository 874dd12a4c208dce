import { useMemo } from 'react';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { HandInSteps } from '../components/handIn/HandInSteps';
import { useApplication } from '../components/handIn/useApplication';
import { paths } from '../components/navigation';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import { MissingAnswers } from '../components/summary/Problems';
import type { Delivery } from '../interfaces/delivery';
import { offices } from '../storage/printWords';
import { selectMissing } from '../utils/form/selectors';
import { deliveryOf } from '../utils/handIn/delivery';
import { answersStamp } from '../utils/handIn/packages';

function ToOffice({ draft, answers, interview, delivery }: OpenedDraft & { delivery: Delivery }) {
  const application = useApplication(draft, interview, delivery);
  // A birthday can open questions while no answer changes. Then the steps begin again, where these are named.
  const open = selectMissing(interview).length;
  const stamp = useMemo(() => answersStamp(answers) + (open > 0 ? `-${open}` : ''), [answers, open]);
  return application && <HandInSteps key={stamp} answersStamp={stamp} draft={draft} application={application} />;
}

function HandIn(opened: OpenedDraft) {
  const { t } = useWording();
  const { draft, interview } = opened;
  const delivery = useMemo(() => deliveryOf(interview, offices), [interview]);
  if (!usePacks('handIn')) return null;
  if (delivery) return <ToOffice {...opened} delivery={delivery} />;
  return (
    <SubPage title={t('handInScreen.title')} lead={draft.title} parent={paths.summary(draft.id)}>
      <MissingAnswers draftId={draft.id} interview={interview} />
    </SubPage>
  );
}

export function HandInPage() {
  return <OpenDraft savedOnly>{(opened) => <HandIn {...opened} />}</OpenDraft>;
}
