import { useId } from 'react';
import { Option } from '../../ui/Option';
import { useWording } from '../state/useWording';
import { officeLabel } from './letterTitle';

interface Props {
  offered: readonly string[];
  ticked: readonly string[];
  /** The user has tried to go on without any. */
  isOwed: boolean;
  onTick: (ticked: string[]) => void;
}

const show = (element: HTMLElement | null) => element?.scrollIntoView({ block: 'center' });

export function OfficeTicks({ offered, ticked, isOwed, onTick }: Props) {
  const { t } = useWording();
  const id = useId();
  return (
    <section className="stack tight" role="group" aria-labelledby={id} data-offices="">
      <h2 id={id}>{t('replies.whichOffices')}</h2>
      {isOwed && (
        <p className="alarm" role="alert" ref={show}>
          {t('replies.pickOffice')}
        </p>
      )}
      {offered.map((office) => (
        <Option
          key={office}
          value={office}
          checked={ticked.includes(office)}
          onCheck={(checked) => onTick(offered.filter((one) => (one === office ? checked : ticked.includes(one))))}
        >
          {officeLabel(t, office)}
        </Option>
      ))}
    </section>
  );
}
