import { describe, expect, it, onTestFinished, vi } from 'vitest';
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

  it("leaves the voice to the system, in the language's own variety where there is one", async () => {
    const { phone, speak } = await start();
    phone.voices.unshift({ lang: 'de-AT', localService: true });
    void speak('Eins', 'de-DE');
    await vi.waitFor(() => expect(phone.reading).toMatchObject({ lang: 'de-DE', voice: undefined }));
  });

  it('waits for a speech engine that starts late, and gives up on one that never does', async () => {
    const { phone, hasVoice } = await start();
    await hasVoice('de');
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    phone.speechEngineStarted = false;
    const never = hasVoice('de');
    await vi.waitFor(() => expect(vi.getTimerCount()).toBe(1));
    await vi.runAllTimersAsync();
    expect(await never).toBe(false);

    const late = hasVoice('de');
    await vi.waitFor(() => expect(vi.getTimerCount()).toBe(1));
    await vi.advanceTimersByTimeAsync(2000);
    phone.speechEngineStarted = true;
    await vi.runAllTimersAsync();
    expect(await late).toBe(true);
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
