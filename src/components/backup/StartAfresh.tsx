import { deleteAllData } from '../../storage/appData';
import { Button } from '../../ui/Button';
import { paths } from '../navigation';
import { confirm, toast } from '../shell/dialogs';
import { useWording } from '../state/useWording';

/** The ways on when the phone's key is broken for good. Both delete what can no longer be read. */
export function StartAfresh() {
  const { t } = useWording();
  async function goOnAt(path: string): Promise<void> {
    const question = { title: t('failure.keyBrokenTitle'), message: t('failure.afreshText'), ok: t('drafts.delete') };
    if (!(await confirm(question))) return;
    await deleteAllData().catch(() => toast(t('settings.deleteFailed')));
    location.assign(path);
  }
  return (
    <>
      <Button onClick={() => void goOnAt(paths.backup)}>{t('failure.openBackup')}</Button>
      <Button onClick={() => void goOnAt(paths.home)}>{t('failure.afresh')}</Button>
    </>
  );
}
