import { expect, test } from '@playwright/test';
import { textOf } from '../pdf/support/readPdf';
import { householdDraft, openApp } from './support/app';
import { printFile } from './support/handIn';

for (const [household, form, printed] of [
  ['advance-widow', 'unterhaltsvorschuss', /Unterhaltsvorschussstelle.*Vogt, Ben.*Vogt, Mila/s],
  ['single-mother', 'bildung-teilhabe', /An das Jobcenter.*Lernförderung.*Schwimmen/s],
  ['single-mother', 'rundfunkbeitrag', /Beitragsservice.*50656 Köln.*123 456 789/s],
]) {
  test(`${household} prints ${form} for its office`, async ({ page }) => {
    const draft = await householdDraft(household, form, { id: 'household', status: 'complete' });
    await openApp(page, { drafts: [draft], path: '/draft/household/hand-in' });
    await expect(page.getByText('Nothing has been sent yet')).toBeVisible();
    expect(await textOf((await printFile(page)).bytes)).toMatch(printed);
  });
}
