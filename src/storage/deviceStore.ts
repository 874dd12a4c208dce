import { Preferences } from '@capacitor/preferences';
import { isPhone } from '../utils/device/platform';
import { sealedStore } from './sealedStore';

export { isSealed } from './sealedValue';

/**
 * Plain in a browser, which has no safer place for a key than beside the data; sealed on phones.
 * There `get` rejects while the key cannot be read, and hands over the sealed text when the key is gone.
 */
export const deviceStore = isPhone ? sealedStore : Preferences;
