import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { userData } from '../../storage/appData';
import { startDraft } from '../../storage/draftActions';
import { shortLetterShelf } from '../../storage/shortLetterShelf';
import { addressOf, lastDayOf } from '../../utils/handIn/delivery';
import { chosenRoute } from '../../utils/handIn/packages';
import { senderAnswers } from '../../utils/letters/startingAnswers';
import type { Contents, Drawings } from '../../utils/papers/printJob';
import { uniqueTitle } from '../../utils/text/draftTitle';
import { applicantName } from '../../utils/text/wording';
import { useHouseholdOf } from '../household/useHouseholdOf';
import { paths, useNavigation } from '../navigation';
import { AskForMoneyNow } from '../replies/AskForMoneyNow';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { AddressRow, EditAddress, type Addressing } from './OfficeAddress';
import { SendStep } from './SendStep';
import { SignStep } from './SignStep';
import type { HandInFlow, StepName } from './StepPage';
import { useParcel } from './useParcel';
import { useRecording } from './useRecording';

interface Props {
  formId: string;
  contents: Contents;
  onBack: () => void;
  onClose: () => void;
}

/** Sign and Send for the letter that secures the month. It is stored once it leaves the app or is noted. */
export function ShortLetterSteps({ formId, contents, onBack, onClose }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { delivery, interview } = contents;
  const known = useHouseholdOf(applicantName(interview));
  const [{ id, householdId }] = useState(() => ({ id: uuid(), householdId: known?.id ?? uuid() }));
  const [current, go] = useState<StepName>('sign');
  const [signatures, setSignatures] = useState<Drawings>();
  const [routeId, setRouteId] = useState<string>();
  const [typed, setTyped] = useState<string[]>();
  const [isAddressing, setAddressing] = useState(false);
  const [usual] = useState(() => addressOf(delivery.office, known?.drafts ?? []));
  const lines = typed?.length === 0 ? delivery.office.address : (typed ?? usual);
  const parcel = useParcel(contents, { officeAddress: lines, signatures });
  const address: Addressing = { lines, save: setTyped };
  const route = chosenRoute(delivery.routes, routeId);
  const flow: HandInFlow = { steps: ['sign', 'send'], current, lead: t('letter.title'), go, onBack, onClose };

  function store() {
    const { template } = interview;
    const titles = userData.state.getState().drafts.map(({ title }) => title);
    const title = uniqueTitle(`${t('letter.title')} · ${formTitle(t, formId)}`, titles);
    return startDraft(userData, template, title, senderAnswers(interview, template), {
      id,
      householdId,
      status: 'complete',
      currentQuestionId: null,
      shortLetter: { formId, routes: delivery.routes.map((one) => one.id) },
      handInRoute: route.id,
      officeAddress: typed && { officeId: delivery.office.id, lines: typed, notedAt: new Date().toISOString() },
    });
  }
  const recording = useRecording(shortLetterShelf(userData, { id, householdId }, store), {
    onNoted: () => navigation.replace(paths.handIn(id)),
  });

  if (isAddressing) return <EditAddress {...{ contents, address }} onBack={() => setAddressing(false)} />;
  if (current === 'sign') {
    return (
      <SignStep {...{ flow, parcel }} onDrawings={setSignatures}>
        <p className="muted small">{t('letter.says')}</p>
        <AddressRow office={delivery.office} lines={lines} onClick={() => setAddressing(true)} />
      </SignStep>
    );
  }
  return (
    <SendStep
      {...{ flow, parcel, address, route, recording }}
      onRoute={setRouteId}
      lastDay={lastDayOf(delivery, interview, interview.today)}
    >
      <p className="hint">{t('letter.next')}</p>
      <AskForMoneyNow {...{ formId, contents }} />
    </SendStep>
  );
}
