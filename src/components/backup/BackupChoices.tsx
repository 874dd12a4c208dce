import { folderOpenOutline, lockClosedOutline } from 'ionicons/icons';
import { inspectFile } from '../../storage/backup/format';
import { FilePicker } from '../../ui/FilePicker';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { paths, useNavigation } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';
import { UnlockBackup } from './UnlockBackup';
import { useBackupTask } from './useBackupTask';

export function BackupChoices() {
  const { t } = useWording();
  const navigation = useNavigation();
  const hasDrafts = useUserState(({ drafts }) => drafts.length > 0);
  const picking = useBackupTask<File>();
  if (picking.result) return <UnlockBackup file={picking.result} onBack={picking.reset} />;

  return (
    <SubPage title={t('backupEntry.title')} parent={paths.settings}>
      <p>{t('backup.intro')}</p>
      <List>
        {hasDrafts && (
          <Row title={t('backup.make')} icon={lockClosedOutline} onClick={() => navigation.open(paths.backUpAll)} />
        )}

        <FilePicker onFiles={([file]) => file && picking.run(async () => (await inspectFile(file)) ?? file)}>
          {(open) => (
            <Row title={t('backup.open')} icon={folderOpenOutline} onClick={open}>
              <span className="muted small">{t('backup.choose')}</span>
            </Row>
          )}
        </FilePicker>
      </List>
      {picking.message && <Notice tone="error">{picking.message}</Notice>}
    </SubPage>
  );
}
