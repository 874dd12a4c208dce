import { useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { Button } from '../../ui/Button';
import { useGradually } from '../../ui/useGradually';
import { EstimateRow } from '../estimate/EstimateRow';
import { ShortLetterRow } from '../handIn/ShortLetterRow';
import { useWording } from '../state/useWording';
import { DraftRow } from './DraftRow';

const SHOWN_AT_FIRST = 4;
const DRAWN_AT_ONCE = 12;

export function DraftRows({ drafts: all }: { drafts: FormDraft[] }) {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  // Letters received stand in the timeline.
  const drafts = all.filter((draft) => !draft.received);
  const shown = useGradually(showsAll ? drafts : drafts.slice(0, SHOWN_AT_FIRST), DRAWN_AT_ONCE);
  if (drafts.length === 0) return <p className="muted">{t('drafts.empty')}</p>;
  return (
    <>
      {shown.map((draft) => {
        const Row = draft.estimate ? EstimateRow : draft.shortLetter ? ShortLetterRow : DraftRow;
        return <Row key={draft.id} draft={draft} />;
      })}
      {!showsAll && drafts.length > SHOWN_AT_FIRST && (
        <Button look="quiet" onClick={() => setShowsAll(true)}>
          {t('drafts.showAll', { number: drafts.length })}
        </Button>
      )}
    </>
  );
}
