import type { Paper, PaperFile } from '../interfaces/paper';
import type { ContentFiles } from '../interfaces/ports';
import type { LibraryFile } from '../interfaces/question';
import type { FormTemplate, Needed, SectionFile, TemplateFile } from '../interfaces/template';
import { assembleTemplate } from '../utils/form/assembleTemplate';
import { expandBlocks, type BoxFile } from '../utils/papers/boxBlocks';
import amounts from './content/amounts.json' with { type: 'json' };

export type ContentLoader = ReturnType<typeof createContentLoader>;

/**
 * Reads bundled content. The content validator has checked its shape, so it is not checked again on the phone.
 * `filesNear` gives at least the files whose path starts with a prefix.
 */
export function createContentLoader(filesNear: (prefix: string) => ContentFiles | Promise<ContentFiles>) {
  /** The files whose path starts with a prefix, in name order. */
  async function startingWith<Content>(prefix: string): Promise<Content[]> {
    const files = Object.entries(await filesNear(prefix)).filter(([path]) => path.startsWith(prefix));
    return Promise.all(files.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, load]) => load() as Promise<Content>));
  }

  async function file<Content>(name: string): Promise<Content> {
    const [found] = await startingWith<Content>(`${name}.json`);
    if (found === undefined) throw new Error(`No content file ${name}.json`);
    return found;
  }

  const fileOrFolder = async <Content>(name: string): Promise<Content[]> =>
    (await Promise.all([startingWith<Content>(`${name}.json`), startingWith<Content>(`${name}/`)])).flatMap(
      (all) => all,
    );

  async function template(id: string): Promise<FormTemplate> {
    const own = await file<TemplateFile>(`forms/${id}`);
    const [papers, library, sections] = await Promise.all([
      Promise.all((own.papers ?? []).map(paper)),
      Promise.all((own.library ?? []).map((pack) => startingWith<LibraryFile>(`library/${pack}/`))),
      Promise.all(
        own.sections.map(async (section) =>
          typeof section === 'string' ? fileOrFolder<SectionFile>(`sections/${section}`) : [section],
        ),
      ),
    ]);
    return assembleTemplate(own, sections.flat(), library.flat(), { papers, amounts });
  }

  async function paper(reference: string | Needed): Promise<Paper> {
    const id = typeof reference === 'string' ? reference : reference.id;
    const [own, boxes] = await Promise.all([
      file<PaperFile>(`papers/${id}/paper`),
      startingWith<BoxFile[]>(`papers/${id}/boxes`),
    ]);
    const repeat = typeof reference === 'string' ? own : reference;
    return {
      ...own,
      forEach: repeat.forEach,
      showIf: repeat.showIf,
      boxes: await expandBlocks(boxes.flat(), (name) => file(`blocks/${name}`)),
    };
  }

  return {
    file,
    fileOrFolder,
    template,
    proofs: async (form: FormTemplate): Promise<Needed[]> =>
      (await Promise.all((form.proofs ?? []).map((name) => fileOrFolder<Needed[]>(`proofs/${name}`)))).flat(2),
    texts: (language: string, pack: string): Promise<unknown[]> => startingWith(`text/${language}/${pack}/`),
  };
}
