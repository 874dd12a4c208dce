import { Encrypter, generateIdentity, identityToRecipient } from 'age-encryption';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { anyDraft, anyText } from '../../../tests/support/anyDraft';
import { everyDraft, failCalls, memoryStore, page, pagesOf, startOn } from '../../../tests/support/memoryStore';
import { ask, templateOf } from '../../../tests/support/templates';
import { saveAnswers, startDraft } from '../draftActions';
import { admitBackup, gatherBackup } from './contents';
import { decryptBackup, encryptBackup } from './encryption';
import { encodeBackup, inspectFile, LARGEST_BACKUP_BYTES, LARGEST_INDEX_BYTES } from './format';
import { importBackup } from './importBackup';
import { isSamePassword, isTooShort } from './password';
import { planImport } from './planImport';

const PASSWORD = 'grüne Tür am Hof';
const QUICK = 2;
const template = templateOf([ask('name', 'text')]);
const named = (value) => [{ questionId: 'name', reply: { value } }];
const copyTitle = (title) => `${title} (copy)`;
const only = (drafts) => ({ drafts, documents: [] });
const fileOf = (drafts, password = PASSWORD) => encryptBackup(only(drafts), password, QUICK);
const payloadOf = (drafts) => encodeBackup(only(drafts));
const importDrafts = (data, drafts) => importBackup(data, only(drafts), copyTitle);

async function ageFile(text) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(PASSWORD);
  encrypter.setScryptWorkFactor(QUICK);
  return new Blob([await encrypter.encrypt(new Uint8Array(await new Blob([text]).arrayBuffer()))]);
}

it('restores every draft exactly after export, Delete all data and import', async () => {
  const anyDrafts = fc.uniqueArray(anyDraft, { selector: ({ draft }) => draft.id, maxLength: 6 });
  const roundTrip = fc.asyncProperty(anyDrafts, anyText, async (drafts, password) => {
    const store = memoryStore();
    const data = await startOn(store);
    await data.addDrafts(drafts);
    const before = await everyDraft(await startOn(store));
    const file = await fileOf(await everyDraft(data), password);
    await data.deleteAll();
    expect(store.values.size).toBe(0);
    expect(await importBackup(data, await decryptBackup(file, password), copyTitle)).toBe(drafts.length);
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
    expect((await planImport(data, only(drafts))).arrivals.map(({ fate }) => fate)).toEqual(['same', 'copy']);
    expect([await importDrafts(data, drafts), await importDrafts(data, drafts)]).toEqual([1, 0]);
    expect(await contents()).toEqual(['Renamed: Olena', 'B: Changed', 'B (copy): Yıldız']);
    const copy = (await everyDraft(data))[2];
    expect(copy.answers[0].draftId).toBe(copy.draft.id);
  });

  it('tells a new draft from another of the same title', async () => {
    await data.deleteAll();
    await startDraft(data, template, 'A', named('Someone else'));
    await importDrafts(data, drafts);
    expect(await contents()).toEqual(['A: Someone else', 'A (2): Olena', 'B: Yıldız']);
  });

  it('keeps two clients of the same day apart, and adds each once', async () => {
    const { title, createdAt } = drafts[0].draft;
    drafts = drafts.map(({ draft }) => ({ draft: { ...draft, title, createdAt }, answers: [] }));
    await data.deleteAll();
    for (const one of [...drafts, ...drafts]) await importDrafts(data, [one]);
    const stored = data.state.getState().drafts;
    expect(stored.map((one) => [one.title, one.householdId])).toEqual([
      ['A', drafts[0].draft.id],
      ['A (2)', drafts[1].draft.id],
    ]);
  });

  it('does not add a draft again whose copy is all that is left', async () => {
    await saveAnswers(data, drafts[0].draft.id, template, named('Changed'));
    await importDrafts(data, drafts);
    await data.deleteDraft(drafts[0].draft.id);
    expect(await importDrafts(data, drafts)).toBe(0);
  });

  it('keeps a draft that differs only in a field that it does not know of', async () => {
    drafts[0].draft = { ...drafts[0].draft, addedLater: { way: 'post' } };
    expect([await importDrafts(data, drafts), await importDrafts(data, drafts)]).toEqual([1, 0]);
    expect((await everyDraft(await startOn(store)))[2].draft).toMatchObject({ addedLater: { way: 'post' } });
  });

  it.each([
    [40, true],
    [41, false],
    [5000, false],
  ])('admits a list of %i entries only within the limit', async (length, fits) => {
    const withList = templateOf([ask('name', 'list')]);
    drafts[0].answers = [{ ...drafts[0].answers[0], value: Array.from({ length }, (_, n) => `p${n}`).join() }];
    const admitted = await admitBackup(data, await decryptBackup(await fileOf(drafts), PASSWORD), async () => withList);
    expect(admitted).toEqual(fits ? only(drafts) : 'tooManyEntries');
  });

  describe('and documents', () => {
    let a, b;
    const backupOf = async (ids) =>
      decryptBackup(await encryptBackup(await gatherBackup(data, ids), PASSWORD, QUICK), PASSWORD);

    beforeEach(async () => {
      [a, b] = drafts.map(({ draft }) => draft.id);
      const details = { way: 'post', isCopy: true };
      await data.documents.add(a, [page('one\0'), page(''), page('sent', { kind: 'package', draftId: a, details })]);
      await data.documents.add(b, [page('other')]);
    });

    it('restores them with their labels, once', async () => {
      const [backup, listed] = [await backupOf([a, b]), await data.documents.list(a)];
      await data.deleteAll();
      for (let round = 0; round < 2; round++) await importBackup(data, backup, copyTitle);
      expect(await data.documents.list(a)).toEqual(listed);
      expect([await pagesOf(data, a), await pagesOf(data, b)]).toEqual([['one\0', '', 'sent'], ['other']]);
    });

    it('holds nothing of another household or draft', async () => {
      const sibling = await startDraft(data, template, 'C', [], { householdId: a });
      const { documents } = await backupOf([sibling]);
      expect(await Promise.all(documents.map(({ content }) => content.text()))).toEqual(['one\0', '']);
    });

    it('saves the rest when one can no longer be opened, and says so', async () => {
      store.bytes.delete([...store.bytes.keys()][0]);
      expect(await gatherBackup(data, [a])).toMatchObject({ isWhole: false, documents: { length: 2 } });
    });

    it('refuses a file whose documents do not match their list', async () => {
      const backup = await gatherBackup(data, [a]);
      const payload = encodeBackup(backup);
      const changed = (fields) => encodeBackup({ ...backup, documents: [{ ...backup.documents[0], ...fields }] });
      for (const content of [payload.slice(0, -1), changed({ id: '../key' }), changed({ householdId: b })]) {
        expect(await decryptBackup(await ageFile(content), PASSWORD)).toBe('damaged');
      }
    });

    it('adds nothing if a household would get too many pages', async () => {
      const backup = await backupOf([a, b]);
      await data.deleteHousehold(a);
      await data.documents.add(b, [page('thick', { pages: 300 })], [backup.documents.at(-1).id]);
      await expect(importBackup(data, backup, copyTitle)).rejects.toMatchObject({ reason: 'tooManyPages' });
      expect(await contents()).toEqual(['B: Yıldız']);
    });
  });

  it('adds nothing if one draft cannot be stored', async () => {
    await data.deleteAll();
    failCalls(store, new RegExp(`^set answers:${drafts[1].draft.id}`));
    await expect(importDrafts(data, drafts)).rejects.toThrow();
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
    for (const content of ['%PDF-1.7', payloadOf(drafts), await toKey.encrypt('x'), absurd]) {
      expect(await inspectFile(new Blob([content]))).toBe('foreign');
    }
    expect(await inspectFile({ size: LARGEST_BACKUP_BYTES + 1 })).toBe('tooLarge');
  });

  it('names what is wrong inside a file', async () => {
    const [one] = drafts;
    const withId = (id) => ({ draft: { ...one.draft, id }, answers: [] });
    for (const [content, problem] of [
      ['A letter', 'foreign'],
      ['{"app":"other","formatVersion":1,"drafts":[]}', 'foreign'],
      ['{"app":"antragshilfe","formatVersion":3,"cases":{}}', 'newer'],
      [payloadOf([one, { draft: {}, answers: [] }]), 'damaged'],
      [payloadOf([one, one]), 'damaged'],
      [payloadOf([withId('../settings')]), 'damaged'],
      [payloadOf([{ ...withId('other'), answers: one.answers }]), 'damaged'],
    ]) {
      expect(await decryptBackup(await ageFile(content), PASSWORD), content).toBe(problem);
    }
  });

  it('makes no file that it would refuse to open', async () => {
    drafts[0].draft = { ...drafts[0].draft, title: 'x'.repeat(LARGEST_INDEX_BYTES) };
    expect(await fileOf(drafts)).toBe('tooLarge');
  });
});

describe('a password', () => {
  it.each([
    ['grüne Tür', 'gru\u0308ne Tu\u0308r'],
    ['grüne Tür', ' grüne\u00a0 Tür '],
    ["Mar'iana -- 1985", 'Mar’iana — １９８５'],
    ['كليد 1985', '\u200fکلید ۱۹۸۵'],
  ])('opens as “%s” what was locked as “%s”', async (typed, first) => {
    expect(await decryptBackup(await fileOf([], first), typed)).toMatchObject(only([]));
  });

  it('keeps its capitals, accents and inner spaces', () => {
    for (const other of ['Grüne Tür', 'grune Tur', 'grüneTür']) expect(isSamePassword('grüne Tür', other)).toBe(false);
  });

  it('is not made long enough by spaces', () => {
    expect([isTooShort('  abc      def '), isTooShort('abcde fghi')]).toEqual([true, false]);
  });
});
