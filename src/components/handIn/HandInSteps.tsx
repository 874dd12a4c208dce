import { useMemo, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { offices } from '../../storage/printWords';
import { laterDelivery, lastDayOf } from '../../utils/handIn/delivery';
import { alternatives, owedAfter, promisedIn } from '../../utils/handIn/departures';
import { chosenRoute, saySame } from '../../utils/handIn/packages';
import type { Contents, Drawings } from '../../utils/papers/printJob';
import { NewerAnswers } from '../household/NewerAnswers';
import { paths, useNavigation } from '../navigation';
import { proofFiles } from '../proofs/proofFiles';
import { saved } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { CheckStep } from './CheckStep';
import { EarlierPackages } from './EarlierPackages';
import { HandInRecord, OfficeHasEarlierAnswers } from './HandInRecord';
import { NoteHandedIn } from './NoteHandedIn';
import { ProofsStep } from './ProofsStep';
import { SendStep } from './SendStep';
import { SignStep } from './SignStep';
import type { HandInFlow, StepName } from './StepPage';
import type { Application } from './useApplication';
import { useBlanks } from './useBlanks';
import { useHandIn } from './useHandIn';
import { useParcel } from './useParcel';
import { useRecording } from './useRecording';
import { BlankProgress } from './Working';

function stepsOf({ proofs }: Contents, isLater: boolean): StepName[] {
  if (isLater) return ['proofs', 'send'];
  return proofs.length > 0 ? ['check', 'proofs', 'sign', 'send'] : ['check', 'sign', 'send'];
}

interface Props {
  draft: FormDraft;
  application: Application;
  answersStamp: string;
}

/** Its `key` has to be the stamp, so that a changed answer drops the drawings: they live here and nowhere else. */
export function HandInSteps({ draft, application, answersStamp }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const { interview, delivery } = application;
  const blanks = useBlanks(application, draft.id);
  const { shelf, address, place, routeId, goTo, pickRoute } = useHandIn(draft, delivery.office, answersStamp);
  const isLater = place?.isLater ?? false;

  const owedKeys = JSON.stringify(draft.sendings?.at(-1)?.owed ?? []);
  const later = useMemo(() => {
    const proofs = application.proofs.filter(({ key }) => (JSON.parse(owedKeys) as string[]).includes(key));
    return {
      ...application,
      papers: [],
      proofs,
      followsOn: draft.handedInOn,
      delivery: laterDelivery(application.delivery, offices),
    };
  }, [application, owedKeys, draft.handedInOn]);
  const contents = isLater ? later : application;

  // A signature holds for the pages that were seen, so other blanks need a new one.
  const [signed, setSigned] = useState<{ drawings: Drawings; blanks: unknown }>();
  const ticks = JSON.stringify(draft.tickedProofs ?? []);
  const parcel = useParcel(
    contents,
    {
      blanks: blanks.ready,
      tickedProofs: useMemo(() => JSON.parse(ticks) as string[], [ticks]),
      officeAddress: address.lines,
      signatures: signed?.blanks === blanks.ready ? signed.drawings : undefined,
    },
    () => proofFiles(draft.householdId, contents.proofs),
  );

  const [isNotingEarlier, setNotingEarlier] = useState(false);
  const recording = useRecording(shelf, {
    isLater,
    owed: (went, route) => owedAfter(went, route, promisedIn(went.isLater ? later : application), draft.tickedProofs),
    onNoted() {
      setNotingEarlier(false);
      setSigned(undefined);
      goTo(undefined);
    },
  });
  if (!blanks.isLoaded && blanks.progress) {
    return (
      <SubPage title={t('blanks.title')} lead={draft.title} parent={paths.summary(draft.id)}>
        <BlankProgress {...blanks.progress} />
      </SubPage>
    );
  }
  if (!blanks.isLoaded || !recording.departures) return null;

  // Packages that left before an answer changed are asked about in the order in which they left.
  const oldest = recording.departures.filter((one) => one.answersStamp !== answersStamp).at(-1);
  const earlier = oldest ? alternatives(recording.departures, oldest) : [];
  if (oldest && isNotingEarlier) {
    const { routes } = (oldest.isLater ? later : application).delivery;
    return (
      <NoteHandedIn
        {...{ recording, routes }}
        departures={earlier}
        route={chosenRoute(routes, routeId)}
        onRoute={pickRoute}
        onBack={() => setNotingEarlier(false)}
      >
        {!oldest.isLater && !saySame(oldest.answersStamp, answersStamp) && <OfficeHasEarlierAnswers />}
      </NoteHandedIn>
    );
  }
  const earlierPackages = (
    <EarlierPackages
      title={t('record.earlierTitle')}
      recording={recording}
      departures={earlier}
      onNote={() => setNotingEarlier(true)}
    >
      <p>{t('record.earlierText')}</p>
    </EarlierPackages>
  );

  const hasRecord = Boolean(draft.sendings?.length);
  if (hasRecord && !place) {
    return (
      <HandInRecord
        {...{ draft, shelf }}
        owed={later.proofs}
        onSendOwed={() => goTo({ step: 'proofs', isLater: true })}
        onAgain={() => goTo({ step: 'check' })}
      >
        {earlierPackages}
      </HandInRecord>
    );
  }

  const toRecord = hasRecord ? () => goTo(undefined) : undefined;
  const flow: HandInFlow = {
    steps: stepsOf(contents, isLater),
    current: place?.step ?? 'check',
    lead: draft.title,
    go: (step) => goTo({ step, isLater }),
    onBack: toRecord,
    parent: paths.summary(draft.id),
    onClose: toRecord ?? navigation.home,
  };
  const lastDay = draft.handedInOn
    ? undefined
    : (draft.dueOn ?? lastDayOf(delivery, interview, today, application.announcedOn));

  function sign(drawings: Drawings): void {
    setSigned({ drawings, blanks: blanks.ready });
    void saved(shelf.discardUnshared());
  }

  switch (flow.current) {
    case 'check':
      return (
        <CheckStep {...{ flow, application, blanks, lastDay }} draft={draft}>
          {oldest && earlierPackages}
        </CheckStep>
      );
    case 'proofs':
      return <ProofsStep {...{ flow, draft }} proofs={contents.proofs} mayFollow={contents.papers.length > 0} />;
    case 'sign':
      return <SignStep {...{ flow, parcel }} onDrawings={sign} />;
    case 'send': {
      const route = chosenRoute(contents.delivery.routes, routeId);
      const notice = <NewerAnswers draftId={draft.id} interview={interview} />;
      return <SendStep {...{ notice, flow, parcel, route, address, lastDay, recording }} onRoute={pickRoute} />;
    }
  }
}
