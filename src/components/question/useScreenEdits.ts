import { useMemo, useState } from 'react';
import type { Waiver } from '../../interfaces/draft';
import type { Step } from '../../interfaces/interview';
import { editOf, withEdit, withEdits, type Edits } from '../../utils/form/edits';
import { storedSameFor, type SameFor } from '../../utils/form/sameFor';
import { keyOf } from '../../utils/form/scope';
import { editsOfTicks, onArrival, withCopies, withDoubtedApart, type Visit } from '../../utils/form/screenEdits';
import type { Ticks } from '../../utils/form/ticks';
import { useWording } from '../state/useWording';

/** There is no `draftId` where nothing is stored. */
export type Shown = Pick<Visit, 'template' | 'answers' | 'position' | 'today'> & { draftId?: string };

interface State {
  key: string;
  /** The screen as it was on arrival. Saving in the background does not change it. */
  arrival: Visit;
  edits: Edits;
  sameFor: SameFor;
  showErrors: boolean;
}

function arriveAt(visit: Visit, restored: Edits = new Map()): State {
  const shown = onArrival(visit, restored);
  const { screen, edits } = shown;
  const sameFor = screen ? withDoubtedApart(shown, storedSameFor(screen)) : { differing: [] };
  return { key: keyOf(visit.position), arrival: visit, edits, sameFor, showErrors: restored.size > 0 };
}

/** Holds what is typed on the current screen, and shows the interview as it would be with that saved. */
export function useScreenEdits({ template, answers, position, today, draftId = '' }: Shown, restored?: Edits) {
  const { language } = useWording();
  const { questionId, entryId } = position;
  const visit = useMemo(
    (): Visit => ({ template, answers, position: { questionId, entryId }, draftId, today, language }),
    [template, answers, questionId, entryId, draftId, today, language],
  );
  const [kept, setState] = useState(() => arriveAt(visit, restored));
  const state = kept.key === keyOf(position) ? kept : arriveAt(visit, restored);
  if (state !== kept) setState(state);
  const preview = useMemo(() => withCopies(visit, state.edits, state.sameFor), [visit, state.edits, state.sameFor]);

  // A result that arrives after the screen has changed belongs to nobody.
  const change = (part: (now: State) => Partial<State>) =>
    setState((now) => (now.key === state.key ? { ...now, ...part(now) } : now));

  return {
    ...state,
    visit,
    preview,
    edit: (step: Step, text: string, waiver?: Waiver) =>
      change(({ edits }) => ({ edits: withEdit(edits, step, editOf(step, text, waiver, today, language)) })),
    setTicks: (ticks: Ticks) => change(({ edits }) => ({ edits: withEdits(edits, ...editsOfTicks(visit, ticks)) })),
    setSameFor: (sameFor: SameFor) => change(() => ({ sameFor })),
    revealErrors: () => change(() => ({ showErrors: true })),
  };
}
