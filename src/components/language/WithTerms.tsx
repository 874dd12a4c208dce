import { memo, useState, type KeyboardEvent } from 'react';
import type { GlossaryTerm } from '../../interfaces/catalog';
import { glossary } from '../../storage/bundledContent';
import { markTerms } from '../../utils/text/glossary';
import { TermSheet } from './TermSheet';

/** Bundled text whose glossary terms can be tapped. Needs the text pack `glossary`. */
export const WithTerms = memo(function WithTerms({ text }: { text: string }) {
  // Each tap makes a new sheet, also for the same term.
  const [tapped, setTapped] = useState<{ term: GlossaryTerm; taps: number }>();
  const explain = (term: GlossaryTerm) => setTapped({ term, taps: (tapped?.taps ?? 0) + 1 });
  function onKey(event: KeyboardEvent, term: GlossaryTerm): void {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    explain(term);
  }

  const pieces = markTerms(glossary, text).map(({ text: piece, term }) =>
    term ? (
      // A real button would not wrap with the line around it.
      <span
        key={term.id}
        className="term"
        role="button"
        lang="de"
        tabIndex={0}
        onClick={() => explain(term)}
        onKeyDown={(event) => onKey(event, term)}
      >
        {piece}
      </span>
    ) : (
      piece
    ),
  );
  return (
    <>
      {pieces}
      {tapped && <TermSheet key={tapped.taps} term={tapped.term} />}
    </>
  );
});
