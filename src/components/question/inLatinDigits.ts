import { flushSync } from 'react-dom';
import { latinDigits } from '../../utils/input/cleanText';

/** Groups of Arabic digits would stand right to left, even in a left-to-right field. The caret stays where it is. */
export function inLatinDigits(typed: string, show: (text: string) => void): void {
  const latin = latinDigits(typed);
  const field = document.activeElement;
  if (latin === typed || !(field instanceof HTMLInputElement)) {
    show(latin);
    return;
  }
  const { selectionStart, selectionEnd } = field;
  flushSync(() => show(latin));
  field.setSelectionRange(selectionStart, selectionEnd);
}
