import type { Translate } from '../../interfaces/ports';
import type { FormTemplate, TemplateFile } from '../../interfaces/template';
import { catalog, content } from '../../storage/bundledContent';
import { loadPacks } from '../../storage/texts';
import { useLoaded } from './useLoaded';

/** A template with its texts in the user's language. */
async function loadTemplate(id: string): Promise<FormTemplate> {
  const { library = [] } = await content.file<TemplateFile>(`forms/${id}`);
  const [template] = await Promise.all([content.template(id), loadPacks(['glossary', ...library])]);
  return template;
}

export const useTemplate = (id: string): FormTemplate | undefined =>
  useLoaded(`template ${id}`, () => loadTemplate(id));

export const catalogEntry = (id: string) => catalog.forms.find((form) => form.id === id);

export const formTitle = (t: Translate, id: string): string =>
  t(`forms.${id}.title`, { defaultValue: catalogEntry(id)?.title ?? id });
