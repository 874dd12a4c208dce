import { userData } from '../../storage/appData';
import { completeLetter } from '../../storage/letterDrafts';
import { useOneAtATime } from '../../ui/useOneAtATime';
import type { OpenedDraft } from '../drafts/OpenDraft';
import { paths, useNavigation } from '../navigation';
import { saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { noticeTitle } from './letterTitle';

/** Completes a letter and goes on to hand it in. */
export function useFinishLetter({ draft, template }: OpenedDraft): () => Promise<void> {
  const { t } = useWording();
  const { open } = useNavigation();
  const oneAtATime = useOneAtATime();
  return () =>
    oneAtATime(async () => {
      const titleFor = (office: string) => noticeTitle(t, template.id, office);
      if (await saved(completeLetter(userData, draft, template, titleFor))) open(paths.handIn(draft.id));
    });
}
