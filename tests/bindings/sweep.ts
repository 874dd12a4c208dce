// Tries every exchange of two like fields on every paper, or on those named: `npm run bindings -- KDU`.
import { misfits } from './support/misfits';
import { mutationsOf, survives } from './support/mutants';
import { boundPapers, witnessesOf } from './support/papers';

const named = process.argv.slice(2);
const total = { tried: 0, survived: 0 };
for (const paper of boundPapers.filter(({ id }) => named.length === 0 || named.includes(id))) {
  const [{ boxes, places, record }] = witnessesOf(paper);
  // A check that already fails would seem to notice everything.
  const [misfit] = misfits(boxes, places);
  if (misfit) throw new Error(`${paper.id} ${misfit}`);
  const mutations = mutationsOf(boxes, record);
  const survivors = mutations.filter((mutation) => survives(boxes, places, mutation));
  console.log(`${paper.id}: ${mutations.length} exchanges, ${survivors.length} survive`);
  for (const survivor of survivors) console.log(`  ${JSON.stringify(survivor)}`);
  total.tried += mutations.length;
  total.survived += survivors.length;
}
console.log(`In all: ${total.tried} exchanges, ${total.survived} survive`);
process.exitCode = total.survived > 0 ? 1 : 0;
