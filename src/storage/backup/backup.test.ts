import { Encrypter, generateIdentity, identityToRecipient } from 'age-encryption';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { everyDraft, failCalls, memoryStore, startOn } from '../../../tests/support/memoryStore';
import { ask, templateOf } from '../../../tests/support/templates';
import { saveAnswers, startDraft } from '../draftActions';
import { decryptBackup, encryptBackup } from './encryption';
import { encodeBackup, inspectFile, LARGEST_BACKUP_BYTES } from './format';
import { importDrafts, planImport } from './importDrafts';
import { isSamePassword, isTooShort } from './password';

const PASSWORD = 'grüne Tür am Hof';
const QUICK = 2;
const template = templateOf([ask('name', 'text')]);
const named = (value) => [{ questionId: 'name', reply: { value } }];
const copyTitle = (title) => `${title} (copy)`;
const fileOf = async (drafts, password = PASSWORD) => new Blob([await encryptBackup(drafts, password, QUICK)]);

async function ageFile(text) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(PASSWORD);
  encrypter.setScryptWorkFactor(QUICK);
  return new Blob([await encrypter.encrypt(text)]);
}

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('__proto__', '<b>x</b>', '$t(next)', '\ud800', ''),
);
const withOptional = (required, optional) =>
  fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required), noNullPrototype: true });
const anyAnswer = withOptional(
  { id: fc.uuid(), questionId: text, value: text, updatedAt: text },
  {
    entryId: fc.uuid(),
    waiver: fc.constantFrom('onPaper', 'notOwned'),
    shownOptions: fc.array(text),
    takenOver: fc.boolean(),
  },
);
const anyDraft = fc
  .record({
    draft: withOptional(
      {
        id: fc.uuid(),
        templateId: text,
        templateVersion: fc.nat(),
        title: text,
        status: fc.constantFrom('draft', 'complete'),
        currentQuestionId: fc.option(text),
        createdAt: text,
        updatedAt: text,
      },
      {
        currentEntryId: text,
        progress: fc.nat(100),
        takenOverFrom: fc.uuid(),
        tickedProofs: fc.array(text),
        handedInOn: text,
        awardEndsOn: text,
        remind: fc.boolean(),
      },
    ),
    answers: fc.array(anyAnswer),
  })
  .map(({ draft, answers }) => ({ draft, answers: answers.map((answer) => ({ ...answer, draftId: draft.id })) }));

it('restores every draft exactly after export, Delete all data and import', async () => {
  const anyDrafts = fc.uniqueArray(anyDraft, { selector: ({ draft }) => draft.id, maxLength: 6 });
  const roundTrip = fc.asyncProperty(anyDrafts, text, async (drafts, password) => {
    const store = memoryStore();
    const data = await startOn(store);
    await data.addDrafts(drafts);
    const before = await everyDraft(await startOn(store));
    const file = await fileOf(await everyDraft(data), password);
    await data.deleteAll();
    expect(store.values.size).toBe(0);
    expect(await importDrafts(data, await decryptBackup(file, password), copyTitle)).toBe(drafts.length);
    expect(await everyDraft(await startOn(store))).toStrictEqual(before);
  });
  await fc.assert(roundTrip, { seed: 6, numRuns: 150 });
});

describe('with two drafts in a file', () => {
  let store, data, drafts, file;
  const contents = async () =>
    (await everyDraft(await startOn(store))).map(({ draft, answers }) => `${draft.title}: ${answers[0].value}`);

  beforeEach(async () => {
    store = memoryStore();
    data = await startOn(store);
    await startDraft(data, template, 'A', named('Olena'));
    await startDraft(data, template, 'B', named('Yıldız'));
    drafts = await everyDraft(data);
    file = await fileOf(drafts);
  });

  it('shows nothing readable', async () => {
    expect(await file.text()).not.toMatch(/Olena|antragshilfe|name/);
  });

  it('skips an identical draft, and adds a different one once, as a copy', async () => {
    await data.updateDraft(drafts[0].draft.id, { title: 'Renamed', currentQuestionId: null });
    await saveAnswers(data, drafts[1].draft.id, template, named('Changed'));
    expect((await planImport(data, drafts)).map(({ fate }) => fate)).toEqual(['same', 'copy']);
    expect([await importDrafts(data, drafts, copyTitle), await importDrafts(data, drafts, copyTitle)]).toEqual([1, 0]);
    expect(await contents()).toEqual(['Renamed: Olena', 'B: Changed', 'B (copy): Yıldız']);
    const copy = (await everyDraft(data))[2];
    expect(copy.answers[0].draftId).toBe(copy.draft.id);
  });

  it('tells a new draft from another of the same title', async () => {
    await data.deleteAll();
    await startDraft(data, template, 'A', named('Someone else'));
    await importDrafts(data, drafts, copyTitle);
    expect(await contents()).toEqual(['A: Someone else', 'A (2): Olena', 'B: Yıldız']);
  });

  it('adds nothing if one draft cannot be stored', async () => {
    await data.deleteAll();
    failCalls(store, new RegExp(`^set answers:${drafts[1].draft.id}`));
    await expect(importDrafts(data, drafts, copyTitle)).rejects.toThrow();
    expect(await contents()).toEqual([]);
    expect([...store.values.values()].join()).not.toContain('Olena');
  });

  it('names a wrong password', async () => {
    expect(await decryptBackup(file, 'Grüne Tür am Hof')).toBe('wrongPassword');
  });

  it('names a file that is cut off anywhere, or changed', async () => {
    for (let size = 0; size < file.size; size += size < 200 ? 1 : 50) {
      expect(await decryptBackup(file.slice(0, size), PASSWORD), `${size} bytes`).toBe('damaged');
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    bytes[400] ^= 1;
    expect(await decryptBackup(new Blob([bytes]), PASSWORD)).toBe('damaged');
  });

  it('names a foreign file, an absurd work factor and a large file without the password', async () => {
    const toKey = new Encrypter();
    toKey.addRecipient(await identityToRecipient(await generateIdentity()));
    const absurd = (await file.text()).replace(` ${QUICK}\n`, ' 20\n');
    for (const content of ['%PDF-1.7', encodeBackup(drafts), await toKey.encrypt('x'), absurd]) {
      expect(await inspectFile(new Blob([content]))).toBe('foreign');
    }
    expect(await inspectFile(new Blob([file, new Uint8Array(LARGEST_BACKUP_BYTES)]))).toBe('tooLarge');
  });

  it('names what is wrong inside a file', async () => {
    const [one] = drafts;
    const withId = (id) => ({ draft: { ...one.draft, id }, answers: [] });
    for (const [content, problem] of [
      ['A letter', 'foreign'],
      ['{"app":"other","formatVersion":1,"drafts":[]}', 'foreign'],
      ['{"app":"antragshilfe","formatVersion":2,"cases":{}}', 'newer'],
      [encodeBackup([one, { draft: {}, answers: [] }]), 'damaged'],
      [encodeBackup([one, one]), 'damaged'],
      [encodeBackup([withId('../settings')]), 'damaged'],
      [encodeBackup([{ ...withId('other'), answers: one.answers }]), 'damaged'],
    ]) {
      expect(await decryptBackup(await ageFile(content), PASSWORD), content).toBe(problem);
    }
  });

  it('makes no file that it would refuse to open', async () => {
    drafts[0].draft = { ...drafts[0].draft, title: 'x'.repeat(LARGEST_BACKUP_BYTES) };
    expect(await encryptBackup(drafts, PASSWORD, QUICK)).toBe('tooLarge');
  });
});

describe('a password', () => {
  it.each([
    ['grüne Tür', 'gru\u0308ne Tu\u0308r'],
    ['grüne Tür', ' grüne\u00a0 Tür '],
    ["Mar'iana -- 1985", 'Mar’iana — １９８５'],
    ['كليد 1985', '\u200fکلید ۱۹۸۵'],
  ])('opens as “%s” what was locked as “%s”', async (typed, first) => {
    expect(await decryptBackup(await fileOf([], first), typed)).toEqual([]);
  });

  it('keeps its capitals, accents and inner spaces', () => {
    for (const other of ['Grüne Tür', 'grune Tur', 'grüneTür']) expect(isSamePassword('grüne Tür', other)).toBe(false);
  });

  it('is not made long enough by spaces', () => {
    expect([isTooShort('  abc      def '), isTooShort('abcde fghi')]).toEqual([true, false]);
  });
});
