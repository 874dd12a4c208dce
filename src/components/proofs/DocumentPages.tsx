import { cameraOutline, folderOpenOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { StoredDocument } from '../../interfaces/document';
import { userData } from '../../storage/appData';
import { isStale, kindOf, proofKinds } from '../../storage/proofKinds';
import { Button } from '../../ui/Button';
import { FilePicker } from '../../ui/FilePicker';
import { Notice } from '../../ui/Notice';
import '../../ui/scan.css';
import '../../ui/proofs.css';
import { saved } from '../shell/dialogs';
import { useDocuments } from '../state/useDocuments';
import { useToday } from '../state/useToday';
import { usePacks, useWording } from '../state/useWording';
import { isPdf, PageTile } from './PageTile';
import { PdfView } from './PdfView';
import { deleteIfSure, tellCause } from './problems';
import type { Target } from './sources';
import { TakePhoto } from './TakePhoto';
import { usePageIntake } from './usePageIntake';

export const pagesIn = (documents: StoredDocument[]): number => documents.reduce((sum, { pages }) => sum + pages, 0);

function Outdated({ householdId, documents }: { householdId: string; documents: StoredDocument[] }) {
  const { t } = useWording();
  const date = useToday();
  const renewed = Object.fromEntries(documents.map(({ id }) => [id, { date }]));
  return (
    <Notice tone="warning">
      {t('scan.outdated', { days: proofKinds.currentForDays })}
      <div className="cluster">
        <Button look="quiet" onClick={() => void saved(userData.documents.update(householdId, renewed))}>
          {t('scan.stillCurrent')}
        </Button>
        <Button look="quiet" onClick={() => void deleteIfSure(householdId, documents)}>
          {t('scan.deleteOld')}
        </Button>
      </div>
    </Notice>
  );
}

/** The pages of one document, and the ways to add and change them. */
export function DocumentPages({ householdId, kind, purpose, draftId }: Target) {
  const { t } = useWording();
  const target = { householdId, kind, purpose, draftId };
  const today = useToday();
  const documents = useDocuments(householdId);
  const { add, edit, isBusy, editor } = usePageIntake(target);
  const [shown, setShown] = useState<{ pdf: StoredDocument; bytes: Uint8Array }>();
  if (!usePacks('scan') || !documents) return null;

  const own = documents.filter((one) => one.kind === kind && one.purpose === purpose && one.draftId === draftId);
  const outdated = own.filter((one) => isStale(one, today));
  async function showPdf(pdf: StoredDocument) {
    setShown({ pdf, bytes: new Uint8Array(await (await userData.documents.read(pdf)).arrayBuffer()) });
  }

  return (
    <div className="stack tight" data-document={purpose}>
      {outdated.length > 0 && <Outdated householdId={householdId} documents={outdated} />}
      {own.length === 0 ? (
        <p className="muted">{t('scan.howTo')}</p>
      ) : (
        <ol className="page-tiles">
          {own.map((one, index) => (
            <PageTile
              key={one.id}
              document={one}
              number={pagesIn(own.slice(0, index)) + 1}
              earlier={own[index - 1]}
              later={own[index + 1]}
              isOutdated={outdated.includes(one)}
              onOpen={() => void (isPdf(one) ? showPdf(one).catch(tellCause) : edit(one))}
            />
          ))}
        </ol>
      )}
      {kindOf(purpose).stamped && <p className="muted small">{t('scan.card', { stamp: proofKinds.stamp })}</p>}
      <TakePhoto target={target} onPhotos={add}>
        {(open) => (
          <Button icon={cameraOutline} busy={isBusy} onClick={open}>
            {t(isBusy ? 'scan.working' : own.length > 0 ? 'scan.photoNext' : 'scan.photo')}
          </Button>
        )}
      </TakePhoto>
      <FilePicker multiple accept="image/*,application/pdf" onFiles={add}>
        {(open) => (
          <Button look="quiet" icon={folderOpenOutline} busy={isBusy} onClick={open}>
            {t('scan.pick')}
          </Button>
        )}
      </FilePicker>
      {editor}
      {shown && <PdfView {...shown} onClose={() => setShown(undefined)} />}
    </div>
  );
}
