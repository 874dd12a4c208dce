import { CapacitorHttp } from '@capacitor/core';
import { toByteArray } from 'base64-js';
import { unlessAborted } from './abort';
import { isPhone } from './platform';

async function fromAuthority(url: string): Promise<Blob> {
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
  return new Blob([toByteArray(base64.replaceAll('\n', '')).slice()]);
}

async function throughOwnServer(id: string, signal: AbortSignal): Promise<Blob> {
  const response = await fetch(`/blanks/${id}.pdf`, { signal, referrerPolicy: 'no-referrer' });
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return response.blob();
}

/** The authorities send no CORS header, so a web page gets their files through the server that it came from. */
export const downloadBlank = ({ id, url }: { id: string; url: string }, signal: AbortSignal): Promise<Blob> =>
  isPhone ? unlessAborted(fromAuthority(url), signal) : throughOwnServer(id, signal);
