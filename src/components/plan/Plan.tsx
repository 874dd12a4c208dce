import { useEffect, useState } from 'react';
import type { Household } from '../../interfaces/household';
import type { PlanStep } from '../../interfaces/plan';
import { readPlan } from '../../storage/readPlan';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import '../../ui/plan.css';
import { useKept } from '../../ui/stack/pageContext';
import { shownAtFirst } from '../../utils/plan/plan';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { PlanRow } from './PlanRow';

export function Plan({ household }: { household: Household }) {
  const { t } = useWording();
  const today = useToday();
  // Kept, so that Home does not jump after Back.
  const [steps, setSteps] = useKept<PlanStep[]>(`plan ${household.id}`, []);
  const [showsAll, setShowsAll] = useState(false);
  useEffect(() => {
    let isLatest = true;
    readPlan(household.id, today).then(
      (read) => isLatest && setSteps(read),
      () => isLatest && setSteps([]),
    );
    return () => void (isLatest = false);
  }, [household, today, setSteps]);
  if (steps.length === 0) return null;

  const shown = showsAll ? steps : shownAtFirst(steps);
  const mayBeRefused =
    steps.some(({ instead, state }) => instead && state !== 'awarded') &&
    !steps.some(({ state, backdates }) => backdates ?? state === 'refused');
  return (
    <Block title={t('plan.title')}>
      <List>
        {shown.map((step, index) => (
          <PlanRow
            key={step.id + (step.backdates?.templateId ?? '')}
            step={step}
            number={index + 1}
            householdId={household.id}
          />
        ))}
      </List>
      {shown.length < steps.length && (
        <Button look="quiet" onClick={() => setShowsAll(true)}>
          {t('drafts.showAll', { number: steps.length })}
        </Button>
      )}
      {mayBeRefused && <p className="muted small">{t('plan.countsBack')}</p>}
    </Block>
  );
}
