import { useState } from 'react';
import type { Change, FormDraft } from '../../interfaces/draft';
import type { FormTemplate } from '../../interfaces/template';
import { userData } from '../../storage/appData';
import { startDraft } from '../../storage/draftActions';
import { useOneAtATime } from '../../ui/useOneAtATime';
import { readTitle, titleExcess, uniqueTitle } from '../../utils/text/draftTitle';
import { formatDate, today } from '../../utils/text/format';
import { saved } from '../shell/dialogs';
import { paths, useNavigation } from '../navigation';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { justStarted } from './useDiscardIfEmpty';

/** The title of a draft to be, and `start`, which stores it once and opens its first question. */
export function useNewDraft(template: FormTemplate) {
  const { t } = useWording();
  const navigation = useNavigation();
  const [usualTitle] = useState(() =>
    uniqueTitle(
      `${formTitle(t, template.id)} ${formatDate(today())}`,
      userData.state.getState().drafts.map((draft) => draft.title),
    ),
  );
  const [title, setTitle] = useState(usualTitle);
  const oneAtATime = useOneAtATime();

  const start = (changes?: Change[], extra?: Partial<FormDraft>) =>
    oneAtATime(async () => {
      if (titleExcess(title) > 0) return;
      const draftId = startDraft(userData, template, readTitle(title, usualTitle), changes, extra);
      if (!(await saved(draftId))) return;
      justStarted.add(await draftId);
      navigation.replace(paths.question(await draftId));
      return 'left';
    });

  return { title, setTitle, start };
}
