import type { ConfirmOptions } from '@capacitor/dialog';

/** For phones only: on the web the plugin drops the title and the button labels. */
export async function confirmNatively(options: Required<ConfirmOptions>): Promise<boolean> {
  const { Dialog } = await import('@capacitor/dialog');
  return (await Dialog.confirm(options)).value;
}
