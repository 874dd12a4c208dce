import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { DayLeaf } from '../../ui/DayLeaf';
import { languageOf } from '../../utils/text/languages';
import { useWording } from '../state/useWording';

export function Dated({ day, children }: { day: string; children: ReactNode }) {
  const { locale } = languageOf(useWording().language);
  const date = dayjs(day);
  return (
    <DayLeaf
      month={date.toDate().toLocaleDateString(locale, { month: 'short', calendar: 'gregory' })}
      day={date.date()}
    >
      {children}
    </DayLeaf>
  );
}
