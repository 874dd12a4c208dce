import type { BlankRecord } from './blank';
import type { FilledBox } from './filledPaper';

/** An official PDF, emptied of whatever was entered in it. */
export interface Blank {
  paperId: string;
  /** Its name, if it is one of the record's editions; else what the page prints, if anything. */
  edition?: string;
  bytes: Uint8Array;
}

export type RefusalCause =
  | 'tooLarge'
  | 'notPdf'
  | 'damaged'
  | 'password'
  | 'scan'
  | 'noFields'
  | 'writtenOn'
  | 'outdated'
  | 'changed'
  | 'otherForm';

/** Why a file cannot be filled, and which paper it is where that is known. */
export interface Refusal {
  cause: RefusalCause;
  paperId?: string;
  edition?: string;
}

/** A run of text that is part of a page, with the start of its baseline. */
export interface PrintedText {
  text: string;
  page: number;
  x: number;
  y: number;
}

/** `content/print.json`: the German that the app prints, whatever the language of its screens. */
export interface PrintWords extends Record<'madeWith' | 'page' | 'name' | 'row', string> {
  /** From the longest to the shortest; a box gets the first that fits. */
  seeOverflow: string[];
  overflow: Record<'title' | 'intro', string>;
  sheet: Record<
    'title' | 'notOfficial' | 'intro' | 'unfinished' | 'missing' | 'byHand' | 'notAsked' | 'sign' | 'proofs',
    string
  >;
  files: Record<'answerSheet' | 'forPrinting' | 'letter', string>;
  letter: Record<'greeting' | 'closing' | 'officeAddress' | 'signature' | 'receipt', string>;
  /** By the id of the letter's paper. */
  letters: Record<string, { to: string; body: string[] }>;
}

/** One copy of a paper, as plain data that a worker can receive. */
export interface PrintPaper {
  key: string;
  id: string;
  title: string;
  forName?: string;
  whereToSign?: string;
  boxes: FilledBox[];
}

/** An application in German. */
export interface PrintJob {
  title: string;
  applicantName?: string;
  /** DD.MM.YYYY */
  date: string;
  papers: PrintPaper[];
  proofs: { text: string; forName?: string; ticked: boolean }[];
  blanks: { blank: Blank; record: BlankRecord }[];
}

/** A box that the user has to look at before handing the paper in. */
export interface BoxNote {
  paperKey: string;
  box: FilledBox;
  kind: 'missing' | 'onPaper' | 'unprintable' | 'noField' | 'overflow';
}

export interface PdfFile {
  name: string;
  bytes: Uint8Array;
}

export interface PrintResult {
  answerSheet: PdfFile;
  /** The filled official forms, which can still be edited in a PDF viewer. */
  forms: (PdfFile & { paperKey: string })[];
  /** All of `forms` in one file, with the values fixed to the pages. */
  forPrinting?: PdfFile;
  notes: BoxNote[];
}
