import { brushOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { StoredDocument } from '../../interfaces/document';
import { FullScreen } from '../../ui/FullScreen';
import '../../ui/preview.css';
import { PdfPages } from '../handIn/PdfPages';
import { confirm, saved } from '../shell/dialogs';
import { usePacks, useWording } from '../state/useWording';
import { Frame, Tool } from './editor/Frame';
import { splitPdf } from './keepPages';
import { deleteIfSure } from './problems';

export function PdfView({ pdf, bytes, onClose }: { pdf: StoredDocument; bytes: Uint8Array; onClose: () => void }) {
  const { t } = useWording();
  const isWorded = usePacks('handIn');
  const [isSplitting, setSplitting] = useState(false);

  async function split() {
    if (!(await confirm({ title: t('scan.split'), message: t('scan.splitText'), ok: t('common.continue') }))) return;
    setSplitting(true);
    if (await saved(splitPdf(pdf))) onClose();
    setSplitting(false);
  }
  const remove = async () => (await deleteIfSure(pdf.householdId, [pdf])) && onClose();

  return (
    <FullScreen label={t('scan.check')} onBack={onClose}>
      <Frame
        title={t('scan.check')}
        note={isSplitting && <p>{t('scan.working')}</p>}
        tools={
          <>
            <Tool icon={brushOutline} label={t('scan.split')} disabled={isSplitting} onClick={() => void split()} />
            <Tool icon={trashOutline} label={t('scan.delete')} disabled={isSplitting} onClick={() => void remove()} />
          </>
        }
        action={{ label: t('scan.done'), busy: isSplitting, onClick: onClose }}
        onClose={onClose}
      >
        <div className="pdf-stage">{isWorded && <PdfPages bytes={bytes} />}</div>
      </Frame>
    </FullScreen>
  );
}
