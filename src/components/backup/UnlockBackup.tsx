import { useState } from 'react';
import { userData } from '../../storage/appData';
import { openBackupFile } from '../../storage/backup/backupFile';
import type { Backup } from '../../storage/backup/format';
import { planImport, type ImportPlan } from '../../storage/backup/planImport';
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
  const opening = useBackupTask<{ backup: Backup; plan: ImportPlan }>();
  if (opening.result) return <ImportPreview {...opening.result} onBack={onBack} />;

  const unlock = () =>
    opening.run(async () => {
      const backup = await openBackupFile(file, password);
      return typeof backup === 'string' ? backup : { backup, plan: await planImport(userData, backup) };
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
