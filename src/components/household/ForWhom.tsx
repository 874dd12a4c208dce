import { useId } from 'react';
import { Select } from '../../ui/Select';
import { useWording } from '../state/useWording';
import { householdName, useHouseholdInView, useHouseholds } from './useHouseholds';

interface Props {
  /** Empty for someone else, who begins a household of their own. */
  householdId: string;
  label?: string;
  onPick: (householdId: string) => void;
}

/** Whose application this will be. While one household is open, no other is named. */
export function ForWhom({ householdId, label, onPick }: Props) {
  const { t } = useWording();
  const id = useId();
  const all = useHouseholds();
  const inView = useHouseholdInView();
  if (all.length === 0) return null;
  const options = (inView ? [inView] : all).map((one) => ({
    value: one.id,
    label: all.length === 1 ? (one.applicantName ?? t('household.me')) : householdName(t, one),
  }));
  return (
    <div className="stack tight">
      <label htmlFor={id}>{label ?? t('household.forWhom')}</label>
      <Select
        id={id}
        value={householdId}
        options={[...options, { value: '', label: t('household.someoneElse') }]}
        onPick={onPick}
      />
    </div>
  );
}
