import type { StoredDocument } from '../../interfaces/document';
import type { DraftWithAnswers, FormDraft } from '../../interfaces/draft';
import type { FormTemplate } from '../../interfaces/template';
import { questionsById, splitValues } from '../../utils/form/items';
import { MAX_ENTRIES } from '../../utils/form/limits';
import { StoreRefusal } from '../errors';
import { FORMAT_VERSION } from '../tables';
import type { UserData } from '../userData';
import type { Backup, DocumentWithContent, OpenedBackup, OrProblem } from './format';

/** Several times what forty people give. They keep a made-up file from stalling the migration. */
const MOST_ANSWERS = 30_000;
const LONGEST_VALUE = 20_000;

/** The documents that serve these drafts: their own, and those of their households. */
export async function documentsOf(data: UserData, drafts: FormDraft[]): Promise<StoredDocument[]> {
  const householdIds = [...new Set(drafts.map(({ householdId }) => householdId))];
  const lists = await Promise.all(householdIds.map((id) => data.documents.list(id)));
  return lists.flat().filter(({ draftId }) => !draftId || drafts.some(({ id }) => id === draftId));
}

/** A document that can no longer be opened is left out, so that it does not keep the rest from being saved. */
export async function gatherBackup(data: UserData, draftIds: string[], withDocuments = true) {
  const drafts = await data.readDrafts(({ id }) => draftIds.includes(id));
  const listed = withDocuments
    ? await documentsOf(
        data,
        drafts.map(({ draft }) => draft),
      )
    : [];
  const documents: DocumentWithContent[] = [];
  for (const document of listed) {
    try {
      documents.push({ ...document, content: await data.documents.read(document) });
    } catch (error) {
      if (!(error instanceof StoreRefusal && error.reason === 'documentLost')) throw error;
    }
  }
  return { drafts, documents, isWhole: documents.length === listed.length };
}

function hasOverfullList({ answers }: DraftWithAnswers, template: FormTemplate | undefined): boolean {
  const isList = (questionId: string) => template && questionsById(template).get(questionId)?.type === 'list';
  return answers.some(({ questionId, value }) => isList(questionId) && splitValues(value).length > MAX_ENTRIES);
}

const isAbsurd = ({ answers }: DraftWithAnswers): boolean =>
  answers.length > MOST_ANSWERS || answers.some(({ value }) => value.length > LONGEST_VALUE);

/** Brings an opened file into this format, and refuses one that the app could not show. */
export async function admitBackup(
  data: UserData,
  { formatVersion, drafts, documents }: OpenedBackup,
  templateOf: (id: string) => Promise<FormTemplate | undefined>,
): Promise<OrProblem<Backup>> {
  if (drafts.some(isAbsurd)) return 'tooManyEntries';
  const current =
    formatVersion < FORMAT_VERSION
      ? (await import('../migrations/migrateDrafts')).migrateDrafts(drafts, await data.readDrafts(() => true))
      : drafts;
  for (const id of new Set(current.map(({ draft }) => draft.templateId))) {
    const template = await templateOf(id);
    if (current.some((one) => one.draft.templateId === id && hasOverfullList(one, template))) return 'tooManyEntries';
  }
  return { drafts: current, documents };
}
