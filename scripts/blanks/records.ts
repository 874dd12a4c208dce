import type { BlankRecord, Edition, RecordedField } from '../../src/interfaces/blank';
import { tooltipFingerprint } from '../../src/utils/pdf/fingerprint';
import {
  readBerlin,
  readDescribed,
  readSeen,
  type BerlinEntry,
  type DescribedInventory,
  type SeenInventory,
} from './inventories';
import { landForms, type LandForm } from './landForms';

const jobcenterSeenEarlier = ['HA', 'KDU', 'VM', 'EK'];
const jobcenterDescribed = ['WEP', 'KI', 'EKS', 'HG', 'VE', 'SV', 'MEB', 'UH1', 'UH2', 'UH3'];
const familienkasseFiles = {
  KG1: 'kindergeld-KG1-2025-09',
  'KG1-AnK': 'kindergeld-KG1-AnlageKind-2025-09',
  KiZ1: 'kinderzuschlag-KiZ1-2024-09',
  'KiZ1-AnA': 'kinderzuschlag-KiZ1-AnlageAntragsteller-2024-09',
  'KiZ1-AnK': 'kinderzuschlag-KiZ1-AnlageKind-2025-01',
};
export const berlinParts = {
  GruSi: 'antrag-grundsicherung',
  'Soz-Anlage1': 'anlage-1',
  'Soz-Anlage2': 'anlage-2',
  'Soz-Anlage3': 'anlage-3',
  'Soz-Anlage6': 'anlage-6',
};

const printedWithCells = ['IBAN', 'BIC'].map((name) => `Formular1[0].Seite-1[0].Frage-3[0].${name}[0]`);

const jobcenterLine = (id: string) => ({ linePrefix: `Jobcenter-${id} - `, outdatedBefore: '2026-04' });
const unlessEmpty = <T>(entries: [string, T][]) => (entries.length > 0 ? Object.fromEntries(entries) : undefined);

function seenEdition({ printedEdition, sha256, pages }: SeenInventory): Edition {
  const line = printedEdition.replace(/ \(.*/, '');
  return { name: line.replace(/.* - /, ''), line, sha256, pages };
}

function seenFields(seen: SeenInventory): BlankRecord['fields'] {
  const fields = seen.fields.map(({ name, type, tooltip, onStates }): [string, RecordedField] => [
    name,
    {
      type,
      states: type === 'radio' || (onStates && onStates.length > 1) ? onStates : undefined,
      tooltip: tooltipFingerprint(tooltip),
      cells: printedWithCells.includes(name) || undefined,
    },
  ]);
  return Object.fromEntries(fields);
}

function seenRecord(id: string, seen: SeenInventory): BlankRecord {
  return {
    id,
    url: seen.officialUrl,
    linePrefix: seen.printedEdition.replace(/ - .*/, ' - '),
    editions: [seenEdition(seen)],
    fields: seenFields(seen),
  };
}

function landRecord(folder: string, { file, edition, ...facts }: LandForm): BlankRecord {
  const seen = readSeen(folder, file, 'more');
  return { ...facts, editions: [{ ...edition, sha256: seen.sha256, pages: seen.pages }], fields: seenFields(seen) };
}

function earlierEdition(seen: SeenInventory, { comparison }: DescribedInventory): Edition {
  const states = comparison?.radioStatesChanged.map((radio): [string, Record<string, string>] => [
    radio.name,
    Object.fromEntries(radio.new.map((state, index) => [state, radio.old[index] ?? state])),
  ]);
  return {
    ...seenEdition(seen),
    renamed: unlessEmpty(comparison?.renamed.map((name) => [name.new, name.old]) ?? []),
    states: unlessEmpty(states ?? []),
  };
}

function describedRecord(id: string, described: DescribedInventory, earlier?: SeenInventory): BlankRecord {
  const lineFacts = jobcenterLine(id);
  const sha256 = described.sha256 ?? described.sha256Prefix;
  if (!sha256) throw new Error(`${id} has no checksum.`);
  const { edition: name, pages } = described;
  const current = { name, line: lineFacts.linePrefix + name, sha256, pages };
  const fields = described.fields.map(({ name, type, onStates, tooltipIn2026_04: tip }): [string, RecordedField] => [
    name,
    { type, states: onStates && Object.values(onStates), tooltip: tip && tooltipFingerprint(tip) },
  ]);
  return {
    id,
    url: described.officialUrl,
    ...lineFacts,
    editions: earlier ? [current, earlierEdition(earlier, described)] : [current],
    fields: Object.fromEntries(fields),
  };
}

/** The inventory holds the tooltip of a single field and of the first of a set, and none of a table's. */
function berlinFields(entry: BerlinEntry): [string, RecordedField][] {
  const { page, caption } = entry;
  if (entry.type === 'table') {
    return entry.rows.flatMap((row) => row.keys).map((key) => [key, { type: entry.cellType, page }]);
  }
  return ('instances' in entry ? entry.instances : [entry]).map(({ key, options = entry.options }, index) => [
    key,
    {
      type: entry.type,
      states: options?.map((option) => option.state),
      tooltip: caption && index === 0 ? tooltipFingerprint(caption, true) : undefined,
      page,
    },
  ]);
}

function berlinRecord(folder: string, id: string, partId: string): BlankRecord {
  const part = readBerlin(folder).parts.find((candidate) => candidate.id === partId);
  if (!part) throw new Error(`The Berlin inventory has no part ${partId}.`);
  const fields = part.sections.flatMap((section) => section.fields).flatMap(berlinFields);
  return { id, normalisedNames: true, editions: [], fields: Object.fromEntries(fields) };
}

export function blankRecords(folder: string): BlankRecord[] {
  const earlier = (id: string) => readSeen(folder, `jobcenter-${id}-2026-04`);
  return [
    ...jobcenterSeenEarlier.map((id) => describedRecord(id, readDescribed(folder, id), earlier(id))),
    ...jobcenterDescribed.map((id) => describedRecord(id, readDescribed(folder, id))),
    { ...seenRecord('WBA', earlier('WBA')), ...jobcenterLine('WBA') },
    ...Object.entries(familienkasseFiles).map(([id, file]) => seenRecord(id, readSeen(folder, file))),
    ...Object.entries(berlinParts).map(([id, part]) => berlinRecord(folder, id, part)),
    ...landForms.map((form) => landRecord(folder, form)),
  ];
}
