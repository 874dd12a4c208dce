import { expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { knownBlocks } from '../../src/utils/household/knownLines';
import { write } from '../letters/support';
import { answerAll, readHousehold } from '../support/households';
import { knownFrom } from '../support/inTurn';

async function headingOver(interview, key) {
  const wording = await wordingFor('de', interview.template.library);
  const [{ heading }] = knownBlocks(wording, [knownFrom([interview]).get(key)]);
  return heading;
}

test('a job that a notice named does not stand under the notice’s question', async () => {
  const { interview } = await write('letter-job-ends', { bakery: { jobEnds: 'no' } });
  expect(await headingOver(interview, 'bakery/employerName')).toMatch(/^Wo ist .* angestellt\?$/);
});

test.each(['applicant/expenseKinds', '/city'])(
  '%s does not stand under another question of its screen in the estimate',
  async (key) => {
    const { answers } = readHousehold('estimate-mother');
    const applicant = { ...answers.applicant, expenseKinds: 'none' };
    const { interview } = answerAll(await content.template('estimate'), { answers: { ...answers, applicant } });
    expect(await headingOver(interview, key)).toBeUndefined();
  },
);
