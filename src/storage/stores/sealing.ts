import { findKey, sealingKey } from './keychain';

type Bytes = Uint8Array<ArrayBuffer>;

interface Sealed {
  keyId: string;
  nonce: Bytes;
  ciphertext: Bytes;
}

export async function seal(bytes: Bytes): Promise<Sealed> {
  const { id, secret } = await sealingKey();
  const nonce = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv: nonce }, secret, bytes);
  return { keyId: id, nonce, ciphertext: new Uint8Array(ciphertext) };
}

/** Rejects only while the key cannot be read. */
export async function unseal({ keyId, nonce, ciphertext }: Sealed): Promise<Bytes | 'keyGone' | 'damaged'> {
  const key = await findKey(keyId);
  if (!key) return 'keyGone';
  return crypto.subtle.decrypt({ name: 'AES-GCM', iv: nonce }, key.secret, ciphertext).then(
    (bytes) => new Uint8Array(bytes),
    () => 'damaged' as const,
  );
}
