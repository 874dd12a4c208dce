import dayjs from 'dayjs';
import type { StoredDocument } from '../interfaces/document';
import type { NeededProof } from '../interfaces/filledPaper';
import type { ProofKind, ProofKinds } from '../interfaces/proofKind';
import file from './content/proofKinds.json' with { type: 'json' };

export const proofKinds = file as ProofKinds;

/** What a proof's documents are kept under, whichever application asks for it. */
export function purposeOf({ id, key }: Pick<NeededProof, 'id' | 'key'>): string {
  return (proofKinds.proofs[id]?.sameAs ?? id) + key.slice(id.length);
}

export const kindOf = (purpose: string): ProofKind => proofKinds.proofs[purpose.replace(/:.*/, '')] ?? {};

export const dayOf = ({ date, createdAt }: StoredDocument): string => date ?? dayjs(createdAt).format('YYYY-MM-DD');

/** Last year's bank statements must not go into a renewal unseen. */
export const isStale = (document: StoredDocument, today: string): boolean =>
  document.kind === 'proof' &&
  !kindOf(document.purpose).lasting &&
  dayjs(today).diff(dayOf(document), 'day') > proofKinds.currentForDays;

export const documentsFor = (documents: StoredDocument[], proof: Pick<NeededProof, 'id' | 'key'>) =>
  documents.filter(({ kind, purpose }) => kind === 'proof' && purpose === purposeOf(proof));

/** Those of a household's documents that go into a package for this proof. */
export const enclosedFor = (documents: StoredDocument[], proof: Pick<NeededProof, 'id' | 'key'>, today: string) =>
  documentsFor(documents, proof).filter((document) => !isStale(document, today));
