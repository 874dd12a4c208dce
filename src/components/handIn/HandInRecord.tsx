import { documentsOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { FormDraft, Sending } from '../../interfaces/draft';
import type { NeededProof } from '../../interfaces/filledPaper';
import type { PdfFile } from '../../interfaces/printing';
import { userData } from '../../storage/appData';
import type { PackageShelf } from '../../storage/packageShelf';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { dateInWords } from '../../utils/input/monthNames';
import { scopeName } from '../../utils/text/wording';
import { paths, useNavigation } from '../navigation';
import { DocumentPages } from '../proofs/DocumentPages';
import { Notices } from '../replies/Notices';
import { confirm, saved } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useDocuments } from '../state/useDocuments';
import { useWording } from '../state/useWording';
import { PdfPreview } from './PdfPreview';

interface SendingProps {
  draft: FormDraft;
  sending: Sending;
  shelf: PackageShelf;
  onFiles: (files: PdfFile[]) => void;
}

function SendingCard({ draft, sending, shelf, onFiles }: SendingProps) {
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

interface Props {
  draft: FormDraft;
  shelf: PackageShelf;
  owed: NeededProof[];
  onSendOwed: () => void;
  onAgain: () => void;
}

/** What went to the office, when and how, and what is still to follow. */
export function HandInRecord({ draft, shelf, owed, onSendOwed, onAgain }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const [files, setFiles] = useState<PdfFile[]>();
  const sendings = draft.sendings ?? [];
  if (files) return <PdfPreview title={t('sending.package')} files={files} onBack={() => setFiles(undefined)} />;

  async function settle(): Promise<void> {
    if (!(await confirm({ title: t('dates.settleTitle'), message: t('record.settleText'), ok: t('question.remove') })))
      return;
    await saved(userData.updateDraft(draft.id, { sendings: sendings.map((one) => ({ ...one, owed: [] })) }));
  }

  const namesFor = (proofId: string) =>
    owed.flatMap(({ id, scope }) => (id === proofId && scope.parent ? scopeName(t, scope) : [])).join(', ');
  const isOwing = Boolean(sendings.at(-1)?.owed.length);
  const action = (
    <Button look="primary" onClick={owed.length > 0 ? onSendOwed : navigation.home}>
      {t(owed.length > 0 ? 'owedProofs.send' : 'common.home')}
    </Button>
  );
  return (
    <SubPage
      subject="record"
      title={t('record.title')}
      lead={draft.title}
      parent={paths.summary(draft.id)}
      actions={action}
    >
      <Notices draftId={draft.id} />
      {sendings.map((sending) => (
        <SendingCard key={sending.id} {...{ draft, sending, shelf }} onFiles={setFiles} />
      ))}
      {isOwing && (
        <Block title={t('owedProofs.title', { number: owed.length })}>
          <ul className="bullets">
            {[...new Set(owed.map(({ id }) => id))].map((id) => (
              <li key={id}>
                {t(`proofs.${id}`)}
                <bdi className="beside">{namesFor(id)}</bdi>
              </li>
            ))}
          </ul>
          <Button look="quiet" onClick={() => void settle()}>
            {t('record.settle')}
          </Button>
        </Block>
      )}
      <Button look="quiet" onClick={onAgain}>
        {t('record.again')}
      </Button>
    </SubPage>
  );
}
