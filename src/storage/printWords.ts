import type { PrintWords } from '../interfaces/printing';
import printFile from './content/print.json';

export const printWords = printFile as PrintWords;
