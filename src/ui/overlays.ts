import { alertController, toastController } from '@ionic/core/components';
import { defineCustomElement as defineAlert } from '@ionic/core/components/ion-alert.js';
import { defineCustomElement as defineToast } from '@ionic/core/components/ion-toast.js';
import { holdTaps } from './holdTaps';
import { mayMove } from './motion';

defineAlert();
defineToast();

export interface AlertText {
  title: string;
  message: string;
  ok: string;
  cancel?: string;
}

/** Resolves within the tap itself, so that the caller may still open a window or use the clipboard. */
export async function showAlert({ title, message, ok, cancel }: AlertText): Promise<boolean> {
  const alert = await alertController.create({
    header: title,
    message,
    cssClass: 'app-alert',
    animated: false,
    buttons: [...(cancel ? [{ text: cancel, role: 'cancel' }] : []), { text: ok, role: 'confirm' }],
  });
  holdTaps();
  await alert.present();
  return (await alert.onDidDismiss()).role === 'confirm';
}

export interface ToastAction {
  text: string;
  handler: () => void;
}

export async function showToast(message: string, action?: ToastAction): Promise<void> {
  await (await toastController.getTop())?.dismiss();
  const toast = await toastController.create({
    message,
    cssClass: 'app-toast',
    position: 'top',
    positionAnchor: document.querySelector<HTMLElement>('ion-header:not([inert] *)') ?? undefined,
    layout: action ? 'stacked' : 'baseline',
    animated: mayMove(),
    duration: action ? 10_000 : 3000,
    buttons: action && [action],
  });
  await toast.present();
}
