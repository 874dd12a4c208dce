import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Change } from '../../interfaces/draft';
import type { Interview, Move, Position, Screen, Step } from '../../interfaces/interview';
import { unsavedEdits } from '../../storage/appData';
import { useSteady } from '../../ui/useSteady';
import { onBackground } from '../../utils/device/lifecycle';
import { changesOf, isUnfinished, type Edits } from '../../utils/form/edits';
import { screenAfter, screenBefore, screenIndexOf } from '../../utils/form/navigation';
import { displayedSteps } from '../../utils/form/sameFor';
import { keyOf, positionOf, stepKey } from '../../utils/form/scope';
import { onLeaving, onNext, withDoubtedApart } from '../../utils/form/screenEdits';
import { saveFailure } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { askToDiscard, askToKeep, newDoubts } from './fixOrKeep';
import { focusField } from './focus';
import { showUnseen } from './sight';
import { useScreenEdits, type Shown } from './useScreenEdits';

export type ScreenFinder = (interview: Interview, index: number) => Screen | undefined;

/** Saves, and then leaves the questions. */
export type Leave = (then: () => void) => void;

export interface QuestionFlow extends Shown {
  /** Saves, and moves to the position that `move` picks. */
  save: (changes: Change[], move?: Move) => Promise<void>;
  forward?: ScreenFinder;
  backward?: ScreenFinder;
  /** There is no screen after this one. */
  onFinish: () => void;
  /** There is no screen before this one. */
  onBackOut: () => void;
}

const nowhere: ScreenFinder = () => undefined;

/** Next, Back and leaving, each of which saves first and stays on the screen if that fails. */
export function useQuestionFlow(flow: QuestionFlow) {
  const { position, save, draftId, forward = screenAfter, backward = screenBefore } = flow;
  const { t } = useWording();
  const memoryKey = `${draftId ?? ''} ${keyOf(position)}`;
  const current = useScreenEdits(flow, unsavedEdits.get(memoryKey));
  const { visit, preview, sameFor } = current;
  const [failure, setFailure] = useState<string>();
  const element = useRef<HTMLDivElement>(null);
  const phase = useRef<'open' | 'busy' | 'left'>('open');
  const steps = preview.screen ? displayedSteps(preview.screen, sameFor) : [];
  const unfinished = steps.find((step) => isUnfinished(current.edits.get(stepKey(step))));

  function stayAt(step: Step): void {
    current.revealErrors();
    if (element.current) focusField(element.current, positionOf(step));
  }

  /** Where the route leads nowhere, the draft keeps `endPosition` and `onEnd` leaves the questions. */
  async function saveAndFollow(
    edits: Edits,
    route: ScreenFinder,
    endPosition: Position | undefined,
    onEnd: () => void,
  ) {
    let target: Screen | undefined;
    await save(changesOf(edits.values()), (interview) => {
      target = route(interview, screenIndexOf(interview, position));
      return target ? positionOf(target.steps[0]) : endPosition;
    });
    unsavedEdits.delete(memoryKey);
    setFailure(undefined);
    if (target) return;
    phase.current = 'left';
    onEnd();
  }

  async function goOn(): Promise<void> {
    if (unfinished) {
      stayAt(unfinished);
      return;
    }
    if (element.current && showUnseen(element.current)) return;
    const accepted = onNext(visit, preview, sameFor);
    const doubts = newDoubts(current.arrival, accepted);
    if (doubts[0] && !(await askToKeep(t, doubts))) {
      current.setSameFor(withDoubtedApart(accepted, sameFor));
      stayAt(doubts[0].step);
      return;
    }
    await saveAndFollow(accepted.edits, forward, undefined, flow.onFinish);
  }

  async function turnAway(route: ScreenFinder, onEnd: () => void): Promise<void> {
    if (unfinished && !(await askToDiscard(t))) {
      stayAt(unfinished);
      return;
    }
    await saveAndFollow(onLeaving(visit, preview), route, position, onEnd);
  }

  function oneAtATime(action: () => Promise<void>): void {
    if (phase.current !== 'open') return;
    phase.current = 'busy';
    void action()
      .catch((error: unknown) => setFailure(saveFailure(error)))
      .finally(() => phase.current === 'busy' && (phase.current = 'open'));
  }

  function saveInPlace(): void {
    if (preview.edits.size === 0 || phase.current !== 'open') return;
    if (draftId) unsavedEdits.set(memoryKey, preview.edits);
    save(changesOf(onLeaving(visit, preview).values())).then(
      () => unfinished ?? unsavedEdits.delete(memoryKey),
      (error: unknown) => setFailure(saveFailure(error)),
    );
  }

  // The browser's own Back and a closed tab give no chance to ask, so whatever is valid is saved.
  const saveLatest = useEffectEvent(saveInPlace);
  useEffect(() => {
    const stop = onBackground(() => saveLatest());
    return () => {
      stop();
      saveLatest();
    };
  }, []);

  return {
    current,
    steps,
    element,
    failure,
    saveInPlace,
    next: useSteady(() => oneAtATime(goOn)),
    back: useSteady(() => oneAtATime(() => turnAway(backward, flow.onBackOut))),
    leave: useSteady((then: () => void) => oneAtATime(() => turnAway(nowhere, then))),
  };
}
