import { PDFHexString, PDFName, PDFString, type PDFDocument, type PDFField } from '@cantoo/pdf-lib';
import type { BlankRecord, Edition, RecordedField } from '../../interfaces/blank';
import { normaliseName, tooltipFingerprint } from './fingerprint';
import { pageFinder, statesOf, typeOf } from './formFields';

const SHARE_NEEDED = 0.9;

export interface FieldMatch {
  /** The fields that are beyond doubt, by their name in the record. */
  fields: Map<string, PDFField>;
  /** How many of the recorded names occur at all, from 0 to 1. */
  shareOfNames: number;
  isFillable: boolean;
  /** Some field is on no page, so that its value would be stored but never shown. */
  isDetached: boolean;
}

export const stateIn = (edition: Edition | undefined, field: string, state: string): string =>
  edition?.states?.[field]?.[state] ?? state;

function tooltipOf(field: PDFField): string {
  const tooltip = field.acroField.dict.lookupMaybe(PDFName.of('TU'), PDFString, PDFHexString);
  return tooltip?.decodeText() ?? '';
}

/**
 * In a known edition a field is the recorded one if its name, type and states agree. In any other file the same name
 * may stand at another question, so its tooltip, and its page where one is recorded, must agree too.
 */
export function matchFields(document: PDFDocument, record: BlankRecord, edition: Edition | undefined): FieldMatch {
  const pageOf = pageFinder(document);
  const byName = new Map<string, PDFField[]>();
  for (const field of document.getForm().getFields()) {
    const name = record.normalisedNames ? normaliseName(field.getName()) : field.getName();
    byName.set(name, [...(byName.get(name) ?? []), field]);
  }

  function standsAtSameQuestion(field: PDFField, { tooltip, page }: RecordedField): boolean {
    if (tooltip === undefined && page === undefined) return false;
    const sameTooltip = !tooltip || tooltip === tooltipFingerprint(tooltipOf(field), record.normalisedNames);
    return sameTooltip && (!page || field.acroField.getWidgets().some((widget) => pageOf(widget) === page));
  }

  const fields = new Map<string, PDFField>();
  const recorded = Object.entries(record.fields);
  let namesFound = 0;
  for (const [name, expected] of recorded) {
    const [field, namesake] = byName.get(edition?.renamed?.[name] ?? name) ?? [];
    if (field) namesFound++;
    if (!field || namesake || typeOf(field) !== expected.type) continue;
    if (expected.states?.some((state) => !statesOf(field).includes(stateIn(edition, name, state)))) continue;
    if (edition || standsAtSameQuestion(field, expected)) fields.set(name, field);
  }
  return {
    fields,
    shareOfNames: namesFound / recorded.length,
    isFillable: fields.size / recorded.length >= SHARE_NEEDED,
    isDetached: [...fields.values()].some((field) => !field.acroField.getWidgets().every(pageOf)),
  };
}
