import type { LetterKind } from '../interfaces/received';
import file from './content/letterKinds.json';

export const letterKinds = file as LetterKind[];
