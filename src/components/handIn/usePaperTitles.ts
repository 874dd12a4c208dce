import type { PaperFile } from '../../interfaces/paper';
import { content } from '../../storage/bundledContent';
import { useLoaded } from '../state/useLoaded';

/** The printed titles of any papers, also of other applications; undefined while they load. */
export const usePaperTitles = (paperIds: string[]): string[] | undefined =>
  useLoaded(`titles ${paperIds.join()}`, () =>
    Promise.all(paperIds.map(async (id) => (await content.file<PaperFile>(`papers/${id}/paper`)).title)),
  );
