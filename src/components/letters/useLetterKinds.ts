import type { LetterKind } from '../../interfaces/received';
import { content } from '../../storage/bundledContent';
import { useLoaded } from '../state/useLoaded';
import { usePacks } from '../state/useWording';

/** The kinds of letter, once they and the texts of these pages are there. */
export function useLetterKinds(): LetterKind[] | undefined {
  const kinds = useLoaded('letter kinds', () => content.file<LetterKind[]>('letterKinds'));
  return usePacks('received', 'info', 'glossary') ? kinds : undefined;
}
