import { Fragment } from 'react';
import type { KnownFact } from '../../interfaces/household';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { formatDate } from '../../utils/text/format';
import { useWording } from '../state/useWording';
import { KnownLines } from './KnownLines';

interface Props {
  changes: { day: string; facts: KnownFact[] }[];
  /** The review shows the facts as they will be. */
  isTaken: boolean;
  onTake: (isTaken: boolean) => void;
}

/** Names the changes that a notice has announced, and lets the new draft begin with them. */
export function ComingChanges({ changes, isTaken, onTake }: Props) {
  const { t } = useWording();
  return (
    <div className="stack tight" data-coming-changes="">
      <Notice tone="warning">
        {changes.map(({ day, facts }) => (
          <Fragment key={day}>
            <strong>{t('review.coming', { date: formatDate(day) })}</strong>
            <KnownLines facts={facts} />
          </Fragment>
        ))}
        <p role="status">{t(isTaken ? 'review.showsAhead' : 'review.showsToday')}</p>
      </Notice>
      <Option checked={isTaken} onCheck={onTake}>
        {t('review.takeAhead')}
      </Option>
    </div>
  );
}
