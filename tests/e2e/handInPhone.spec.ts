import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { WHY_SKIPPED, hasForms, recordOf } from '../pdf/support/forms';
import { textOf } from '../pdf/support/readPdf';
import { blankFile } from '../pdf/support/standIns';
import { button, heading, householdDraft, NOW, storedValues } from './support/app';
import { goToStep, pickRoute } from './support/handIn';
import { emulatePhone, platforms } from './support/phone';

const pathOf = (id) => new URL(recordOf(id).url).pathname;

/** Stands in for the authority: the main form has moved, and the annex fails once. */
async function startAuthority() {
  const [main, annex] = await Promise.all([blankFile('KG1'), blankFile('KG1-AnK')]);
  const requested = [];
  const server = createServer(({ url }, response) => {
    const isFirstTry = !requested.includes(url);
    requested.push(url);
    if (url === pathOf('KG1')) response.writeHead(302, { location: '/moved.pdf' }).end();
    else if (url === '/moved.pdf') response.end(main);
    else if (isFirstTry || url !== pathOf('KG1-AnK')) response.writeHead(503).end('Wartung');
    else response.end(annex);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { server, requested, origin: `http://127.0.0.1:${server.address().port}` };
}

/** The native HTTP client, which follows redirects and answers in Base64, sent to the stand-in instead. */
const httpClient = (origin, platform) => ({
  async get({ url, headers }) {
    const response = await fetch(origin + new URL(url).pathname, { headers });
    const body = Buffer.from(await response.arrayBuffer());
    const base64 = body.toString('base64').replace(/.{1,76}/g, platform === 'android' ? '$&\n' : '$&');
    return { url: response.url, status: response.status, headers: {}, data: response.ok ? base64 : String(body) };
  },
});

test.skip(!hasForms, WHY_SKIPPED);

for (const platform of platforms) {
  test(`${platform}: downloads the office's whole set, retries, shares and cleans up`, async ({ page }) => {
    const { server, requested, origin } = await startAuthority();
    try {
      const phone = await emulatePhone(page, platform, { CapacitorHttp: httpClient(origin, platform) });
      const draft = await householdDraft('couple-two-children', 'kindergeld', { id: 'household', status: 'complete' });
      for (const entry of Object.entries(storedValues([draft]))) phone.preferences.set(...entry);
      await page.clock.setFixedTime(NOW);
      await page.goto('/draft/household/hand-in');

      await expect(page.getByText('From www.arbeitsagentur.de')).toContainText('sees your IP address');
      expect(requested).toEqual([]);

      await button(page, 'Download the blank forms').click();
      await expect(page.getByRole('alert')).toContainText(/Anlage Kind.*The download did not work/, {
        timeout: 30_000,
      });
      await button(page, 'Download the blank forms').click();
      await expect(button(page, 'Download again')).toBeVisible({ timeout: 30_000 });
      const wholeSet = ['KG1', 'KG1-AnK', 'KiZ1', 'KiZ1-AnA', 'KiZ1-AnK'].map((id) => recordOf(id).url);
      const calls = phone.callsTo('CapacitorHttp.get');
      expect(calls.map(({ url }) => url).sort()).toEqual([...wholeSet, ...wholeSet].sort());
      for (const { headers, params, data } of calls) {
        expect({ headers, params, data }).toEqual({ headers: { 'Accept-Language': 'de' } });
      }

      await goToStep(page, 'Send');
      await pickRoute(page, 'By post');
      const share = button(page, 'Share, save or print');
      const mend = phone.fail('Filesystem.writeFile');
      await share.click({ timeout: 40_000 });
      await expect(page.getByRole('alert')).toContainText('could not be passed on');
      mend();
      phone.cancelsShare = true;
      await share.click();
      await expect.poll(() => phone.callsTo('Share.share')).toHaveLength(1);
      await expect(share).toBeEnabled();
      await expect(page.getByRole('alert')).toHaveCount(0);
      phone.cancelsShare = false;
      await share.click();
      await expect.poll(() => phone.shared).toHaveLength(1);
      const [[{ name, bytes }]] = phone.shared;
      expect(name).toBe('Antrag.pdf');
      expect(await textOf(bytes)).toMatch(/Şule.*Mia.*Can/s);

      const save = button(page, 'Save on this phone');
      await expect(save).toHaveCount(platform === 'android' ? 1 : 0);
      if (platform === 'android') {
        await save.click();
        await expect.poll(() => phone.saved).toEqual([{ name, bytes }]);
      }

      // A mail app may read the file long after the step was left.
      const exported = () => [...phone.files.keys()].filter((path) => path.startsWith('/CACHE/exports/'));
      await button(page, 'Back').click();
      await expect(heading(page)).toHaveText('Read and sign');
      await expect.poll(exported).toHaveLength(2);
      await page.clock.setFixedTime(new Date(NOW).getTime() + 3_600_000);
      await phone.emit('App', 'resume');
      await expect.poll(exported).toEqual([]);
    } finally {
      server.close();
    }
  });

  test(`${platform}: a download that hangs can be cancelled`, async ({ page }) => {
    const phone = await emulatePhone(page, platform, { CapacitorHttp: { get: () => new Promise(() => undefined) } });
    const draft = await householdDraft('couple-two-children', 'kindergeld', { id: 'household', status: 'complete' });
    for (const entry of Object.entries(storedValues([draft]))) phone.preferences.set(...entry);
    await page.clock.setFixedTime(NOW);
    await page.goto('/draft/household/hand-in');
    await button(page, 'Download the blank forms').click();
    await expect.poll(() => phone.callsTo('CapacitorHttp.get')).toHaveLength(1);
    await button(page, 'Cancel').click();
    await expect(button(page, 'Download the blank forms')).toBeEnabled();
    expect(phone.callsTo('CapacitorHttp.get')).toHaveLength(1);
  });
}
