import { documentsOutline } from 'ionicons/icons';
import type { DeliveryRoute } from '../../interfaces/delivery';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { enclosedProofs } from '../../utils/handIn/packages';
import { formatNumber } from '../../utils/text/format';
import { useWording } from '../state/useWording';
import type { Packed } from './usePackage';
import { Working } from './Working';

const megabytes = ({ files }: Packed): number =>
  Math.ceil(files.reduce((sum, { bytes }) => sum + bytes.length, 0) / 100_000) / 10;

/** The smallest limit that an office is known to set for a message. */
const LARGEST_MAIL_MB = 20;
/** Attachments grow by a third on their way. */
const MAIL_OVERHEAD = 4 / 3;

interface Props {
  packed: Packed | undefined;
  /** From 0 to 1 while it is made. */
  done: number | undefined;
  route: DeliveryRoute;
  onOpen: () => void;
}

/** What the package holds, in one line that opens it. */
export function PackageRow({ packed, done, route, onOpen }: Props) {
  const { t } = useWording();
  const proofs = packed ? enclosedProofs(packed.job, route) : [];
  const enclosed = proofs.filter(Boolean).length;
  return (
    <List>
      <Row data-package icon={documentsOutline} title={t('sending.package')} onClick={packed && onOpen}>
        {done !== undefined && <Working label={t('handInScreen.making')} done={done} />}
        {packed && (
          <span className="muted small">
            {t('sending.files', { number: packed.files.length })} ·{' '}
            <bdi>{t('sending.size', { size: formatNumber(megabytes(packed)) })}</bdi>
          </span>
        )}
        {proofs.length > 0 && (
          <span className={enclosed === proofs.length ? 'done small' : 'muted small'}>
            {t('sending.proofs', { number: enclosed, total: proofs.length })}
          </span>
        )}
        {packed && route.carries === 'mail' && megabytes(packed) * MAIL_OVERHEAD > LARGEST_MAIL_MB && (
          <span className="hint">{t('sending.tooLargeForMail')}</span>
        )}
      </Row>
    </List>
  );
}
