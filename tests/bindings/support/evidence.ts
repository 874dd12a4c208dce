import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readBerlin } from '../../../scripts/blanks/inventories';
import { berlinParts } from '../../../scripts/blanks/records';
import { readJson } from '../../../scripts/content/diskContent';
import { bytesOf, formsFolder, hasForms, officialFiles, recordOf } from '../../pdf/support/forms';
import { readPages, widgetsOf } from '../../pdf/support/readPdf';
import { printedWords, wordsBeside } from './printedWords';

// A place is a text field, or one state of a tick box: `{ field, state, isMark, item, row, label, words }`. `label` is what stands
// right beside a tick, `words` all that is known of it. Places are listed in reading order.

const SAME_LINE = 7;

const isMark = (type) => type === 'radio' || type === 'checkbox';
const rowIn = (tooltip) => (/Zeile (\d+)$/.exec(tooltip ?? '')?.slice(1) ?? []).map((row) => row - 1)[0];
const spaced = (name) => name.replace(/\[\d+]/g, '').replace(/([a-zß])([A-Z\d])/g, '$1 $2');
const lastPart = (name) => spaced(name.split(/(?<!\\)\./).at(-1));

function inReadingOrder(places) {
  const top = ({ rect }) => rect[3];
  const middle = ({ rect }) => (rect[1] + rect[3]) / 2;
  const lines = [];
  for (const place of [...places].sort((a, b) => a.page - b.page || middle(b) - middle(a))) {
    const [first] = lines.at(-1) ?? [];
    const gap =
      first?.page === place.page && Math.min(middle(first) - middle(place), Math.abs(top(first) - top(place)));
    if (gap !== false && gap < SAME_LINE) lines.at(-1).push(place);
    else lines.push([place]);
  }
  return lines.flatMap((line) => line.sort((a, b) => a.rect[0] - b.rect[0]));
}

function seenPlaces({ path, fields }) {
  const pages = printedWords(path);
  const places = fields.flatMap(({ name, type, tooltip, onStates = [], widgets, ...first }) => {
    const item = /^(\d+) ?-/.exec(tooltip ?? '')?.[1] ?? /\.(?:Punkt|Frage)-(\d)/.exec(name)?.[1];
    const words = `${(tooltip ?? '').replace(/^\d+ ?-( Option \d+ von \d+)?/, '')} ${lastPart(name)}`;
    if (type === 'button' || type === 'signature') return [];
    if (!isMark(type)) return { field: name, item, row: rowIn(tooltip), words, page: first.page, rect: first.rect };
    return (onStates.length > 1 ? widgets : [first]).map(({ page, rect, onState }) => {
      const label = wordsBeside(pages[page - 1], rect);
      return {
        field: name,
        state: onState,
        item,
        page,
        rect,
        isMark: true,
        label,
        words: `${words} ${label} ${onState ?? ''}`,
      };
    });
  });
  return inReadingOrder(places);
}

/** The field lists in `more/` do not say where each state of a tick box stands, so pdf.js reads that from the file. */
async function withWidgets(file) {
  const all = widgetsOf(await readPages(bytesOf(file.path)));
  const widgetsNamed = (name) =>
    all.filter((one) => one.name === name).map(({ page, rect, state }) => ({ page, rect, onState: state }));
  return { ...file, fields: file.fields.map((field) => ({ ...field, widgets: widgetsNamed(field.name) })) };
}

const files = hasForms ? [...officialFiles('pdf'), ...(await Promise.all(officialFiles('more').map(withWidgets)))] : [];

const describedPlaces = ({ fields }) =>
  fields.flatMap(
    ({
      name,
      type,
      question,
      caption,
      part,
      column,
      monthColumn,
      tooltipIn2026_04: tooltip,
      onStates,
      pairingUncertain,
    }) => {
      const words = [caption, part, column, tooltip?.replace(/^\d+ ?-( Option \d+ von \d+)?/, ''), spaced(name)].join(
        ' ',
      );
      const place = {
        field: name,
        item: question?.toString(),
        row: monthColumn && monthColumn - 1,
        words,
        isMark: isMark(type),
        isOffLimits: pairingUncertain,
      };
      return onStates ? Object.entries(onStates).map(([label, state]) => ({ ...place, state, label })) : place;
    },
  );

const isPerson = (heading) => /Personenziffer|Vater|Mutter/.test(heading);

function berlinFields(entry) {
  if (entry.type !== 'table')
    return (
      entry.instances?.map((one, index) => ({ ...entry, ...one, row: isPerson(one.for) ? undefined : index })) ?? entry
    );
  return entry.rows.flatMap(({ caption, keys }) =>
    keys.map((key, index) => ({ key, caption, for: entry.columns[index] })),
  );
}

const berlinPlaces = ({ sections }) =>
  sections.flatMap(({ number, fields }) =>
    fields.flatMap(berlinFields).flatMap(({ key, type, caption, printed, options, ...more }) => {
      const words = [more.for, caption, printed, key.replaceAll('_', ' ')].join(' ');
      const place = {
        field: key,
        item: number?.replace(/\.$/, ''),
        words,
        isMark: isMark(type),
        row: more.row,
        isOffLimits: more.officeUseOnly,
      };
      if (type !== 'radio') return place;
      return options.map(({ state, label }) => ({ ...place, state, label, words: `${words} ${label}` }));
    }),
  );

/** Boxes bind to the names of a record's first edition. */
function underRecordedNames(places, { renamed = {}, states = {} }) {
  const recorded = (names, own) => Object.keys(names).find((name) => names[name] === own) ?? own;
  return places.map((place) => {
    const field = recorded(renamed, place.field);
    return { ...place, field, state: recorded(states[field] ?? {}, place.state) };
  });
}

/** What is known of a paper's fields from outside the app: one list of places for each edition seen or described. */
export function evidenceFor(paperId) {
  const found = (recordOf(paperId)?.editions ?? []).flatMap((edition) => {
    const file = files.find(({ sha256 }) => sha256 === edition.sha256);
    return file ? { edition: edition.name, places: underRecordedNames(seenPlaces(file), edition) } : [];
  });
  const path = join(formsFolder, 'described', `jobcenter-${paperId}-2026-10.names.json`);
  const described = existsSync(path) && readJson(path);
  if (described?.fields) found.push({ edition: described.edition, places: describedPlaces(described) });
  const part = readBerlin(formsFolder).parts.find(({ id }) => id === berlinParts[paperId]);
  if (part) found.push({ edition: 'described', places: berlinPlaces(part) });
  return found;
}
