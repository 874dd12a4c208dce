import { useEffect, useRef } from 'react';
import type { Blank } from '../../interfaces/printing';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useWording } from '../state/useWording';
import { PdfPages } from './PdfPages';
import type { Blanks } from './useBlanks';
import { usePaperTitles } from './usePaperTitles';

/** The answers stand below the last page, so that the pages are seen first. Give it a new `key` with a new blank. */
export function ConfirmBlank({ blank, blanks }: { blank: Blank; blanks: Blanks }) {
  const { t } = useWording();
  const [title] = usePaperTitles([blank.paperId]) ?? [];
  const start = useRef<HTMLDivElement>(null);
  useEffect(() => {
    start.current?.scrollIntoView({ block: 'center' });
  }, []);
  return (
    <div className="stack tight" data-confirm-blank={blank.paperId}>
      <div ref={start}>
        <Notice tone="warning" title={title}>
          {t('blanks.unverified')}
        </Notice>
      </div>
      <PdfPages bytes={blank.bytes} />
      <Button onClick={() => void blanks.confirm(blank)}>{t('blanks.isEmpty')}</Button>
      <Button look="quiet" onClick={() => blanks.reject(blank)}>
        {t('blanks.isNotEmpty')}
      </Button>
    </div>
  );
}
