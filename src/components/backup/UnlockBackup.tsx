import { useState } from 'react';
import { userData } from '../../storage/appData';
import { openBackupFile } from '../../storage/backup/backupFile';
import { planImport, type Arrival } from '../../storage/backup/importDrafts';
import { Option } from '../../ui/Option';
import { useWording } from '../state/useWording';
import { BackupStep } from './BackupStep';
import { ImportPreview } from './ImportPreview';
import { PasswordField } from './PasswordField';
import { useBackupTask } from './useBackupTask';

export function UnlockBackup({ file, onBack }: { file: File; onBack: () => void }) {
  const { t } = useWording();
  const [password, setPassword] = useState('');
  const [isShown, setIsShown] = useState(false);
  const opening = useBackupTask<Arrival[]>();
  if (opening.result) return <ImportPreview arrivals={opening.result} onBack={onBack} />;

  const unlock = () =>
    opening.run(async () => {
      const drafts = await openBackupFile(file, password);
      return typeof drafts === 'string' ? drafts : planImport(userData, drafts);
    });
  const isWrong = opening.problem === 'wrongPassword';
  return (
    <BackupStep
      title={t('backup.open')}
      subject="password"
      onBack={onBack}
      action={t('backup.unlock')}
      onAction={unlock}
      isBusy={opening.isBusy}
      failure={isWrong ? undefined : opening.message}
    >
      <p className="ink">
        <bdi>{file.name}</bdi>
      </p>
      <PasswordField
        label={t('backup.password')}
        error={isWrong ? opening.message : undefined}
        value={password}
        onText={setPassword}
        onEnter={unlock}
        isShown={isShown}
      />
      <Option plain checked={isShown} onCheck={setIsShown}>
        {t('backup.show')}
      </Option>
    </BackupStep>
  );
}
