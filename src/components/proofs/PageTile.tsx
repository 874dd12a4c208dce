import { arrowBackOutline, arrowForwardOutline, documentTextOutline } from 'ionicons/icons';
import { useCallback, useState } from 'react';
import type { StoredDocument } from '../../interfaces/document';
import { userData } from '../../storage/appData';
import { dayOf } from '../../storage/proofKinds';
import { BlobImage } from '../../ui/BlobImage';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { formatDate } from '../../utils/text/format';
import { saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { swapPages } from './keepPages';
import { causeOf, deleteIfSure } from './problems';

export const isPdf = ({ type }: StoredDocument): boolean => type === 'application/pdf';

interface Props {
  document: StoredDocument;
  /** Of its first page. */
  number: number;
  earlier?: StoredDocument;
  later?: StoredDocument;
  isOutdated: boolean;
  onOpen: () => void;
}

export function PageTile({ document, number, earlier, later, isOutdated, onOpen }: Props) {
  const { t } = useWording();
  const [read, setRead] = useState<{ file?: Blob; failure?: string }>();
  const { id, type, householdId, pages, details } = document;
  // Read only once it is in view, since a proof may have hundreds of pages.
  const readOnSight = useCallback(
    (tile: HTMLLIElement) => {
      const observer = new IntersectionObserver((entries) => {
        if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
        observer.disconnect();
        userData.documents.read({ id, type, householdId }).then(
          (file) => setRead({ file }),
          (error: unknown) => setRead({ failure: causeOf(error) }),
        );
      });
      observer.observe(tile);
      return () => observer.disconnect();
    },
    [id, type, householdId],
  );

  const numbers = pages > 1 ? `${number}–${number + pages - 1}` : String(number);
  const name = `${t('scan.page')} ${numbers}`;
  const move = (other: StoredDocument | undefined, icon: string, label: string) => (
    <Button
      look="bare"
      icon={icon}
      directional
      aria-label={`${name}: ${label}`}
      disabled={!other}
      onClick={() => other && void saved(swapPages(document, other))}
    />
  );
  return (
    <li className="page-tile" ref={readOnSight}>
      <button type="button" className="thumbnail" aria-label={name} onClick={onOpen}>
        {isPdf(document) ? <Icon icon={documentTextOutline} /> : read?.file && <BlobImage blob={read.file} />}
        <span className="page-number">{numbers}</span>
      </button>
      <span className={isOutdated ? 'tiny alarm' : 'tiny muted'}>{formatDate(dayOf(document))}</span>
      {details?.flaw && <span className="tiny alarm">{t(`scan.flaw.${String(details.flaw)}`)}</span>}
      {read?.failure && (
        <>
          <span className="tiny alarm">{read.failure}</span>
          <Button look="quiet" onClick={() => void deleteIfSure(householdId, [document])}>
            {t('scan.delete')}
          </Button>
        </>
      )}
      {(earlier ?? later) && (
        <div className="cluster">
          {move(earlier, arrowBackOutline, t('scan.earlier'))}
          {move(later, arrowForwardOutline, t('scan.later'))}
        </div>
      )}
    </li>
  );
}
