import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Change, Waiver } from '../../interfaces/draft';
import type { AnswerIndex, Position, Step } from '../../interfaces/interview';
import type { FormTemplate } from '../../interfaces/template';
import { acceptShown, changesOf, editOf, withEdit, withoutBlankEntries, type Edits } from '../../utils/form/edits';
import { screenIndexOf } from '../../utils/form/navigation';
import { keyOf } from '../../utils/form/scope';
import { selectChanged, selectInterview } from '../../utils/form/selectors';
import { today } from '../../utils/text/format';
import { useWording } from '../state/useWording';

export interface Shown {
  template: FormTemplate;
  answers: AnswerIndex;
  /** Must be the first question of a visible screen. */
  position: Position;
  /** Absent where nothing is stored. */
  draftId?: string;
}

const NO_EDITS: Edits = new Map();
const LOOK_AHEAD_AFTER_MS = 100;

/** Holds what is typed on the current screen, and shows the interview as it would be with that saved. */
export function useScreenEdits({ template, answers, position, draftId = '' }: Shown, restored: Edits = NO_EDITS) {
  const { language } = useWording();
  const key = keyOf(position);
  const [state, setState] = useState({ key, edits: restored, showErrors: restored.size > 0 });
  if (state.key !== key) setState({ key, edits: restored, showErrors: restored.size > 0 });
  const edits = state.key === key ? state.edits : restored;

  const preview = useCallback(
    (some: Edits) =>
      selectInterview(template, selectChanged(template, answers, changesOf(some.values()), draftId), today()),
    [template, answers, draftId],
  );
  const interview = useMemo(() => preview(edits), [preview, edits]);
  const screen = interview.screens[screenIndexOf(interview, position)];

  const edit = (step: Step, text: string, waiver?: Waiver) => {
    const next = editOf(step, text, waiver, interview.today, language);
    // A result that arrives after the screen has changed belongs to nobody.
    setState((now) => (now.key === key ? { ...now, edits: withEdit(now.edits, step, next) } : now));
  };

  /** What to save. Next also `accepts` what the screen showed unchanged. */
  function changes(accepts: boolean): Change[] {
    if (!screen) return [];
    const settled = withoutBlankEntries(screen, edits, answers);
    if (!accepts) return changesOf(settled.values());
    const after = screen.steps.some((step) => step.entries) ? preview(settled) : interview;
    const shown = after.screens[screenIndexOf(after, position)] ?? screen;
    return changesOf(acceptShown(shown, settled, after.today, language).values());
  }

  // Next on an untouched screen stores its defaults. What follows from them is worked out while it is being read.
  const lookAhead = useEffectEvent(() => {
    if (edits.size === 0) selectInterview(template, selectChanged(template, answers, changes(true), draftId), today());
  });
  useEffect(() => {
    const timer = setTimeout(() => lookAhead(), LOOK_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [key]);

  const revealErrors = () => setState((now) => ({ ...now, showErrors: true }));
  return { interview, screen, edits, edit, changes, showErrors: state.showErrors, revealErrors };
}
