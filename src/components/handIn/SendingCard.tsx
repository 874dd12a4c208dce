import { documentsOutline, trashOutline } from 'ionicons/icons';
import type { FormDraft, Sending } from '../../interfaces/draft';
import type { PdfFile } from '../../interfaces/printing';
import type { PackageShelf } from '../../storage/packageShelf';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { dateInWords } from '../../utils/input/monthNames';
import { DocumentPages } from '../proofs/DocumentPages';
import { confirm, saved } from '../shell/dialogs';
import { useDocuments } from '../state/useDocuments';
import { useWording } from '../state/useWording';

interface Props {
  draft: FormDraft;
  sending: Sending;
  shelf: PackageShelf;
  onFiles: (files: PdfFile[]) => void;
}

/** One handing-in: its day, its way, its papers and its receipt. */
export function SendingCard({ draft, sending, shelf, onFiles }: Props) {
  const { t, language } = useWording();
  const hasPackage = useDocuments(draft.householdId)?.some(
    ({ kind, purpose }) => kind === 'package' && purpose === sending.id,
  );

  // The day of the first can be corrected in the Summary.
  const day = (sending === draft.sendings?.[0] ? draft.handedInOn : undefined) ?? sending.on;

  async function forget(): Promise<void> {
    const question = { title: t('record.forget'), message: t('record.forgetText'), ok: t('question.remove') };
    if (await confirm(question)) await saved(shelf.forget(sending.id));
  }

  return (
    <Card data-sending={sending.route}>
      <div className="stack tight">
        <h2 className="done">{dateInWords(day, language)}</h2>
        <p>
          {[sending.isLater && t('steps.proofs.name'), t(`routes.${sending.route}.name`)].filter(Boolean).join(' · ')}
        </p>
        {hasPackage && (
          <Button
            look="quiet"
            icon={documentsOutline}
            onClick={() => void saved(shelf.filesOf(sending.id).then(onFiles))}
          >
            {t('record.open')}
          </Button>
        )}
        <h3>{t('record.receipt')}</h3>
        <p className="muted small">{t('record.receiptHelp')}</p>
        <DocumentPages householdId={draft.householdId} kind="receipt" purpose={sending.id} draftId={draft.id} />
        <Button look="quiet" icon={trashOutline} onClick={() => void forget()}>
          {t('record.forget')}
        </Button>
      </div>
    </Card>
  );
}
