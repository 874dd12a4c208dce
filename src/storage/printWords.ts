import type { OfficesFile } from '../interfaces/delivery';
import type { PrintWords } from '../interfaces/printing';
import officesFile from './content/offices.json';
import printFile from './content/print.json';

export const printWords = printFile as PrintWords;
export const offices = officesFile as OfficesFile;
