import type { ReactNode } from 'react';

/** A leaf of a tear-off calendar beside some lines, which must name the day themselves. */
export function DayLeaf({ month, day, children }: { month: string; day: number; children: ReactNode }) {
  return (
    <div className="dated">
      <span className="day-leaf" aria-hidden>
        <span>{month}</span>
        <b>{day}</b>
      </span>
      <div className="row-text">{children}</div>
    </div>
  );
}
