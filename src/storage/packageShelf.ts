import type { StoredDocument } from '../interfaces/document';
import type { FormDraft, Sending } from '../interfaces/draft';
import type { Departure, Package } from '../interfaces/package';
import type { PdfFile } from '../interfaces/printing';
import { alternatives, departuresIn, unnotedFiles } from '../utils/handIn/departures';
import type { UserData } from './userData';

export type PackageShelf = ReturnType<typeof packageShelf>;

/**
 * A draft's packages. One is kept as soon as it is made, because the system may end the app while the user is in the
 * office's portal, and the record has to hold the very files that went. Once it has left the app, only the user's word
 * removes it.
 */
export function packageShelf(
  data: UserData,
  { id: draftId, householdId }: Pick<FormDraft, 'id' | 'householdId'>,
  answersStamp: string,
) {
  const draft = () => data.state.getState().drafts.find(({ id }) => id === draftId);
  const own = async () => (await data.documents.list(householdId)).filter((one) => one.draftId === draftId);
  const unnoted = async () => unnotedFiles(await own(), draft() ?? { id: draftId });
  const unshared = async () => (await unnoted()).filter(({ details }) => !details?.leftAt);
  const isCurrent = ({ details }: StoredDocument) => details?.answersStamp === answersStamp;
  const ids = (some: readonly { id: string }[]) => some.map(({ id }) => id);

  async function remove(documents: StoredDocument[]): Promise<void> {
    if (documents.length > 0) await data.documents.remove(householdId, ids(documents));
  }

  async function filesOf(packageId: string): Promise<PdfFile[]> {
    const documents = (await own()).filter(({ kind, purpose }) => kind === 'package' && purpose === packageId);
    const read = async (one: StoredDocument) => new Uint8Array(await (await data.documents.read(one)).arrayBuffer());
    return Promise.all(documents.map(async (one) => ({ name: one.name ?? '', bytes: await read(one) })));
  }

  /** Replaces those that have not left, except the same content in another shape. */
  async function keep({ id, files, output, contentStamp, signatureStamp, isSigned }: Package): Promise<void> {
    if ((await own()).some(({ purpose }) => purpose === id)) return;
    const replaced = (await unshared()).filter(
      ({ details }) => details?.output === output || details?.contentStamp !== contentStamp,
    );
    const added = files.map(({ name, bytes }) => ({
      kind: 'package' as const,
      purpose: id,
      draftId,
      name,
      details: { output, contentStamp, signatureStamp, isSigned, answersStamp },
      content: new Blob([bytes.slice()], { type: 'application/pdf' }),
    }));
    await data.documents.add(householdId, added, ids(replaced));
  }

  const discard = async (departures: readonly Departure[]) =>
    remove((await unnoted()).filter(({ purpose }) => ids(departures).includes(purpose)));

  return {
    draftId,
    householdId,
    answersStamp,
    filesOf,
    keep,

    /** Never one of earlier answers. Without new signatures, a package that was signed earlier serves too. */
    async find(wanted: Pick<Package, 'output' | 'contentStamp' | 'signatureStamp'>): Promise<Package | undefined> {
      const found = (await unnoted())
        .filter(isCurrent)
        .reverse()
        .find(
          ({ details }) =>
            details?.output === wanted.output &&
            details.contentStamp === wanted.contentStamp &&
            (wanted.signatureStamp === '' || details.signatureStamp === wanted.signatureStamp),
        );
      if (!found) return undefined;
      const files = await filesOf(found.purpose);
      // It may have been discarded meanwhile.
      if (files.length === 0) return undefined;
      return { ...wanted, id: found.purpose, isSigned: found.details?.isSigned === true, files };
    },

    /** Called as it is shared or saved, since the app may not live to hear how that ended. Returns its undoing. */
    async markLeft({ id, inMemory, leftAt = '', proofKeys, isLater }: Departure): Promise<() => Promise<void>> {
      if (inMemory) await keep(inMemory);
      const files = (await unnoted()).filter(({ purpose }) => purpose === id);
      const label = (mark: StoredDocument['details']) =>
        data.documents.update(
          householdId,
          Object.fromEntries(files.map((one) => [one.id, { details: { ...one.details, ...mark } }])),
        );
      await label({ leftAt, proofKeys: JSON.stringify(proofKeys), isLater });
      return () => label({});
    },

    /** The user has said that these were not handed in. */
    discard,

    discardUnshared: async () => remove(await unshared()),

    discardOutdated: async () => remove((await unshared()).filter((one) => !isCurrent(one))),

    /** One write turns the package into a record. */
    async note(went: Departure, when: Pick<Sending, 'on' | 'route' | 'owed'>): Promise<void> {
      if (went.inMemory) await keep(went.inMemory);
      const sending: Sending = { ...when, id: went.id, isLater: went.isLater, answersStamp: went.answersStamp };
      const before = draft()?.sendings ?? [];
      // One of earlier answers left before any of today's answers, whichever is noted first.
      const after = before.filter((one) => went.answersStamp !== answersStamp && one.answersStamp === answersStamp);
      const sendings = [...before.filter((one) => !after.includes(one)), sending, ...after];
      const handedInOn = sendings[0] === sending ? sending.on : draft()?.handedInOn;
      await data.updateDraft(draftId, { sendings, handedInOn, handInStep: undefined });
    },

    /** After a note: what was made for the same handing-in, and did not go. */
    async discardAlternatives(went: Departure): Promise<void> {
      await discard(alternatives(departuresIn(await unnoted()), went));
      await remove((await unshared()).filter(({ details }) => details?.answersStamp === went.answersStamp));
    },

    /** Takes back a note, with its package and its receipt. */
    async forget(sendingId: string): Promise<void> {
      const sendings = draft()?.sendings?.filter(({ id }) => id !== sendingId) ?? [];
      await data.updateDraft(draftId, { sendings, handedInOn: sendings[0]?.on });
      await remove((await own()).filter(({ purpose }) => purpose === sendingId));
    },
  };
}
