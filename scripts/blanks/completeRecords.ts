import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { BlankRecord, SignatureBox } from '../../src/interfaces/blank';
import { pageFingerprint } from '../../src/utils/pdf/check/pageContent';
import { checksum } from '../../src/utils/pdf/fingerprint';
import { openForm } from '../../src/utils/pdf/formFields';
import { blankRecords } from './records';

/** Measured on the five forms of 04/2026, which all have the same boxes. */
const JOBCENTER_BOX = { gap: 9, width: 243, height: 36 };
const JOBCENTER_DATES = { applicant: /^date(Anl)?UnterschriftPerson$/, guardian: /^date(Anl)?UnterschriftBetreuer$/ };

function officeFacts({ url, linePrefix, fields }: BlankRecord): Partial<BlankRecord> {
  const names = Object.keys(fields);
  if (!linePrefix?.startsWith('Jobcenter-')) {
    return {
      office: url?.startsWith('https://www.arbeitsagentur.de/') ? 'familienkasse' : undefined,
      applicationDateField: names.find((name) => name === 'zum_antrag_vom'),
    };
  }
  const signatureBoxes = (['applicant', 'guardian'] as const).flatMap((role): SignatureBox | [] => {
    const dateField = names.find((name) => JOBCENTER_DATES[role].test(name));
    return dateField ? { role, dateField, ...JOBCENTER_BOX } : [];
  });
  return { office: 'jobcenter', signatureBoxes, officeCaption: 'Tag der Antragstellung' };
}

/** The page fingerprints of each PDF that is held, by its checksum. */
async function fingerprintsIn(folder: string): Promise<Map<string, string[]>> {
  const found = new Map<string, string[]>();
  for (const subfolder of ['pdf', 'more']) {
    for (const name of readdirSync(join(folder, subfolder)).filter((one) => one.endsWith('.pdf'))) {
      const bytes = new Uint8Array(readFileSync(join(folder, subfolder, name)));
      const pages = (await openForm(bytes)).getPages();
      found.set(
        checksum(bytes),
        pages.map((page) => pageFingerprint(page)),
      );
    }
  }
  return found;
}

/** The records of the fields, with what is known of each paper's office and pages. */
export async function completeRecords(folder: string): Promise<BlankRecord[]> {
  const fingerprints = await fingerprintsIn(folder);
  return blankRecords(folder).map(({ fields, editions, ...record }) => ({
    ...officeFacts({ ...record, editions, fields }),
    ...record,
    editions: editions.map((edition) => ({ ...edition, fingerprints: fingerprints.get(edition.sha256) })),
    fields,
  }));
}
