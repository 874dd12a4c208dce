import { cameraOutline, checkmarkCircle, ellipseOutline, hourglassOutline } from 'ionicons/icons';
import type { StoredDocument } from '../../interfaces/document';
import type { NeededProof } from '../../interfaces/filledPaper';
import { dayOf, documentsFor, enclosedFor, purposeOf } from '../../storage/proofKinds';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { formatDate } from '../../utils/text/format';
import { scopeName } from '../../utils/text/wording';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { pagesIn } from './DocumentPages';
import { TakePhoto } from './TakePhoto';
import { usePageIntake } from './usePageIntake';

interface Props {
  householdId: string;
  proof: NeededProof;
  /** All of the household's. */
  documents: StoredDocument[];
  isOnPaper: boolean;
  onOpen: () => void;
}

export function ProofRow({ householdId, proof, documents, isOnPaper, onOpen }: Props) {
  const { t } = useWording();
  const target = { householdId, kind: 'proof' as const, purpose: purposeOf(proof) };
  const { add, isBusy, editor } = usePageIntake(target);
  const enclosed = enclosedFor(documents, proof, useToday());
  const [oldest] = enclosed.map(dayOf).sort();
  const flaw = enclosed.find(({ details }) => details?.flaw)?.details?.flaw;
  const isThere = enclosed.length > 0 || isOnPaper;
  const title = t(`proofs.${proof.id}`);
  const name = proof.scope.parent && scopeName(t, proof.scope);

  const camera = (
    <TakePhoto target={target} onPhotos={add}>
      {(open) => (
        <Button
          look="bare"
          icon={isBusy ? hourglassOutline : cameraOutline}
          busy={isBusy}
          aria-label={[t('scan.photo'), title, name].filter(Boolean).join(', ')}
          onClick={open}
        />
      )}
    </TakePhoto>
  );
  return (
    <>
      <Row
        data-proof={proof.key}
        data-there={String(isThere)}
        title={title}
        icon={isThere ? checkmarkCircle : ellipseOutline}
        action={camera}
        onClick={onOpen}
      >
        {name && (
          <span className="beside">
            <bdi>{name}</bdi>
          </span>
        )}
        {oldest && (
          <span className="small done">
            {t('scan.pages', { number: pagesIn(enclosed) })} · {formatDate(oldest)}
          </span>
        )}
        {isOnPaper && <span className="small done">{t('scan.onPaper')}</span>}
        {flaw && <span className="small alarm">{t(`scan.flaw.${String(flaw)}`)}</span>}
        {documentsFor(documents, proof).length > enclosed.length && (
          <span className="small alarm">{t('scan.checkOld')}</span>
        )}
      </Row>
      {editor}
    </>
  );
}
