import { openOutline } from 'ionicons/icons';
import type { FilledPaper } from '../../interfaces/filledPaper';
import type { Paper } from '../../interfaces/paper';
import { Button } from '../../ui/Button';
import { German } from '../../ui/German';
import { isOlder } from '../../utils/pdf/editions';
import { scopeName } from '../../utils/text/wording';
import { openLink } from '../links/leaveTheApp';
import { useWording } from '../state/useWording';
import type { Blanks } from './useBlanks';

export const distinctPapers = (copies: FilledPaper[]): Paper[] => [...new Set(copies.map(({ paper }) => paper))];

function PaperState({ paper, blanks }: { paper: Paper; blanks: Blanks }) {
  const { t } = useWording();
  const blank = blanks.blankOf(paper.id);
  const { url } = paper;
  const isSuperseded = isOlder(blank?.edition, paper.edition);
  const lack = paper.boxes.length > 0 ? 'needed' : 'notAsked';
  return (
    <>
      {blank ? (
        <p>
          <span className="done">{t('blanks.ready')}</span>{' '}
          {blank.edition && <span className="muted small">{t('blanks.edition', { edition: blank.edition })}</span>}
        </p>
      ) : (
        <p className="muted">
          {t(`blanks.${lack}`)} {!url && t('blanks.askOffice')}
        </p>
      )}
      {isSuperseded && <p className="hint">{t('blanks.newer', { edition: paper.edition })}</p>}
      {url && (!blank || isSuperseded) && (
        <Button
          look="quiet"
          icon={openOutline}
          aria-label={`${t('blanks.open')}: ${paper.id}`}
          onClick={() => void openLink(url)}
        >
          {t('blanks.open')}
        </Button>
      )}
    </>
  );
}

/** Each paper once, with the people that it needs a copy for. */
export function PaperList({ copies, blanks }: { copies: FilledPaper[]; blanks: Blanks }) {
  const { t } = useWording();
  return (
    <ul className="rows">
      {distinctPapers(copies).map((paper) => (
        <li key={paper.id} className="padded stack tight" data-paper-id={paper.id}>
          <div>
            <h3>
              <German>{paper.title}</German>
            </h3>
            <p>{t(`papers.${paper.id}.about`)}</p>
            {copies
              .filter((copy) => copy.paper === paper && copy.scope.parent)
              .map(({ key, scope }) => (
                <p key={key} className="ink">
                  <bdi>{scopeName(t, scope)}</bdi>
                </p>
              ))}
          </div>
          <PaperState paper={paper} blanks={blanks} />
        </li>
      ))}
    </ul>
  );
}
