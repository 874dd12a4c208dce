import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { HandInSteps } from '../components/handIn/HandInSteps';
import { ShortLetterRecord } from '../components/handIn/ShortLetterRecord';
import { useApplication } from '../components/handIn/useApplication';
import { paths, useNavigation, useRouteParam } from '../components/navigation';
import { SubPage } from '../components/shell/SubPage';
import { useUserState } from '../components/state/useUserState';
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
  const draftId = useRouteParam('draftId');
  const draft = useUserState(({ drafts }) => drafts.find(({ id }) => id === draftId));
  const [wasShortLetter] = useState(Boolean(draft?.shortLetter));
  const { home } = useNavigation();
  // A short letter goes with its last note, and leaves nothing to show.
  const isGone = wasShortLetter && !draft;
  const leave = useEffectEvent(home);
  useEffect(() => {
    if (isGone) leave();
  }, [isGone]);
  if (isGone) return null;
  if (draft?.shortLetter) return <ShortLetterRecord draft={draft} letter={draft.shortLetter} />;
  return <OpenDraft savedOnly>{(opened) => <HandIn {...opened} />}</OpenDraft>;
}
