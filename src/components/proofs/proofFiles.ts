import type { NeededProof } from '../../interfaces/filledPaper';
import { userData } from '../../storage/appData';
import { enclosedFor } from '../../storage/proofKinds';
import { today } from '../../utils/text/format';

/** The pages to enclose, in order, by the proof's key. A proof that has none is left out. */
export async function proofFiles(
  householdId: string,
  proofs: Pick<NeededProof, 'id' | 'key'>[],
): Promise<Record<string, Blob[]>> {
  const documents = await userData.documents.list(householdId);
  const files: Record<string, Blob[]> = {};
  for (const proof of proofs) {
    const enclosed = enclosedFor(documents, proof, today());
    if (enclosed.length > 0) files[proof.key] = await Promise.all(enclosed.map(userData.documents.read));
  }
  return files;
}
