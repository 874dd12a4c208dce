import { useEffect, useRef } from 'react';
import type { Receipt } from '../../storage/blanks/blankShelf';
import { Notice } from '../../ui/Notice';
import { joined } from '../../utils/text/direction';
import { useWording } from '../state/useWording';
import { usePaperTitles } from './usePaperTitles';

/** What became of each file. A refusal comes into view once all files are through. */
export function BlankReceipts({ receipts, isWorking }: { receipts: Receipt[]; isWorking: boolean }) {
  const { t } = useWording();
  const ids = [...new Set(receipts.flatMap(({ paperId }) => paperId ?? []))];
  const titles = usePaperTitles(ids);
  const problems = useRef<HTMLDivElement>(null);
  const hasNews = !isWorking && titles !== undefined && receipts.some(({ cause }) => cause);
  useEffect(() => {
    if (hasNews) problems.current?.firstElementChild?.scrollIntoView({ block: 'center' });
  }, [hasNews]);

  const titleOf = ({ paperId = '' }: Receipt) => titles?.[ids.indexOf(paperId)] ?? '';
  const accepted = titles ? receipts.filter(({ blank }) => blank) : [];
  // With no connection every download fails alike, and one message serves them all.
  const namesByProblem = new Map<string, string[]>();
  for (const receipt of titles ? receipts : []) {
    const { cause, edition, fileName = titleOf(receipt) } = receipt;
    const problem = cause && t(`blanks.problems.${cause}`, { paper: titleOf(receipt), edition });
    if (problem) namesByProblem.set(problem, [...(namesByProblem.get(problem) ?? []), fileName]);
  }
  return (
    <>
      <div ref={problems} className="stack tight">
        {[...namesByProblem].map(([problem, names]) => (
          <Notice key={problem} tone="error" title={names.join('; ')}>
            {problem}
          </Notice>
        ))}
      </div>
      <div role="status">
        {accepted.length > 0 && (
          <p className="done">{t('blanks.recognised', { paper: joined(t, accepted.map(titleOf), '; ') })}</p>
        )}
        {accepted.some(({ blank }) => blank?.hadEntries) && <p>{t('blanks.emptied')}</p>}
      </div>
    </>
  );
}
