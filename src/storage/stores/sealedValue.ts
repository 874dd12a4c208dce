/** A sealed value is `sealed1:<key id>:<nonce>:<ciphertext>`, the last two in Base64. */
export const sealedPrefix = 'sealed1';

/** A value that is still sealed when the store hands it over has lost its key. */
export function isSealed(value: string): boolean {
  return value.startsWith(`${sealedPrefix}:`);
}
