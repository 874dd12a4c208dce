import { useState, type ReactNode } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { NeededProof } from '../../interfaces/filledPaper';
import type { PdfFile } from '../../interfaces/printing';
import { userData } from '../../storage/appData';
import type { PackageShelf } from '../../storage/packageShelf';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { listed } from '../../utils/text/direction';
import { withNothingOwed } from '../../utils/handIn/owed';
import { saySame } from '../../utils/handIn/packages';
import { scopeName } from '../../utils/text/wording';
import { paths, useNavigation } from '../navigation';
import { Notices } from '../replies/Notices';
import { confirm, saved } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';
import { PdfPreview } from './PdfPreview';
import { SendingCard } from './SendingCard';

export function OfficeHasEarlierAnswers() {
  const { t } = useWording();
  return (
    <Notice tone="warning" title={t('record.officeHasEarlier')}>
      {t('record.officeHasEarlierText')}
    </Notice>
  );
}

interface Props {
  draft: FormDraft;
  shelf: PackageShelf;
  owed: NeededProof[];
  onSendOwed: () => void;
  onAgain: () => void;
  children?: ReactNode;
}

/** What went to the office, when and how, and what is still to follow. */
export function HandInRecord({ draft, shelf, owed, onSendOwed, onAgain, children }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const [files, setFiles] = useState<PdfFile[]>();
  const sendings = draft.sendings ?? [];
  if (files) return <PdfPreview title={t('sending.package')} files={files} onBack={() => setFiles(undefined)} />;

  async function settle(): Promise<void> {
    if (
      !(await confirm({ title: t('dates.settleTitle'), message: t('owedProofs.settleText'), ok: t('question.remove') }))
    )
      return;
    await saved(userData.updateDraft(draft.id, withNothingOwed(draft)));
  }

  const namesFor = (proofId: string) =>
    listed(
      t,
      owed.flatMap(({ id, scope }) => (id === proofId ? scopeName(t, scope) : [])),
    );
  const sentStamp = sendings.filter(({ isLater }) => !isLater).at(-1)?.answersStamp;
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
      {children}
      {sentStamp !== undefined && !saySame(sentStamp, shelf.answersStamp) && <OfficeHasEarlierAnswers />}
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
            {t('owedProofs.settle')}
          </Button>
        </Block>
      )}
      <Button look="quiet" onClick={onAgain}>
        {t('record.again')}
      </Button>
    </SubPage>
  );
}
