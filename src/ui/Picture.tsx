import type { ReactNode } from 'react';
import type { PictureName } from '../interfaces/question';

const Lines = ({ x, y, widths }: { x: number; y: number; widths: number[] }) =>
  widths.map((width, row) => <rect key={row} className="print" x={x} y={y + row * 9} width={width} height="3" />);

/** The printed words to look for, and the marked number under them. */
const Marked = ({
  x,
  y,
  width,
  caption,
  value,
}: {
  x: number;
  y: number;
  width: number;
  caption: string;
  value: string;
}) => (
  <>
    <text x={x} y={y} className="caption">
      {caption}
    </text>
    <rect className="mark" x={x - 4} y={y + 5} width={width} height="20" rx="2" />
    <text x={x} y={y + 19} className="value">
      {value}
    </text>
  </>
);

const letter = <path className="paper" d="M10 135V6h260v129" />;
const card = <rect className="paper" x="36" y="4" width="208" height="127" rx="9" />;

const DRAWINGS: Record<PictureName, ReactNode> = {
  taxId: (
    <>
      {letter}
      <text x="24" y="25" className="sender">
        Bundeszentralamt für Steuern
      </text>
      <Lines x={24} y={44} widths={[58, 72, 48]} />
      <Marked x={146} y={52} width={116} caption="Identifikationsnummer" value="12 345 678 901" />
      <Lines x={24} y={98} widths={[230, 216, 226, 150]} />
    </>
  ),
  pensionNumber: (
    <>
      {letter}
      <Marked x={26} y={24} width={122} caption="Versicherungsnummer" value="12 010185 M 123" />
      <text x="160" y="24" className="sender">
        Deutsche
      </text>
      <text x="160" y="36" className="sender">
        Rentenversicherung
      </text>
      <Lines x={24} y={62} widths={[58, 72, 48]} />
      <Lines x={24} y={102} widths={[230, 216, 226]} />
    </>
  ),
  bgNumber: (
    <>
      {letter}
      <text x="24" y="25" className="sender">
        Jobcenter
      </text>
      <Lines x={24} y={44} widths={[58, 72, 48]} />
      <Marked x={146} y={52} width={116} caption="BG-Nummer" value="12345//0123456" />
      <Lines x={24} y={98} widths={[230, 216, 226, 150]} />
    </>
  ),
  iban: (
    <>
      {card}
      <Lines x={50} y={18} widths={[64]} />
      <rect className="print" x="50" y="34" width="28" height="22" rx="4" />
      <Marked x={47} y={78} width={194} caption="IBAN" value="DE12 3456 7890 1234 5678 90" />
      <Lines x={50} y={114} widths={[90]} />
    </>
  ),
  permit: (
    <>
      {card}
      <text x="112" y="22" className="sender">
        AUFENTHALTSTITEL
      </text>
      <circle className="print" cx="74" cy="58" r="15" />
      <path className="print" d="M48 106a26 28 0 0 1 52 0z" />
      <Lines x={112} y={36} widths={[96, 70, 110, 84]} />
      <Marked x={116} y={90} width={88} caption="Anmerkungen" value="§ 25 Abs. 2" />
    </>
  ),
};

/** A sketch of a letter or card, with the place of a number marked. What is printed on them is German. */
export function Picture({ name, label }: { name: PictureName; label: string }) {
  return (
    <figure className="picture">
      <svg viewBox="0 0 280 135" aria-hidden direction="ltr">
        {DRAWINGS[name]}
      </svg>
      <figcaption className="muted small">{label}</figcaption>
    </figure>
  );
}
