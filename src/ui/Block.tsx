import type { ReactNode } from 'react';

/** A part of a page under its own heading. */
export function Block({ title, children }: { title: ReactNode; children: ReactNode }) {
  return (
    <section className="stack tight">
      <h2>{title}</h2>
      {children}
    </section>
  );
}
