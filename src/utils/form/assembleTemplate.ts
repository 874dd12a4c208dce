import type { LibraryFile } from '../../interfaces/question';
import type { FormTemplate, Item, ItemFile, SectionFile, TemplateFile } from '../../interfaces/template';
import { withBorrowedOptions } from './borrowedOptions';

/** Puts a template's sections in order and completes each question from the library. */
export function assembleTemplate(
  file: TemplateFile,
  sections: SectionFile[],
  library: LibraryFile[],
  { papers, amounts }: Pick<FormTemplate, 'papers' | 'amounts'>,
): FormTemplate {
  const facts = new Map(library.flatMap((part) => Object.entries(part.questions ?? {})));
  const conditions = Object.fromEntries([...library, file].flatMap((part) => Object.entries(part.conditions ?? {})));

  const complete = (item: ItemFile): Item => {
    if (!('id' in item)) return { ...item, questions: item.questions.map(complete) };
    const fact = facts.get(item.id);
    const type = item.type ?? fact?.type;
    if (!type) throw new Error(`${file.id}: question ${item.id} is not in its library`);
    return withBorrowedOptions({ ...fact, ...item, type, questions: item.questions?.map(complete) }, facts);
  };

  return {
    ...file,
    papers,
    amounts,
    conditions,
    rules: Object.fromEntries([...library, ...sections, file].flatMap((part) => Object.entries(part.rules ?? {}))),
    sections: sections
      .map((section, index) => ({ order: index, ...section, questions: section.questions.map(complete) }))
      .sort((a, b) => a.order - b.order),
  };
}
