import type { ReactNode } from 'react';

/** German text inside a page of any language. */
export function German({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <bdi lang="de" dir="ltr" className={className}>
      {children}
    </bdi>
  );
}
