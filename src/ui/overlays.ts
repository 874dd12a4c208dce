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

/** What can be read in three seconds by someone who reads slowly. */
const SHORT_MESSAGE = 30;

/** A short message goes by itself. Advice, or a message with an action, stays until it is closed. */
export async function showToast(message: string, closeLabel: string, ...actions: ToastAction[]): Promise<void> {
  await (await toastController.getTop())?.dismiss();
  const stays = actions.length > 0 || message.length > SHORT_MESSAGE;
  const toast = await toastController.create({
    message,
    cssClass: 'app-toast',
    position: 'top',
    positionAnchor: document.querySelector<HTMLElement>('ion-header:not([inert] *)') ?? undefined,
    layout: stays ? 'stacked' : 'baseline',
    animated: mayMove(),
    duration: stays ? 0 : 3000,
    buttons: stays ? [...actions, { text: closeLabel, role: 'cancel' }] : undefined,
  });
  await toast.present();
}
