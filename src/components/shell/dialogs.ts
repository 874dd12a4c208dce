import { isStoreFull, StoreRefusal } from '../../storage/errors';
import { currentWording } from '../../storage/texts';
import { showAlert, showToast, type AlertText, type ToastAction } from '../../ui/overlays';
import { copyText } from '../../utils/device/clipboard';
import { confirmNatively } from '../../utils/device/dialog';
import { isPhone } from '../../utils/device/platform';

const text = () => currentWording.getState().t;

/** The phone's own dialog, or an alert in the page on the web. */
export async function confirm({ title, message, ok, cancel = text()('common.cancel') }: AlertText): Promise<boolean> {
  if (isPhone) return confirmNatively({ title, message, okButtonTitle: ok, cancelButtonTitle: cancel });
  return showAlert({ title, message, ok, cancel });
}

export function inform(title: string, message: string): void {
  void showAlert({ title, message, ok: text()('common.close') });
}

export function toast(message: string, ...actions: ToastAction[]): void {
  void showToast(message, text()('common.close'), ...actions);
}

export function saveFailure(error: unknown): string {
  const t = text();
  if (error instanceof StoreRefusal) return t(`refusal.${error.reason}`, { limit: error.limit });
  return isStoreFull(error) ? `${t('common.saveFailed')}. ${t('backupEntry.storageFull')}` : t('common.saveFailed');
}

/** Whether a write went through. If it did not, the user has been told why. */
export function saved(write: Promise<unknown>): Promise<boolean> {
  return write.then(
    () => true,
    (error: unknown) => {
      toast(saveFailure(error));
      return false;
    },
  );
}

export function copy(value: string): void {
  copyText(value).then(
    () => toast(text()('common.copied')),
    () => toast(text()('common.copyFailed')),
  );
}
