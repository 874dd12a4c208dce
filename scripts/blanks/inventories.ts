import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FieldType } from '../../src/interfaces/blank';

/** `pdf/*.fields.json` and `more/*.fields.json`: read from the PDF beside it. */
export interface SeenInventory {
  printedEdition: string;
  officialUrl: string;
  pages: number;
  sha256: string;
  fields: { name: string; type: FieldType; tooltip: string; onStates?: string[] }[];
}

/** `described/jobcenter-*.names.json`. */
export interface DescribedInventory {
  edition: string;
  officialUrl: string;
  pages: number;
  sha256?: string;
  sha256Prefix?: string;
  fields: { name: string; type: FieldType; onStates?: Record<string, string>; tooltipIn2026_04?: string }[];
  comparison?: {
    renamed: { old: string; new: string }[];
    radioStatesChanged: { name: string; old: string[]; new: string[] }[];
  } | null;
}

interface BerlinField {
  key: string;
  options?: { state: string }[];
}

/** One field, the same field for several people, or a table. */
export type BerlinEntry = { page: number; caption: string | null } & (
  | ({ type: FieldType } & BerlinField)
  | { type: FieldType; options?: BerlinField['options']; instances: BerlinField[] }
  | { type: 'table'; cellType: FieldType; rows: { keys: string[] }[] }
);

export interface BerlinInventory {
  parts: { id: string; sections: { fields: BerlinEntry[] }[] }[];
}

const read = (...path: string[]): unknown => JSON.parse(readFileSync(join(...path), 'utf8'));

export const readSeen = (folder: string, file: string, subfolder = 'pdf') =>
  read(folder, subfolder, `${file}.fields.json`) as SeenInventory;

export const readDescribed = (folder: string, id: string) =>
  read(folder, 'described', `jobcenter-${id}-2026-10.names.json`) as DescribedInventory;

export const readBerlin = (folder: string) =>
  read(folder, 'described', 'sozialamt-berlin.inventory.json') as BerlinInventory;
