import { BackupChoices } from '../components/backup/BackupChoices';
import { MakeBackup } from '../components/backup/MakeBackup';
import { MissingPage } from '../components/shell/MissingPage';
import { paths, useRouteParam, useRoutePath } from '../components/navigation';
import { useUserState } from '../components/state/useUserState';
import { usePacks } from '../components/state/useWording';

export function BackupPage() {
  const path = useRoutePath();
  const draftId = useRouteParam('draftId');
  const drafts = useUserState((state) => state.drafts);
  if (!usePacks('backup')) return null;

  if (draftId) {
    const draft = drafts.find(({ id }) => id === draftId);
    return draft ? <MakeBackup drafts={[draft]} parent={paths.summary(draftId)} /> : <MissingPage reason="draft" />;
  }
  const backsUpAll = path === paths.backUpAll && drafts.length > 0;
  return backsUpAll ? <MakeBackup drafts={drafts} parent={paths.backup} /> : <BackupChoices />;
}
