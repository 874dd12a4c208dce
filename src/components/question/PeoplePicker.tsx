import { useId, type ReactNode } from 'react';
import type { Scope } from '../../interfaces/interview';
import { Option } from '../../ui/Option';
import { shortName } from '../../utils/text/names';
import { useWording } from '../state/useWording';
import { MustSee } from './MustSee';

interface Props {
  label: ReactNode;
  people: Scope[];
  isPicked: (person: Scope) => boolean;
  onPick: (person: Scope, isOn: boolean) => void;
  /** Next answers for those who are left unticked. */
  mustSee: boolean;
}

export function PeoplePicker({ label, people, isPicked, onPick, mustSee }: Props) {
  const { t } = useWording();
  const labelId = useId();
  return (
    <div className="chips unfolded" role="group" aria-labelledby={labelId}>
      <strong id={labelId}>{label}</strong>
      {people.map((person) => (
        <MustSee key={person.entryId} must={mustSee} data-person={person.entryId}>
          <Option value={person.entryId} checked={isPicked(person)} onCheck={(isOn) => onPick(person, isOn)}>
            <bdi>{shortName(t, person)}</bdi>
          </Option>
        </MustSee>
      ))}
    </div>
  );
}
