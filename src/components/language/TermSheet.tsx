import { useState } from 'react';
import type { GlossaryTerm } from '../../interfaces/catalog';
import { inform } from '../shell/dialogs';
import { useLoaded } from '../state/useLoaded';
import { useWording } from '../state/useWording';

/** Explains one word of the glossary. */
export function TermSheet({ term: { id, term } }: { term: GlossaryTerm }) {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(true);
  const text = t(`glossary.${id}`);
  const Sheet = useLoaded(
    'sheet',
    () => import('../../ui/Sheet'),
    () => inform(term, text),
  )?.Sheet;
  return (
    Sheet && (
      <Sheet isOpen={isOpen} title={term} closeLabel={t('common.close')} onClose={() => setIsOpen(false)}>
        <p>{text}</p>
      </Sheet>
    )
  );
}
