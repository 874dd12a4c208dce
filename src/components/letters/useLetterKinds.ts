import type { LetterKind } from '../../interfaces/received';
import { letterKinds } from '../../storage/letterKinds';
import { usePacks } from '../state/useWording';

/** The kinds of letter, once the texts of these pages are there. */
export const useLetterKinds = (): LetterKind[] | undefined =>
  usePacks('received', 'info', 'glossary') ? letterKinds : undefined;
