import { useMemo, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { offices } from '../../storage/printWords';
import { laterDelivery, lastDayOf } from '../../utils/handIn/delivery';
import { chosenRoute, enclosedProofs } from '../../utils/handIn/packages';
import type { Contents, Drawings } from '../../utils/papers/printJob';
import { paths, useNavigation } from '../navigation';
import { proofFiles } from '../proofs/proofFiles';
import { saved } from '../shell/dialogs';
import { useToday } from '../state/useToday';
import { CheckStep } from './CheckStep';
import { HandInRecord } from './HandInRecord';
import type { Recording } from './NoteHandedIn';
import { ProofsStep } from './ProofsStep';
import { SendStep } from './SendStep';
import { SignStep } from './SignStep';
import type { HandInFlow, StepName } from './StepPage';
import type { Application } from './useApplication';
import { useBlanks } from './useBlanks';
import { useHandIn } from './useHandIn';
import type { Packed } from './usePackage';
import { useParcel } from './useParcel';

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

  if (!blanks.isLoaded) return null;
  const hasRecord = Boolean(draft.sendings?.length);
  if (hasRecord && !place) {
    return (
      <HandInRecord
        {...{ draft, shelf }}
        owed={later.proofs}
        onSendOwed={() => goTo({ step: 'proofs', isLater: true })}
        onAgain={() => goTo({ step: 'check' })}
      />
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
  const lastDay = draft.handedInOn ? undefined : (draft.dueOn ?? lastDayOf(delivery, interview, today));

  function sign(drawings: Drawings): void {
    setSigned({ drawings, blanks: blanks.ready });
    void saved(shelf.discardUnshared());
  }

  const keysWithPages = ({ job }: Packed) =>
    contents.proofs.filter((_, index) => job.proofs[index]?.files.length).map(({ key }) => key);

  const recording: Recording = {
    shelf,
    notedDay: hasRecord ? undefined : draft.handedInOn,
    leave(packed) {
      const marked = shelf.markLeft(packed.id, { proofKeys: keysWithPages(packed), isLater }).catch(() => undefined);
      return () => void marked.then((undo) => undo?.()).catch(() => undefined);
    },
    async note(packed, route, on, { withPackage }) {
      // What was added after sharing is not with the office.
      const left = await shelf.lastToLeave(packed.output, isLater);
      if (!left && withPackage) await shelf.keep(packed);
      const { id, proofKeys } = left ?? { id: packed.id, proofKeys: keysWithPages(packed) };
      const enclosed = enclosedProofs(packed.job, route, (index) =>
        proofKeys.includes(contents.proofs[index]?.key ?? ''),
      );
      // A letter's enclosures are the user's choice, so none is owed.
      const owed = contents.letter ? [] : contents.proofs.flatMap(({ key }, index) => (enclosed[index] ? [] : key));
      await shelf.note({ id, on, route: route.id, owed, isLater });
      setSigned(undefined);
      goTo(undefined);
      void saved(shelf.discardUnsent());
    },
  };

  switch (flow.current) {
    case 'check':
      return <CheckStep {...{ flow, application, blanks, lastDay }} draftId={draft.id} handedInOn={draft.handedInOn} />;
    case 'proofs':
      return <ProofsStep {...{ flow, draft }} proofs={contents.proofs} mayFollow={contents.papers.length > 0} />;
    case 'sign':
      return <SignStep {...{ flow, parcel }} onDrawings={sign} />;
    case 'send': {
      const route = chosenRoute(contents.delivery.routes, routeId);
      return <SendStep {...{ flow, parcel, route, address, lastDay, recording }} onRoute={pickRoute} />;
    }
  }
}
