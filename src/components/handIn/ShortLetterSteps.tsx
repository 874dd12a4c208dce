import { useState } from 'react';
import { lastDayOf } from '../../utils/handIn/delivery';
import { chosenRoute } from '../../utils/handIn/packages';
import type { Contents, Drawings } from '../../utils/papers/printJob';
import { AskForMoneyNow } from '../replies/AskForMoneyNow';
import { useWording } from '../state/useWording';
import { AddressRow, EditAddress, type Addressing } from './OfficeAddress';
import { SendStep } from './SendStep';
import { SignStep } from './SignStep';
import type { HandInFlow, StepName } from './StepPage';
import { useParcel } from './useParcel';

interface Props {
  formId: string;
  contents: Contents;
  onBack: () => void;
  onClose: () => void;
}

/** Sign and Send for the letter that secures the month. Nothing of it is stored. */
export function ShortLetterSteps({ formId, contents, onBack, onClose }: Props) {
  const { t } = useWording();
  const { delivery, interview } = contents;
  const [current, go] = useState<StepName>('sign');
  const [signatures, setSignatures] = useState<Drawings>();
  const [routeId, setRouteId] = useState<string>();
  const [lines, setLines] = useState(delivery.office.address);
  const [isAddressing, setAddressing] = useState(false);
  const parcel = useParcel(contents, { officeAddress: lines, signatures });
  const address: Addressing = { lines, save: (typed) => setLines(typed.length > 0 ? typed : delivery.office.address) };
  const flow: HandInFlow = { steps: ['sign', 'send'], current, lead: t('letter.title'), go, onBack, onClose };

  if (isAddressing) return <EditAddress {...{ contents, address }} onBack={() => setAddressing(false)} />;
  if (current === 'sign') {
    return (
      <SignStep {...{ flow, parcel }} onDrawings={setSignatures}>
        <AddressRow office={delivery.office} lines={lines} onClick={() => setAddressing(true)} />
      </SignStep>
    );
  }
  return (
    <SendStep
      {...{ flow, parcel, address }}
      route={chosenRoute(delivery.routes, routeId)}
      onRoute={setRouteId}
      lastDay={lastDayOf(delivery, interview, interview.today)}
    >
      <p className="hint">{t('letter.next')}</p>
      <AskForMoneyNow {...{ formId, contents }} />
    </SendStep>
  );
}
