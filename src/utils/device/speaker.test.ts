import { describe, expect, it, vi } from 'vitest';
import { speechStandIns } from '../../../tests/e2e/support/standIns/speech';

describe.each(['android', 'ios'])('reading aloud on %s', (platform) => {
  async function start() {
    const phone = { platform };
    const { TextToSpeech } = speechStandIns(phone);
    vi.resetModules();
    vi.doMock('./platform', () => ({ platform, isPhone: true }));
    vi.doMock('@capacitor-community/text-to-speech', () => ({ TextToSpeech }));
    return { phone, TextToSpeech, ...(await import('./speaker')) };
  }

  it('uses only voices on the device, in any regional variety', async () => {
    const { phone, hasVoice, speak } = await start();
    phone.voices.push({ lang: 'uk-UA', localService: false });
    expect([await hasVoice('de'), await hasVoice('en-US'), await hasVoice('uk')]).toEqual([true, true, false]);
    await expect(speak('Привіт', 'uk')).rejects.toThrow('No voice');
  });

  it('has no voice without a speech engine', async () => {
    const { TextToSpeech, hasVoice } = await start();
    TextToSpeech.getSupportedVoices = () => Promise.reject(new Error('No engine'));
    expect(await hasVoice('de')).toBe(false);
  });

  it('ends a reading that is replaced or stopped', async () => {
    const { phone, speak, stopSpeaking } = await start();
    const first = speak('Eins', 'de');
    await vi.waitFor(() => expect(phone.reading.text).toBe('Eins'));
    const second = speak('Zwei', 'de');
    await first;
    await vi.waitFor(() => expect(phone.reading.text).toBe('Zwei'));
    stopSpeaking();
    await second;
    await vi.waitFor(() => expect(phone.reading).toBeUndefined());
  });
});
