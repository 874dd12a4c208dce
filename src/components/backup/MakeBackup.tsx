import { useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { makeBackupFile } from '../../storage/backup/backupFile';
import { isSamePassword, isTooShort, SHORTEST_PASSWORD } from '../../storage/backup/password';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { shareFiles, type ExportFile } from '../../utils/device/shareFiles';
import { useWording } from '../state/useWording';
import { BackupStep } from './BackupStep';
import { PasswordField } from './PasswordField';
import { useBackupTask } from './useBackupTask';

interface Props {
  drafts: FormDraft[];
  parent: string;
}

function Contents({ drafts }: Pick<Props, 'drafts'>) {
  const { t } = useWording();
  return (
    <p className="ink">
      {drafts.length === 1 ? <bdi>{drafts[0]?.title}</bdi> : t('backup.holds', { number: drafts.length })}
    </p>
  );
}

/** Sharing takes a tap of its own, since a browser blocks a download that starts long after one. */
function ShareBackup({ file, drafts, parent }: Props & { file: ExportFile }) {
  const { t } = useWording();
  const sharing = useBackupTask<{ hasLeft: boolean }>();
  return (
    <BackupStep
      title={t('backup.make')}
      subject="share"
      parent={parent}
      action={t('backup.share')}
      onAction={() => sharing.run(async () => ({ hasLeft: await shareFiles([file]) }))}
      isBusy={sharing.isBusy}
      failure={sharing.message}
    >
      <Contents drafts={drafts} />
      <Notice title={sharing.result?.hasLeft ? undefined : t('backup.ready')}>
        <bdi>{file.name}</bdi>
      </Notice>
      <p>{t('backup.keepSafe')}</p>
    </BackupStep>
  );
}

export function MakeBackup({ drafts, parent }: Props) {
  const { t } = useWording();
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [isShown, setIsShown] = useState(false);
  const [mistake, setMistake] = useState<'tooShort' | 'differs'>();
  const making = useBackupTask<ExportFile>();
  if (making.result) return <ShareBackup file={making.result} {...{ drafts, parent }} />;

  function make(): void {
    const found = isTooShort(password) ? 'tooShort' : isSamePassword(password, repeated) ? undefined : 'differs';
    setMistake(found);
    if (found) return;
    const ids = new Set(drafts.map(({ id }) => id));
    making.run(async () => makeBackupFile(await userData.readDrafts(({ id }) => ids.has(id)), password));
  }

  const limit = SHORTEST_PASSWORD;
  return (
    <BackupStep
      title={t('backup.make')}
      subject="password"
      parent={parent}
      action={t('backup.make')}
      onAction={make}
      isBusy={making.isBusy}
      failure={making.message}
    >
      <Contents drafts={drafts} />
      <PasswordField
        label={t('backup.password')}
        help={t('backup.newPassword', { limit })}
        error={mistake === 'tooShort' ? t('backup.tooShort', { limit }) : undefined}
        value={password}
        onText={setPassword}
        onEnter={make}
        isShown={isShown}
      />
      <PasswordField
        label={t('backup.repeat')}
        error={mistake === 'differs' ? t('backup.differs') : undefined}
        value={repeated}
        onText={setRepeated}
        onEnter={make}
        isShown={isShown}
      />
      <Option plain checked={isShown} onCheck={setIsShown}>
        {t('backup.show')}
      </Option>
    </BackupStep>
  );
}
