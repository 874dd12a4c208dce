import { useEffect } from 'react';
import { dateInWords } from '../../utils/input/monthNames';
import { formatAmount, today } from '../../utils/text/format';
import { useWording } from '../state/useWording';
import { countryOptions } from './countries';

const PAUSE_MS = 150;

/** The first use of each `Intl` format takes longer than a whole Next, so it happens while a question is being read. */
export function useWarmFormats(): void {
  const wording = useWording();
  useEffect(() => {
    const uses = [
      () => formatAmount(0),
      () => dateInWords(today(), wording.language),
      () => countryOptions(wording, false),
    ];
    const timers = uses.map((format, index) => setTimeout(format, PAUSE_MS * (index + 1)));
    return () => timers.forEach(clearTimeout);
  }, [wording]);
}
