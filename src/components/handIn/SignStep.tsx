import { checkmarkCircle, createOutline } from 'ionicons/icons';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { Signer } from '../../interfaces/printing';
import { printWords } from '../../storage/printWords';
import { Button } from '../../ui/Button';
import { Fold } from '../../ui/Fold';
import { German } from '../../ui/German';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { needsPrinter } from '../../utils/handIn/packages';
import type { Drawings } from '../../utils/papers/printJob';
import { useLoaded } from '../state/useLoaded';
import { useWording } from '../state/useWording';
import { BoxNotes } from './BoxNotes';
import { FurtherSignatures } from './FurtherSignatures';
import type { Parcel } from './useParcel';
import { distinctPapers } from './PaperList';
import { PaperNotices } from './PaperNotices';
import { PdfPages } from './PdfPages';
import { move, NextButton, StepPage, type HandInFlow } from './StepPage';
import { useMaking } from './useMaking';
import { MakingState } from './Working';

function Signers({ signers, onPick }: { signers: Signer[]; onPick?: (signer: Signer) => void }) {
  const { t } = useWording();
  return (
    <List>
      {signers.map((signer, index) => (
        <Row
          key={index}
          icon={signer.png ? checkmarkCircle : createOutline}
          title={<bdi>{signer.name ?? t(`signing.roles.${signer.role}`)}</bdi>}
          onClick={onPick && (() => onPick(signer))}
        >
          <span className={signer.png ? 'done small' : 'muted small'}>
            {t(signer.png ? 'signing.signed' : 'signing.toSign')}
          </span>
        </Row>
      ))}
    </List>
  );
}

function WhereToSign({ parcel: { contents } }: { parcel: Parcel }) {
  const { t } = useWording();
  const official = distinctPapers(contents.papers).filter(({ evidence }) => evidence !== 'own');
  if (official.length === 0) return null;
  return (
    <Fold id="where to sign" title={t('signing.where')}>
      {official.map(({ id, title }) => (
        <p key={id}>
          <German className="row-title">{title}</German>
          <br />
          {t(`papers.${id}.sign`)}
        </p>
      ))}
    </Fold>
  );
}

interface Props {
  flow: HandInFlow;
  parcel: Parcel;
  /** With no drawings, the user will sign on paper. */
  onDrawings: (drawings: Drawings) => void;
  children?: ReactNode;
}

/** The pages as they will go, and a signature by each person once the pages are there to be read. */
export function SignStep({ flow, parcel, onDrawings, children }: Props) {
  const { t } = useWording();
  const { contents, job } = parcel;
  const { signature, routes } = contents.delivery;
  const [signing, setSigning] = useState<Signer>();
  const SignHere = useLoaded('signature pad', () => import('./SignHere'))?.SignHere;
  const making = useMaking(async ({ makeFiles }, watch) =>
    makeFiles(await parcel.withProofs(), printWords, 'papers', watch),
  );
  const start = useEffectEvent(making.start);
  useEffect(() => start(), [job]);

  if (signing && SignHere) {
    const accept = (png: Uint8Array) => {
      const earlier = Object.fromEntries(job.signers.map((signer) => [signer.role, signer.png]));
      onDrawings({ ...earlier, [signing.role]: png });
      setSigning(undefined);
    };
    return <SignHere signer={signing} onSigned={accept} onBack={() => setSigning(undefined)} />;
  }

  const pages = making.result?.files[0];
  const due = signature === 'drawn' ? job.signers.find(({ png }) => !png) : undefined;
  const signOnPaper = () => {
    if (job.signers.every(({ png }) => !png)) onDrawings({});
    move(flow, 1);
  };
  const actions = due ? (
    <>
      <Button onClick={signOnPaper}>{t('signing.skip')}</Button>
      <Button look="primary" disabled={!pages} onClick={() => setSigning(due)}>
        {t('signing.now')}
      </Button>
    </>
  ) : (
    <NextButton flow={flow} />
  );

  return (
    <StepPage flow={flow} actions={actions}>
      {children}
      {signature === 'ink' && (
        <Notice tone="warning" title={t('signing.inkTitle')}>
          {t('signing.ink')} {routes.some((route) => !needsPrinter(route)) && t('signing.inkNoPrinter')}
        </Notice>
      )}
      {signature === 'drawn' && <p>{t(due ? 'preview.check' : 'signing.placed')}</p>}
      <Signers signers={job.signers} onPick={signature === 'drawn' && pages ? setSigning : undefined} />
      {signature === 'ink' ? <WhereToSign parcel={parcel} /> : <FurtherSignatures parcel={parcel} />}
      <PaperNotices papers={contents.papers} blanks={job.blanks} lacking="ownApplication" />
      <BoxNotes papers={contents.papers} notes={making.result?.notes ?? []} />
      {pages ? <PdfPages bytes={pages.bytes} /> : <MakingState {...making} onRetry={() => making.start()} />}
    </StepPage>
  );
}
