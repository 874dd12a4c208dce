import type { FilledBox } from '../../../interfaces/filledPaper';
import type { PrintWords } from '../../../interfaces/printing';

const FIGURE = /\d[\d.]*,\d+( ?(EUR|Euro|€))?/g;

/** A box as an office can read it without the form beside it: amounts with their currency, and the caption in full. */
export function withoutForm(box: FilledBox, { fullCaptions }: PrintWords): FilledBox {
  const { caption, value, amounts = [] } = box;
  return {
    ...box,
    caption: caption
      .split(': ')
      .map((part) => fullCaptions[part] ?? part)
      .join(': '),
    value: value.replace(FIGURE, (figure) => (amounts.includes(figure) ? `${figure} EUR` : figure)),
  };
}
