import dayjs from 'dayjs';
import type { Departure } from '../../interfaces/package';
import { Option } from '../../ui/Option';
import { useWording } from '../state/useWording';

export function LeftAt({ departure: { leftAt } }: { departure: Departure }) {
  const { t } = useWording();
  return (
    leftAt && (
      <span className="muted small">
        {t('record.leftAt')} <bdi dir="ltr">{dayjs(leftAt).format('DD.MM.YYYY,\u00a0HH:mm')}</bdi>
      </span>
    )
  );
}

interface Props {
  choices: Departure[];
  chosen: Departure;
  onPick: (id: string) => void;
}

/** Only the user knows which of several packages went to the office. */
export function DepartureChoice({ choices, chosen, onPick }: Props) {
  const { t } = useWording();
  if (choices.length === 1) return <LeftAt departure={chosen} />;
  return (
    <section className="stack tight" role="group" aria-labelledby="which-package">
      <h2 id="which-package">{t('record.which')}</h2>
      {choices.map((one) => (
        <Option key={one.id} group="package" value={one.id} checked={one === chosen} onCheck={() => onPick(one.id)}>
          {t(`preview.${one.output}`, { defaultValue: t('sending.package') })}
          <br />
          <LeftAt departure={one} />
        </Option>
      ))}
    </section>
  );
}
