import type { Output, PdfFile } from './printing';

/** A package as it leaves the app. Its signatures exist only as part of its pages. */
export interface Package {
  id: string;
  output: Output;
  /** Names what it holds, apart from the date and the signatures. */
  contentStamp: string;
  signatureStamp: string;
  /** Everyone who has to sign has done so on the screen. */
  isSigned: boolean;
  files: PdfFile[];
}

/** A package that may be with the office, and is not yet noted. */
export interface Departure {
  id: string;
  output: Output;
  answersStamp: string;
  /** When it was last shared or saved. One that is copied by hand never is. */
  leftAt?: string;
  /** The keys of the proofs whose pages it holds. */
  proofKeys: string[];
  /** Only proofs, after the application. */
  isLater: boolean;
  /** The package itself, if it may not be stored. */
  inMemory?: Package;
}
