import { useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { makeBackupFile, type BackupFile } from '../../storage/backup/backupFile';
import { isSamePassword, isTooShort, SHORTEST_PASSWORD } from '../../storage/backup/password';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { shareFiles } from '../../utils/device/shareFiles';
import { SaveToPhone } from '../shell/SaveToPhone';
import { useWording } from '../state/useWording';
import { BackupContents, DraftCount, draftsIn, type Extent } from './BackupContents';
import { BackupStep } from './BackupStep';
import { settleEviction } from './EvictionNotice';
import { PasswordField } from './PasswordField';
import { useBackupTask } from './useBackupTask';

interface Props {
  drafts: FormDraft[];
  parent: string;
}

/** Sharing takes a tap of its own, since a browser blocks a download that starts long after one. */
function ShareBackup({ file, drafts, parent }: Props & { file: BackupFile }) {
  const { t } = useWording();
  const sharing = useBackupTask<{ hasLeft: boolean }>();
  async function share() {
    const hasLeft = await shareFiles([file]);
    if (hasLeft && drafts.length === userData.state.getState().drafts.length) settleEviction().catch(() => undefined);
    return { hasLeft };
  }
  return (
    <BackupStep
      title={t('backup.make')}
      subject="share"
      parent={parent}
      action={t('backup.share')}
      onAction={() => sharing.run(share)}
      isBusy={sharing.isBusy}
      failure={sharing.message}
    >
      <DraftCount drafts={drafts} />
      {!file.isWhole && <Notice tone="warning">{t('refusal.documentLost')}</Notice>}
      <Notice title={sharing.result?.hasLeft ? undefined : t('backup.ready')}>
        <bdi>{file.name}</bdi>
      </Notice>
      <SaveToPhone files={[file]} onSaved={() => sharing.run(() => Promise.resolve({ hasLeft: true }))} />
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
  const [extent, setExtent] = useState<Extent>({ householdId: '', withDocuments: true });
  const chosen = draftsIn(extent, drafts);
  const making = useBackupTask<BackupFile>();
  if (making.result) return <ShareBackup file={making.result} drafts={chosen} parent={parent} />;

  function make(): void {
    const found = isTooShort(password) ? 'tooShort' : isSamePassword(password, repeated) ? undefined : 'differs';
    setMistake(found);
    if (found) return;
    const ids = chosen.map(({ id }) => id);
    making.run(() => makeBackupFile(ids, extent.withDocuments, password));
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
      <BackupContents drafts={drafts} extent={extent} onExtent={setExtent} />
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
