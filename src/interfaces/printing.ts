import type { BlankRecord, SignerRole } from './blank';
import type { FilledBox } from './filledPaper';
import type { Box } from './paper';
import type { Needed } from './template';

/** An official PDF, emptied of whatever was entered in it. */
export interface Blank {
  paperId: string;
  /** Its name, if it is one of the record's editions; else what the page prints, if anything. */
  edition?: string;
  bytes: Uint8Array;
  /**
   * `downloaded` from the recorded address, or `verified` by checksum or page fingerprints. An `unverified` file may
   * hold someone's writing that was not found: the user has to look at it, and it serves one draft only.
   */
  trust: 'downloaded' | 'verified' | 'unverified';
  hadEntries?: boolean;
}

export type RefusalCause =
  | 'tooLarge'
  | 'inflates'
  | 'notPdf'
  | 'damaged'
  | 'password'
  | 'scan'
  | 'noFields'
  | 'writtenOn'
  | 'pageMissing'
  | 'extraPages'
  | 'merged'
  | 'ownOutput'
  | 'outdated'
  | 'translation'
  | 'changed'
  | 'otherForm';

/** Why a file cannot be used, and which paper it is where that is known. */
export interface FileRefusal {
  cause: RefusalCause;
  paperId?: string;
  edition?: string;
}

/** What the app's own papers say for one application. */
export interface ApplicationWords {
  subject: string;
  /** Follows the greeting, in the short letter and in the app's own application. */
  request: string[];
  /** Opens the cover sheet and the e-mail of papers that are no application. */
  coverIntro?: string;
  /** Who signs beside the applicant; the id is the role. */
  signers?: (Needed & Pick<Signer, 'declares'>)[];
  /** Numbers by which the office finds the case. */
  references?: Box[];
}

/** `content/print.json`: the German that the app prints, whatever the language of its screens. */
export interface PrintWords extends Record<'madeWith' | 'page' | 'name' | 'row' | 'emptyPage', string> {
  /** From the longest to the shortest; a box gets the first that fits. */
  seeOverflow: string[];
  overflow: Record<'title' | 'intro' | 'signatures', string>;
  sheet: Record<
    'title' | 'notOfficial' | 'intro' | 'unfinished' | 'missing' | 'byHand' | 'notAsked' | 'sign' | 'proofs',
    string
  >;
  own: Record<
    | 'notOfficial'
    | 'intro'
    | 'annexSubject'
    | 'annexIntro'
    | 'inPlaceOf'
    | 'edition'
    | 'follows'
    | 'declarationTitle'
    | 'declaration'
    | 'receipt',
    string
  >;
  cover: Record<'subject' | 'intro' | 'laterIntro' | 'announcedOn' | 'handedInOn' | 'enclosed' | 'toFollow', string> & {
    /** For enclosures that follow a letter. */
    afterLetter: Record<'laterIntro' | 'handedInOn', string>;
  };
  /** In the app's own application, in place of a caption that cannot be read without its form. */
  fullCaptions: Partial<Record<string, string>>;
  /** By a proof's id, what the office reads where the checklist's wording speaks to the user. */
  proofNames: Partial<Record<string, string>>;
  files: Record<'answerSheet' | 'forPrinting' | 'letter' | 'cover' | 'proof' | 'part', string>;
  letter: Record<'greeting' | 'closing' | 'date' | 'signature' | 'enclosures' | 'receipt', string> & {
    /** What the short letter says after the request. */
    short: string[];
  };
  signers: Record<SignerRole, string>;
  /** The lines of the applicant's address, the name first. */
  sender: Box[];
  /** Where the applicant signs. */
  town: Box;
  /** What every letter states about the applicant. */
  references: Box[];
  /** By the form's id. */
  applications: Record<string, ApplicationWords>;
}

export interface Signer {
  role: SignerRole;
  name?: string;
  /** What their signature means on the app's own application, if not just that the answers are true. */
  declares?: string;
  /** The drawn signature, cropped, on a transparent ground. Without it the place stays empty. */
  png?: Uint8Array;
}

/** In an address, an empty line is printed as a line to write on. */
export interface Letterhead {
  sender: string[];
  recipient: string[];
  town?: string;
  /** DD.MM.YYYY */
  date: string;
  references: { caption: string; value: string }[];
}

export interface Letter extends Letterhead {
  subject: string;
  /** Between the greeting and the closing, which are added. */
  paragraphs: string[];
  signers: Signer[];
  enclosures?: string[];
  /** Adds a place for the office to confirm receipt on a copy. */
  asksForReceipt?: boolean;
}

/** What a letter says; handing in adds the addresses, the date, the signatures and the enclosures. */
export interface LetterText extends Pick<Letter, 'subject' | 'paragraphs' | 'asksForReceipt'> {
  /** Names the file, so it names no person. */
  title: string;
  /** After those that every letter states. */
  references?: Letterhead['references'];
  /** Who signs beside the applicant. */
  signers?: Signer[];
}

/** One copy of a paper, as plain data that a worker can receive. */
export interface PrintPaper {
  /** It follows no official form. */
  isOwn?: boolean;
  key: string;
  id: string;
  title: string;
  edition?: string;
  forName?: string;
  whereToSign?: string;
  boxes: FilledBox[];
}

export interface PrintProof {
  text: string;
  forName?: string;
  /** The user has it on paper. */
  ticked: boolean;
  /** Upright JPEGs of one page each, and PDFs that `checkProofPdf` has accepted. With none, it is listed as to follow. */
  files: Blob[];
}

/** An application in German. With no papers, it is proofs that follow one that was handed in. */
export interface PrintJob {
  title: string;
  applicantName?: string;
  head: Letterhead;
  request: string[];
  coverIntro?: string;
  signers: Signer[];
  /** Takes the place of the cover sheet and the papers. */
  letter?: Pick<LetterText, 'subject' | 'paragraphs' | 'asksForReceipt'>;
  papers: PrintPaper[];
  proofs: PrintProof[];
  blanks: { blank: Blank; record: BlankRecord }[];
}

/**
 * - `papers`: one file to read before signing, with the filled forms and the app's own application for the rest.
 * - `forSending`: cover sheet, each of those papers and each proof as files of their own, none above 5 MB.
 * - `forPrinting`: the same in one file, each paper starting on a new sheet.
 * - `forOnlineForm`: the answer sheet to copy from, and each proof as a file to attach.
 * - `editable`: each official form with its fields, never signed.
 * - `answerSheet`: every answer by item, to copy from.
 */
export type Output = 'papers' | 'forSending' | 'forPrinting' | 'forOnlineForm' | 'editable' | 'answerSheet';

/** A box that the user has to look at before handing the paper in. `overflow`: the form has no room or no field for it. */
export interface BoxNote {
  paperKey: string;
  box: FilledBox;
  kind: 'missing' | 'onPaper' | 'unprintable' | 'overflow';
}

export interface PdfFile {
  name: string;
  bytes: Uint8Array;
}

export interface PrintResult {
  files: PdfFile[];
  notes: BoxNote[];
}
