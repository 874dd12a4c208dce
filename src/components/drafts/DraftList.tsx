import { useState } from 'react';
import { Button } from '../../ui/Button';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';
import { DraftRow } from './DraftRow';

const SHOWN_AT_FIRST = 4;

/** The drafts, last edited first. */
export function DraftList() {
  const { t } = useWording();
  const drafts = useUserState((state) => state.drafts);
  const [showsAll, setShowsAll] = useState(false);
  if (drafts.length === 0) return <p className="muted">{t('drafts.empty')}</p>;

  const latestFirst = [...drafts].reverse().sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const shown = showsAll ? latestFirst : latestFirst.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <ul className="rows long">
        {shown.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </ul>
      {shown.length < drafts.length && (
        <Button look="quiet" onClick={() => setShowsAll(true)}>
          {t('drafts.showAll', { number: drafts.length })}
        </Button>
      )}
    </>
  );
}
