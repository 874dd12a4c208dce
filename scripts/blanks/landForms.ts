import type { BlankRecord, Edition } from '../../src/interfaces/blank';

/** A form of the Länder, in `more/`. They share no layout, so each one's edition line and boxes are noted here. */
export interface LandForm extends Omit<BlankRecord, 'editions' | 'fields'> {
  file: string;
  edition: Pick<Edition, 'name' | 'line'>;
}

export const landForms: LandForm[] = [
  {
    id: 'UVG',
    file: 'unterhaltsvorschuss-berlin-2025-03',
    url: 'https://www.berlin.de/sen/jugend/familie-und-kinder/finanzielle-leistungen/unterhaltsvorschuss/antrag-uvg-anlage-2.pdf',
    edition: { name: '03/2025', line: 'Jug D 206 - Antrag auf Unterhaltsleistung nach dem UVG - (Stand 03/2025)' },
  },
  {
    id: 'WoG-BY',
    file: 'wohngeld-MZ-bayern-2023-01',
    url: 'https://www.stmb.bayern.de/assets/stmi/wohnen/wohngeld/35_mz_antrag_bildschirm.pdf',
    edition: { name: '01/2023', line: 'Stand: Januar 2023' },
    recipientField: 'Anschrift der Wohngeldbehörde',
    signatureBoxes: [
      {
        role: 'applicant',
        dateField: 'Ort, Datum, Erklärung',
        withTown: true,
        gap: 31,
        drop: -11,
        width: 220,
        height: 24,
      },
    ],
  },
  {
    id: 'WoG-MZ',
    file: 'wohngeld-MZ-uniform-2024-09',
    edition: { name: '09/2024' },
    recipientField: 'MZ1.3-MTF_AllgAnschWoGB',
    signatureBoxes: [
      { role: 'applicant', dateField: 'MZ1.3-DA_HinweisDatumUnterschrift', gap: -85, drop: 33, width: 195, height: 36 },
    ],
  },
];
