import type { Scope, Step } from '../../interfaces/interview';
import { joinValues, splitValues } from '../../utils/form/items';
import { onlyTheirs } from '../../utils/form/removal';
import { entryName, givenName } from '../../utils/text/wording';
import { confirm } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';

const listOf = ({ parent, list }: Scope): Step | undefined => list && parent?.steps.get(list.id);

/** Removes an entry with what was only its own, after one confirm that lists it. */
export function useRemoval(): (entry: Scope) => Promise<void> {
  const { t } = useWording();
  const { interview, edit } = useScreen();
  const describe = (entry: Scope) =>
    `• ${[t(`questions.${entry.list?.id ?? ''}.entry`), givenName(entry)].filter(Boolean).join(': ')}`;

  return async (entry) => {
    const theirs = onlyTheirs(interview, entry);
    const listed = [...entry.children, ...theirs].map(describe);
    const message = [
      t('question.removeWarning'),
      ...(listed.length > 0 ? ['', t('question.removeAlso'), ...listed] : []),
    ];
    const hasAnswers = [...entry.steps.values()].some((own) => own?.stored);
    const text = { title: entryName(t, entry), message: message.join('\n'), ok: t('question.remove') };
    if (hasAnswers && !(await confirm(text))) return;

    const gone = [entry, ...theirs];
    const stays = (id: string) => !gone.some(({ entryId }) => entryId === id);
    for (const list of new Set(gone.flatMap((one) => listOf(one) ?? []))) {
      edit(list, joinValues(splitValues(list.stored?.value).filter(stays)));
    }
  };
}
