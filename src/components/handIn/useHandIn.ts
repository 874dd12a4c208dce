import { useEffect, useMemo, useState } from 'react';
import type { Office } from '../../interfaces/delivery';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { packageShelf } from '../../storage/packageShelf';
import { addressOf } from '../../utils/handIn/delivery';
import { saved } from '../shell/dialogs';
import type { Addressing } from './OfficeAddress';
import type { StepName } from './StepPage';

export interface Place {
  step: StepName;
  /** Only proofs are sent, after the application. */
  isLater?: boolean;
}

/**
 * Where the user stands, on which route and with which address. Each is held here as well as in the draft, so that a
 * full storage never stops an application from going out.
 */
export function useHandIn(draft: FormDraft, office: Office, answersStamp: string) {
  const { id, householdId, handInStep } = draft;
  const shelf = useMemo(
    () => packageShelf(userData, { id, householdId }, answersStamp),
    [id, householdId, answersStamp],
  );
  const [place, setPlace] = useState<Place | undefined>(
    handInStep?.answersStamp === answersStamp ? handInStep : undefined,
  );
  const [routeId, setRouteId] = useState(draft.handInRoute);
  const [lines, setLines] = useState(() =>
    addressOf(
      office,
      userData.state.getState().drafts.filter((one) => one.householdId === householdId),
    ),
  );
  const remember = (patch: Partial<FormDraft>) => void userData.updateDraft(id, patch).catch(() => undefined);

  // What cannot be removed now is never used, and goes on the next visit.
  useEffect(() => void shelf.discardOutdated().catch(() => undefined), [shelf]);

  const address: Addressing = {
    lines,
    save(typed) {
      setLines(typed.length > 0 ? typed : office.address);
      const officeAddress = { officeId: office.id, lines: typed, notedAt: new Date().toISOString() };
      void saved(userData.updateDraft(id, { officeAddress }));
    },
  };
  return {
    shelf,
    address,
    place,
    routeId,
    goTo: (next: Place | undefined) => {
      setPlace(next);
      remember({ handInStep: next && { ...next, answersStamp } });
    },
    pickRoute: (handInRoute: string) => {
      setRouteId(handInRoute);
      remember({ handInRoute });
    },
  };
}
