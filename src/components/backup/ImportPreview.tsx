import { useState } from 'react';
import { userData } from '../../storage/appData';
import type { Backup } from '../../storage/backup/format';
import { importBackup } from '../../storage/backup/importBackup';
import type { ImportPlan } from '../../storage/backup/planImport';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { formatDay } from '../../utils/text/format';
import { saveFailure, toast } from '../shell/dialogs';
import { useNavigation } from '../navigation';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { BackupStep } from './BackupStep';

interface Props {
  backup: Backup;
  plan: ImportPlan;
  onBack: () => void;
}

/** What the file holds and what would become of each draft. Nothing is stored before the user agrees. */
export function ImportPreview({ backup, plan: { arrivals, documents }, onBack }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const [adding, setAdding] = useState<{ isBusy?: boolean; failure?: string }>({});
  const hasNews = documents.length > 0 || arrivals.some(({ fate }) => fate !== 'same');

  async function add(): Promise<void> {
    setAdding({ isBusy: true });
    try {
      const number = await importBackup(userData, backup, (title) => t('backup.copyTitle', { title }));
      toast(number > 0 ? t('backup.added', { number }) : t('backup.documentsAdded'));
      navigation.home();
    } catch (error) {
      setAdding({ failure: saveFailure(error) });
    }
  }

  return (
    <BackupStep
      {...adding}
      title={t('backup.holds', { number: arrivals.length })}
      subject="preview"
      onBack={onBack}
      action={t(hasNews ? 'backup.add' : 'common.home')}
      onAction={hasNews ? () => void add() : navigation.home}
    >
      {documents.length > 0 && <p className="ink">{t('backup.newDocuments', { number: documents.length })}</p>}
      <List>
        {arrivals.map(({ draft, fate }) => (
          <Row key={draft.id} title={<bdi>{draft.title}</bdi>}>
            <span className="muted small">{formTitle(t, draft.shortLetter?.formId ?? draft.templateId)}</span>
            {draft.applicantName && <bdi className="muted small">{draft.applicantName}</bdi>}
            <span className="muted small">{t('drafts.edited', { date: formatDay(draft.updatedAt) })}</span>
            <span className={fate === 'same' ? 'done' : 'ink'}>{t(`backup.${fate}`)}</span>
          </Row>
        ))}
      </List>
    </BackupStep>
  );
}
