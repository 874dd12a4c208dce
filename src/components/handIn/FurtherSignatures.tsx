import { German } from '../../ui/German';
import { Notice } from '../../ui/Notice';
import { useWording } from '../state/useWording';
import { distinctPapers } from './PaperList';
import type { Parcel } from './useParcel';

/** The official forms that still need a pen once everyone has signed on the screen. */
export function FurtherSignatures({ parcel: { contents, job } }: { parcel: Parcel }) {
  const { t } = useWording();
  return distinctPapers(contents.papers)
    .filter(({ id, alsoSignedByHand }) => alsoSignedByHand && job.blanks.some(({ record }) => record.id === id))
    .map(({ id, title }) => (
      <Notice key={id} tone="warning" title={t('signing.furtherTitle')}>
        <German>{title}</German>
        <span>{t(`papers.${id}.sign`)}</span>
        <span>{t('signing.further')}</span>
      </Notice>
    ));
}
