import { CapacitorHttp } from '@capacitor/core';
import { toByteArray } from 'base64-js';

/** Follows redirects. Phones only: the authorities send no CORS header, so a web page cannot fetch their files. */
export async function download(url: string): Promise<Uint8Array> {
  const response = await CapacitorHttp.get({
    url,
    responseType: 'arraybuffer',
    // Without this header the plugin sends the phone's own language.
    headers: { 'Accept-Language': 'de' },
    connectTimeout: 20_000,
    readTimeout: 60_000,
  });
  const base64: unknown = response.data;
  if (response.status !== 200 || typeof base64 !== 'string') throw new Error(`HTTP ${response.status}`);
  // Android breaks its Base64 into lines.
  return toByteArray(base64.replaceAll('\n', ''));
}
