import { useState } from 'react';
import { userData } from '../../storage/appData';
import { importDrafts, type Arrival } from '../../storage/backup/importDrafts';
import { formatDay } from '../../utils/text/format';
import { saveFailure, toast } from '../shell/dialogs';
import { useNavigation } from '../navigation';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { BackupStep } from './BackupStep';

/** What the file holds and what would become of each draft. Nothing is stored before the user agrees. */
export function ImportPreview({ arrivals, onBack }: { arrivals: Arrival[]; onBack: () => void }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const [adding, setAdding] = useState<{ isBusy?: boolean; failure?: string }>({});
  const hasNews = arrivals.some(({ fate }) => fate !== 'same');

  async function add(): Promise<void> {
    setAdding({ isBusy: true });
    try {
      const number = await importDrafts(userData, arrivals, (title) => t('backup.copyTitle', { title }));
      toast(t('backup.added', { number }));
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
      <ul className="rows long">
        {arrivals.map(({ draft, fate }) => (
          <li key={draft.id} className="padded row-text">
            <bdi className="row-title">{draft.title}</bdi>
            <span className="muted small">{formTitle(t, draft.templateId)}</span>
            <span className="muted small">{t('drafts.edited', { date: formatDay(draft.updatedAt) })}</span>
            <span className={fate === 'same' ? 'done' : 'ink'}>{t(`backup.${fate}`)}</span>
          </li>
        ))}
      </ul>
    </BackupStep>
  );
}
