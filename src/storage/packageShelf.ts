import type { StoredDocument } from '../interfaces/document';
import type { FormDraft, Sending } from '../interfaces/draft';
import type { Output, PdfFile } from '../interfaces/printing';
import type { UserData } from './userData';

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

/** What is known of a package when it leaves the app. */
export interface Departure {
  /** The keys of the proofs whose pages it holds. */
  proofKeys: string[];
  isLater: boolean;
}

const leftAt = ({ details }: StoredDocument): string => String(details?.leftAt ?? '');

export type PackageShelf = ReturnType<typeof packageShelf>;

/**
 * A draft's packages. One is kept as soon as it is made, because the system may end the app while the user is in the
 * office's portal, and the record has to hold the very files that went.
 */
export function packageShelf(
  data: UserData,
  { id: draftId, householdId }: Pick<FormDraft, 'id' | 'householdId'>,
  answersStamp: string,
) {
  const draft = () => data.state.getState().drafts.find(({ id }) => id === draftId);
  const own = async () => (await data.documents.list(householdId)).filter((one) => one.draftId === draftId);
  const isSent = ({ purpose }: StoredDocument) => draft()?.sendings?.some(({ id }) => id === purpose);
  const isCurrent = ({ details }: StoredDocument) => details?.answersStamp === answersStamp;
  const unsent = async () => (await own()).filter((one) => one.kind === 'package' && !isSent(one));
  const ids = (documents: StoredDocument[]) => documents.map(({ id }) => id);

  /** Those that have left the app and are not yet noted, the latest first. */
  const departed = async () => (await unsent()).filter(leftAt).sort((a, b) => leftAt(b).localeCompare(leftAt(a)));

  /** The last of each shape to have left may be with the office already, so it waits for its note. */
  async function disposable(): Promise<StoredDocument[]> {
    const gone = await departed();
    const waits = ({ purpose, details }: StoredDocument) =>
      gone.find((one) => one.details?.output === details?.output)?.purpose === purpose;
    return (await unsent()).filter((one) => !waits(one));
  }

  async function remove(documents: StoredDocument[]): Promise<void> {
    if (documents.length > 0) await data.documents.remove(householdId, ids(documents));
  }

  async function filesOf(packageId: string): Promise<PdfFile[]> {
    const documents = (await own()).filter(({ kind, purpose }) => kind === 'package' && purpose === packageId);
    const read = async (one: StoredDocument) => new Uint8Array(await (await data.documents.read(one)).arrayBuffer());
    return Promise.all(documents.map(async (one) => ({ name: one.name ?? '', bytes: await read(one) })));
  }

  return {
    filesOf,

    /** Without new signatures, a package that was signed earlier serves too. */
    async find(wanted: Pick<Package, 'output' | 'contentStamp' | 'signatureStamp'>): Promise<Package | undefined> {
      const found = (await unsent())
        .filter(isCurrent)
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

    /** Replaces the unsent ones, except the same content for another route. */
    async keep({ id, files, ...details }: Package): Promise<void> {
      if ((await own()).some(({ purpose }) => purpose === id)) return;
      const replaced = (await disposable()).filter(
        (one) => one.details?.output === details.output || one.details?.contentStamp !== details.contentStamp,
      );
      const label = { kind: 'package', purpose: id, draftId } as const;
      const added = files.map(({ name, bytes }) => ({
        ...label,
        name,
        details: { ...details, answersStamp },
        content: new Blob([bytes.slice()], { type: 'application/pdf' }),
      }));
      await data.documents.add(householdId, added, ids(replaced));
    },

    /** Called as it is shared or saved, since the app may not live to hear how that ended. Returns its undoing. */
    async markLeft(packageId: string, { proofKeys, isLater }: Departure): Promise<() => Promise<void>> {
      const mark = { leftAt: new Date().toISOString(), proofKeys: JSON.stringify(proofKeys), isLater };
      // Its forerunner of the same shape has been overtaken, whatever the clock says.
      const all = await unsent();
      const output = all.find(({ purpose }) => purpose === packageId)?.details?.output;
      const sameShape = all.filter(({ details }) => details?.output === output);
      const relabel = (change: (one: StoredDocument) => StoredDocument['details']) =>
        data.documents.update(
          householdId,
          Object.fromEntries(sameShape.map((one) => [one.id, { details: { ...one.details, ...change(one) } }])),
        );
      await relabel(({ purpose }) => (purpose === packageId ? mark : { leftAt: '' }));
      return () => relabel((one) => ({ leftAt: leftAt(one) }));
    },

    /** Files that are not kept here have left since, so none of these is known to be the one that went. */
    async unmarkAll(): Promise<void> {
      const labels = (await departed()).map(
        ({ id, details }) => [id, { details: { ...details, leftAt: '' } }] as const,
      );
      await data.documents.update(householdId, Object.fromEntries(labels));
    },

    /** The package that went by a route of this shape. Files for an upload may also have been printed, or the reverse. */
    async lastToLeave(output: Output, isLater: boolean): Promise<{ id: string; proofKeys: string[] } | undefined> {
      const gone = (await departed()).filter(({ details }) => details?.isLater === isLater);
      const isWhole = ({ details }: StoredDocument) => ![output, details?.output].includes('forOnlineForm');
      const found = gone.find(({ details }) => details?.output === output) ?? gone.find(isWhole);
      return found && { id: found.purpose, proofKeys: JSON.parse(String(found.details?.proofKeys)) as string[] };
    },

    discardUnshared: async () => remove(await disposable()),

    discardUnsent: async () => remove(await unsent()),

    discardOutdated: async () => remove((await unsent()).filter((one) => !isCurrent(one))),

    /** One write turns the package with this sending's id into a record. */
    note: (sending: Sending) =>
      data.updateDraft(draftId, {
        sendings: [...(draft()?.sendings ?? []), sending],
        handedInOn: draft()?.sendings?.length ? draft()?.handedInOn : sending.on,
        handInStep: undefined,
      }),

    /** Takes back a note, with its package and its receipt. */
    async forget(sendingId: string): Promise<void> {
      const sendings = draft()?.sendings?.filter(({ id }) => id !== sendingId) ?? [];
      await data.updateDraft(draftId, { sendings, handedInOn: sendings[0]?.on });
      await remove((await own()).filter(({ purpose }) => purpose === sendingId));
    },
  };
}
