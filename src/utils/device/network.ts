import { Network } from '@capacitor/network';

export async function isOnline(): Promise<boolean> {
  return (await Network.getStatus()).connected;
}
