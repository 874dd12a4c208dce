import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { Step } from '../../interfaces/interview';
import { Option } from '../../ui/Option';
import { isMissing } from '../../utils/form/progress';
import { keyOf, stepKey } from '../../utils/form/scope';
import { listedSteps, selectParts } from '../../utils/form/summary';
import { useRoutePosition } from '../navigation';
import { SummaryPart } from './SummaryPart';
import { doubtAbout, type SummaryView } from './SummaryRow';

/** Beyond this many answers the sections start folded. */
const MOST_ROWS_OPEN = 600;

/** The filter outlasts an edit, so that the open questions can be worked through one by one. */
const lastShown = { onlyToCheck: false };

export const SummaryList = memo(function SummaryList({ view }: { view: SummaryView }) {
  const { t } = view.wording;
  const list = useRef<HTMLDivElement>(null);
  const edited = useRoutePosition();
  const editedKey = edited && keyOf(edited);
  const [isFiltered, setIsFiltered] = useState(edited !== undefined && lastShown.onlyToCheck);

  const all = useMemo(() => {
    const needsLook = (step: Step) => isMissing(step) || doubtAbout(view, step) !== undefined;
    return selectParts(view.interview).map((part) => {
      const steps = listedSteps(part);
      return { part, steps, toCheck: steps.filter(needsLook) };
    });
  }, [view]);
  const toCheck = all.reduce((sum, one) => sum + one.toCheck.length, 0);
  const onlyToCheck = isFiltered && toCheck > 0;
  useEffect(() => void (lastShown.onlyToCheck = onlyToCheck), [onlyToCheck]);
  const shown = all
    .map((one) => (onlyToCheck ? { ...one, steps: one.toCheck } : one))
    .filter(({ steps }) => steps.length > 0);
  const allOpen = shown.reduce((sum, { steps }) => sum + steps.length, 0) <= MOST_ROWS_OPEN;

  // The first frame needs only the sections in view; the others follow without holding up a tap.
  const isWhole = useDeferredValue(true, false);
  const inView = Math.max(
    shown.findIndex(({ steps }) => steps.some((step) => stepKey(step) === editedKey)),
    0,
  );

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      const find = (answer: string) => list.current?.querySelector<HTMLElement>(`${answer} button`);
      const row = editedKey && (find(`[data-answer="${CSS.escape(editedKey)}"]`) ?? find('[data-answer]'));
      if (!row) return;
      row.focus({ preventScroll: true });
      row.scrollIntoView({ block: 'center' });
    });
    return () => cancelAnimationFrame(frame);
  }, [editedKey, isWhole]);

  return (
    <div ref={list} className="stack">
      {toCheck > 0 && (
        <Option checked={onlyToCheck} onCheck={setIsFiltered}>
          {t('summary.onlyToCheck', { number: toCheck })}
        </Option>
      )}
      {(isWhole ? shown : shown.slice(inView, inView + 2)).map(({ part, steps }) => (
        <SummaryPart
          key={part.key}
          view={view}
          part={part}
          steps={steps}
          openAtFirst={allOpen || steps.some((step) => stepKey(step) === editedKey)}
        />
      ))}
    </div>
  );
});
