import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { button, field, next, openApp, question, startForm } from './support/app';
import { platforms } from './support/phone';
import { firstName, openFirstQuestion, reopenDraft } from './support/phoneApp';

const microphone = (page, id = 'firstName') => button(question(page, id), 'Dictate');
const message = (page, id = 'firstName') => question(page, id).getByRole('status');
const noticeAccepted = { voiceNoticeAccepted: true };

async function startListening(page, phone, id = 'firstName') {
  await microphone(page, id).click();
  await expect.poll(() => phone.speech.listening).toBe(true);
  if (phone.platform === 'ios') await expect(message(page, id)).toContainText('Listening');
}

async function dictate(page, phone, words) {
  await startListening(page, phone);
  await phone.speech.say(words);
  if (phone.platform === 'ios') await button(page, 'Stop').click();
  await expect(microphone(page)).toBeVisible();
}

test('a browser has no microphone button', async ({ page }) => {
  await openApp(page);
  await startForm(page, 'kindergeld');
  await expect(firstName(page)).toBeVisible();
  await expect(button(page, 'Dictate')).toHaveCount(0);
});

for (const platform of platforms) {
  test.describe(platform, () => {
    test('acceptance check 9: a denied microphone is explained, and typing still works', async ({ page }) => {
      const phone = await openFirstQuestion(page, platform, noticeAccepted);
      phone.speech.userAllows = false;
      await microphone(page).click();
      await expect(message(page)).toContainText('no permission to use the microphone');
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      await button(page, 'Open settings').click();
      await expect
        .poll(() => phone.callsTo('NativeSettings.open'))
        .toEqual([{ optionAndroid: 'application_details', optionIOS: 'app' }]);
      await firstName(page).fill('Olena');
      await expect(firstName(page)).toHaveValue('Olena');

      Object.assign(phone.speech, { microphone: 'granted', recognition: 'granted' });
      await dictate(page, phone, 'Maria');
      await expect(firstName(page)).toHaveValue('Olena Maria');
      await expect(message(page)).toBeEmpty();
    });

    test('dictation adds to the text, and cancelling a second try shows no error', async ({ page }) => {
      const phone = await openFirstQuestion(page, platform, noticeAccepted);
      await firstName(page).fill('Ich wohne');
      await dictate(page, phone, 'seit März');
      await expect(firstName(page)).toHaveValue('Ich wohne seit März');

      await startListening(page, phone);
      await (platform === 'ios' ? button(page, 'Stop').click() : phone.speech.end());
      await expect(microphone(page)).toBeVisible();
      await expect(message(page)).toBeEmpty();
      await expect(firstName(page)).toHaveValue('Ich wohne seit März');
      expect(phone.callsTo('SpeechRecognition.start')[0]).toEqual(
        platform === 'ios'
          ? { language: 'de-DE', partialResults: true }
          : { language: 'de-DE', partialResults: false, popup: true },
      );
    });

    test('the third-party notice comes before any listening, until it is accepted', async ({ page }) => {
      const phone = await openFirstQuestion(page, platform, { dictationLanguage: 'uk-UA' });
      phone.confirm = () => false;
      await microphone(page).click();
      await expect
        .poll(() => phone.callsTo('Dialog.confirm'))
        .toMatchObject([
          { title: 'Dictation uses a third party', okButtonTitle: 'Continue', cancelButtonTitle: 'Cancel' },
        ]);
      expect(phone.calls.filter(({ plugin }) => plugin === 'SpeechRecognition')).toEqual([]);

      phone.confirm = () => true;
      await dictate(page, phone, 'Олена');
      await expect(firstName(page)).toHaveValue('Олена');
      await reopenDraft(page, phone);
      await startListening(page, phone);
      expect(phone.callsTo('Dialog.confirm')).toHaveLength(2);
      expect(phone.callsTo('SpeechRecognition.start')[1].language).toBe('uk-UA');
    });

    test('says when dictation is unavailable, and when the connection is to blame', async ({ page }) => {
      const phone = await openFirstQuestion(page, platform, noticeAccepted);
      const repair = phone.fail('SpeechRecognition.start', 'Speech recognition service is not available.');
      await microphone(page).click();
      await expect(message(page)).toContainText('Dictation unavailable');

      repair();
      phone.online = false;
      await startListening(page, phone);
      await phone.speech.end(4);
      await expect(message(page)).toHaveText('No connection – try again later.');
      await expect(firstName(page)).toBeEditable();
    });

    test('words that arrive after the question changed are dropped', async ({ page }) => {
      const phone = await openFirstQuestion(page, platform, noticeAccepted);
      await startListening(page, phone);
      await next(page);
      await phone.speech.say('zu spät');
      await expect.poll(() => phone.speech.listening).toBe(false);

      await button(page, 'Back').click();
      await expect(firstName(page)).toHaveValue('');
      await dictate(page, phone, 'Olena');
      await expect(firstName(page)).toHaveValue('Olena');
    });

    test('with voice input off there is no microphone button', async ({ page }) => {
      await openFirstQuestion(page, platform, { voiceEnabled: false });
      await expect(firstName(page)).toBeVisible();
      await expect(button(page, 'Dictate')).toHaveCount(0);
    });
  });
}

test.describe('only on android', () => {
  test('without a speech service nothing is started', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'android', noticeAccepted);
    phone.speech.available = false;
    await microphone(page).click();
    await expect(message(page)).toContainText('Dictation unavailable');
    expect(phone.callsTo('SpeechRecognition.start')).toEqual([]);
  });

  test('without a popup the app listens by itself, until the speaker or Stop ends it', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'android', noticeAccepted);
    phone.speech.hasPopup = false;
    await dictate(page, phone, 'Olena');
    await expect(firstName(page)).toHaveValue('Olena');

    await startListening(page, phone);
    phone.speech.finalResult = 'Maria';
    await button(page, 'Stop').click();
    await expect(firstName(page)).toHaveValue('Olena Maria');

    await startListening(page, phone);
    await phone.speech.end();
    await expect(message(page)).toContainText('Nothing was understood');
    expect(phone.speech.hasCrashed).toBe(false);
  });
});

test.describe('only on ios', () => {
  test("the dictation language counts, not the phone's", async ({ page }) => {
    const phone = await openFirstQuestion(page, 'ios', noticeAccepted);
    phone.speech.phoneLanguage = 'fa-IR';
    await dictate(page, phone, 'Olena');
    await expect(firstName(page)).toHaveValue('Olena');

    phone.speech.languages = ['fa-IR'];
    await microphone(page).click();
    await expect(message(page)).toContainText('cannot take dictation in this language');
    expect(phone.speech.listening).toBe(false);
  });

  test('a denied microphone that only start() reports is explained', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'ios', noticeAccepted);
    Object.assign(phone.speech, { recognition: 'granted', microphone: 'denied' });
    await microphone(page).click();
    await expect(button(message(page), 'Open settings')).toBeVisible();
    expect(phone.callsTo('SpeechRecognition.start')).toHaveLength(1);
  });

  test('partial results replace each other, and the final one after Stop counts', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'ios', noticeAccepted);
    await startListening(page, phone);
    await phone.speech.say('An');
    await phone.speech.say('Anna');
    await expect(firstName(page)).toHaveValue('Anna');
    phone.speech.finalResult = 'Anna Maria';
    await button(page, 'Stop').click();
    await expect(firstName(page)).toHaveValue('Anna Maria');
  });

  test('the microphone closes by itself when nothing is heard', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'ios', noticeAccepted);
    await startListening(page, phone);
    await page.clock.fastForward('00:30');
    await expect(message(page)).toContainText('Nothing was understood');
    expect(phone.speech.listening).toBe(false);
  });

  test('another field takes the microphone over, and typing or switching apps closes it', async ({ page }) => {
    const phone = await openFirstQuestion(page, 'ios', noticeAccepted);
    await startListening(page, phone);
    await phone.speech.say('Anna');
    await startListening(page, phone, 'lastName');
    await phone.speech.say('Kowal');
    await expect(field(page, 'lastName')).toHaveValue('Kowal');
    phone.speech.finalResult = 'Koval';
    await field(page, 'lastName').press('End');
    await field(page, 'lastName').press('a');
    await expect(microphone(page, 'lastName')).toBeVisible();
    await expect(field(page, 'lastName')).toHaveValue('Kowala');
    await expect(firstName(page)).toHaveValue('Anna');

    await startListening(page, phone);
    await phone.switchApps();
    await expect.poll(() => phone.speech.listening).toBe(false);
  });
});
