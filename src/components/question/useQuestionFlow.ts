import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Change } from '../../interfaces/draft';
import type { Interview, Move, Screen } from '../../interfaces/interview';
import { unsavedEdits } from '../../storage/appData';
import { onBackground } from '../../utils/device/lifecycle';
import { invalidSteps } from '../../utils/form/edits';
import { screenAfter, screenBefore, screenIndexOf } from '../../utils/form/navigation';
import { keyOf, positionOf } from '../../utils/form/scope';
import { confirm, saveFailure } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { showPreselectedBelow } from './preselectedBelow';
import { useScreenEdits, type Shown } from './useScreenEdits';

export type Route = (interview: Interview, index: number) => Screen | undefined;

export interface Flow extends Shown {
  /** Saves, and moves to the position that `move` picks. */
  save: (changes: Change[], move?: Move) => Promise<void>;
  forward?: Route;
  backward?: Route;
  /** There is no screen after this one. */
  onFinish: () => void;
  /** There is no screen before this one. */
  onBackOut: () => void;
}

const focusFirstError = () =>
  requestAnimationFrame(() => {
    const input = document.querySelector<HTMLElement>('[aria-invalid="true"]');
    input?.focus();
    input?.closest('.field')?.querySelector('[role="alert"]')?.scrollIntoView({ block: 'nearest' });
  });

/** Next, Back and leaving, each of which saves first and stays on the screen if that fails. */
export function useQuestionFlow(flow: Flow) {
  const { position, save, draftId, forward = screenAfter, backward = screenBefore } = flow;
  const { t } = useWording();
  const memoryKey = `${draftId ?? ''} ${keyOf(position)}`;
  const current = useScreenEdits(flow, unsavedEdits.get(memoryKey));
  const [failure, setFailure] = useState<string>();
  const state = useRef<'open' | 'busy' | 'left'>('open');
  const hasErrors = current.screen !== undefined && invalidSteps(current.screen, current.edits).length > 0;

  async function mayDropErrors(): Promise<boolean> {
    const text = { title: t('question.invalidTitle'), message: t('question.invalidText') };
    return confirm({ ...text, ok: t('question.discard'), cancel: t('question.fix') });
  }

  /** `onEnd` runs when the route leads nowhere; without a route it always does. */
  async function go(accepts: boolean, route: Route | undefined, onEnd: () => void): Promise<void> {
    if (state.current !== 'open') return;
    state.current = 'busy';
    let target: Screen | undefined;
    const move: Move = (interview) => {
      target = route?.(interview, screenIndexOf(interview, position));
      return target ? positionOf(target.steps[0]) : accepts ? undefined : position;
    };
    try {
      if (hasErrors) current.revealErrors();
      if (hasErrors && (accepts || !(await mayDropErrors()))) {
        focusFirstError();
        return;
      }
      if (accepts && showPreselectedBelow()) return;
      await save(current.changes(accepts), move);
      unsavedEdits.delete(memoryKey);
      setFailure(undefined);
      if (target) return;
      state.current = 'left';
      onEnd();
    } catch (error) {
      setFailure(saveFailure(error));
    } finally {
      if (state.current === 'busy') state.current = 'open';
    }
  }

  function saveInPlace(): void {
    if (current.edits.size === 0 || state.current !== 'open') return;
    const { edits } = current;
    if (draftId) unsavedEdits.set(memoryKey, edits);
    save(current.changes(false)).then(
      () => hasErrors || unsavedEdits.delete(memoryKey),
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
    ...current,
    failure,
    saveInPlace,
    next: () => void go(true, forward, flow.onFinish),
    back: () => void go(false, backward, flow.onBackOut),
    leave: (then: () => void) => void go(false, undefined, then),
  };
}
