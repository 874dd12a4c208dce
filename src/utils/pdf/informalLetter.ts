import type { BoxNote, PdfFile, PrintPaper } from '../../interfaces/printing';
import { save } from './formFields';
import { PageWriter, TEXT_WIDTH } from './pageWriter';
import { gapsIn, newDocument, valueOrLine, type Press } from './press';

const SIZE = 11.5;
const CAPTION_WIDTH = 130;

/** The paper's title is the subject, and its boxes say who is writing. Date and signature are left to the user. */
export async function informalLetter(paper: PrintPaper, press: Press): Promise<{ file: PdfFile; notes: BoxNote[] }> {
  const { letter, letters, files } = press.words;
  const own = letters[paper.id];
  if (!own) throw new Error(`print.json has no letter ${paper.id}`);
  const document = await newDocument(paper.title);
  const writer = new PageWriter(document, await press.typeface.embedIn(document));
  const paragraph = (text: string, size = SIZE) => {
    writer.write({ text, size });
    writer.skip(SIZE * 0.8);
  };
  const lineToWriteOn = (caption: string, room: number) => {
    writer.skip(room);
    writer.rule(2, 0);
    writer.write({ text: caption, size: 9, muted: true });
  };

  for (const box of paper.boxes) {
    writer.write(
      { text: box.caption, size: SIZE, width: CAPTION_WIDTH, muted: true },
      { text: valueOrLine(box, press), size: SIZE, x: CAPTION_WIDTH, width: TEXT_WIDTH - CAPTION_WIDTH },
    );
    writer.skip(4);
  }
  writer.skip(20);
  paragraph(own.to);
  lineToWriteOn(letter.officeAddress, 12);
  writer.skip(24);
  paragraph(paper.title, 15);
  for (const text of [letter.greeting, ...own.body, letter.closing]) paragraph(text);
  lineToWriteOn(letter.signature, 30);
  lineToWriteOn(letter.receipt, 60);
  return { file: { name: files.letter, bytes: await save(document) }, notes: gapsIn(paper, press) };
}
