import { parseArgs } from 'node:util';
import { stepKey } from '../src/utils/form/scope';
import { answerText } from '../src/utils/text/answerText';
import { screenLabel } from '../src/utils/text/wording';
import { boxValues, householdIds, readHousehold, runHousehold } from '../tests/support/households';
import { checkFiles } from './content/checkFiles';
import { checkForm, formIdsIn } from './content/checkForm';
import { checkRun, runAll, unknownTicks, unreached } from './content/checkHouseholds';
import { coverageRows } from './content/coverage';
import { contentFiles } from './content/diskContent';

async function printHousehold(id: string, formId: string): Promise<string[]> {
  const run = await runHousehold(id, formId);
  run.shown.forEach((screen, index) => {
    console.log(`${index + 1}. ${screenLabel(run.german.t, screen)}`);
    for (const step of screen.steps)
      console.log(`     ${stepKey(step)}: ${answerText(run.german, run.interview, step)}`);
  });
  for (const copy of run.filled) {
    console.log(`\n${copy.key}`);
    for (const [name, value] of Object.entries(boxValues(copy))) if (value) console.log(`     ${name}: ${value}`);
  }
  console.log(`\nProofs: ${run.proofs.map(({ key }) => key).join(', ')}`);
  return [...(await unknownTicks(run.household)), ...checkRun(run)];
}

async function checkForms(formIds: string[]): Promise<string[]> {
  const problems = await checkFiles(contentFiles);
  for (const id of householdIds())
    problems.push(...(await unknownTicks(readHousehold(id))).map((problem) => `${id}: ${problem}`));
  const runs = [];
  for (const formId of formIds) {
    problems.push(...(await checkForm(contentFiles, formId)));
    runs.push(...(await runAll(formId)));
  }
  for (const run of runs) {
    console.log(`${run.template.id}, ${run.id}: ${run.shown.length} screens, ${run.filled.length} papers`);
    problems.push(...checkRun(run).map((problem) => `${run.template.id}, ${run.id}: ${problem}`));
  }
  for (const formId of new Set(runs.map((run) => run.template.id))) problems.push(...(await unreached(formId, runs)));
  return problems;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { household: { type: 'string' }, coverage: { type: 'boolean' } },
});
if (values.coverage) console.log((await coverageRows()).join('\n'));
const problems = values.household
  ? await printHousehold(values.household, positionals[0] ?? '')
  : await checkForms(positionals.length > 0 ? positionals : formIdsIn(contentFiles));
console.log(problems.join('\n') || 'No problems.');
process.exitCode = problems.length > 0 ? 1 : 0;
