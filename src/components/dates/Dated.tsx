import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { DayLeaf } from '../../ui/DayLeaf';
import { shortMonth } from '../../utils/input/monthNames';
import { useWording } from '../state/useWording';

export function Dated({ day, children }: { day: string; children: ReactNode }) {
  const { language } = useWording();
  return (
    <DayLeaf month={shortMonth(day, language)} day={dayjs(day).date()}>
      {children}
    </DayLeaf>
  );
}
