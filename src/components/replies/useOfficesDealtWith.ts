import type { Household } from '../../interfaces/household';
import type { TemplateFile } from '../../interfaces/template';
import { content } from '../../storage/bundledContent';
import { senderById } from '../../storage/correspondence';
import { useLoaded } from '../state/useLoaded';

/** The offices of a household's applications and of the letters it got, and those whose address it has noted. */
export function useOfficesDealtWith(household: Household | undefined): string[] | undefined {
  const drafts = household?.drafts ?? [];
  const formIds = [...new Set(drafts.map(({ templateId }) => templateId))].sort();
  const forms = useLoaded(`form files ${formIds.join()}`, () =>
    Promise.all(formIds.map((id) => content.fileOrFolder<TemplateFile>(`forms/${id}`))),
  );
  return (
    forms && [
      ...forms
        .flat()
        .flatMap(({ handIn = [] }) => handIn.flatMap(({ office }) => (typeof office === 'string' ? office : []))),
      ...drafts.flatMap(({ officeAddress }) => officeAddress?.officeId ?? []),
      ...drafts.flatMap(({ received }) => senderById(received?.sender)?.office ?? []),
    ]
  );
}
