import { useMemo } from 'react';
import type { BlankRecord } from '../../interfaces/blank';
import type { Delivery } from '../../interfaces/delivery';
import type { FormDraft } from '../../interfaces/draft';
import type { Interview } from '../../interfaces/interview';
import { content } from '../../storage/bundledContent';
import { lettersFile } from '../../storage/letterDrafts';
import { shortLetterDay } from '../../utils/handIn/shortLetters';
import { letterText } from '../../utils/letters/letterText';
import { ownProofs } from '../../utils/letters/notices';
import { fillPapers } from '../../utils/papers/fillPapers';
import { needed } from '../../utils/papers/neededPapers';
import type { Contents } from '../../utils/papers/printJob';
import { useLoaded } from '../state/useLoaded';
import { useUserState } from '../state/useUserState';
import { useGerman } from '../state/useWording';

export interface Application extends Contents {
  /** Of every form that the app knows, so that a picked file can be named even if it is not needed. */
  records: BlankRecord[];
}

/** What has to be handed in for these answers; undefined while it loads. */
export function useApplication(draft: FormDraft, interview: Interview, delivery: Delivery): Application | undefined {
  const { letterId } = draft;
  const { template } = interview;
  const announcedOn = useUserState(({ drafts }) => shortLetterDay(draft, drafts));
  const german = useGerman(template.library);
  const loaded = useLoaded(`papers ${template.id}`, () =>
    Promise.all([content.proofs(template), content.fileOrFolder<BlankRecord>('blanks')]),
  );
  return useMemo(() => {
    if (!german || !loaded) return undefined;
    const [proofs, records] = loaded;
    return {
      interview,
      german,
      delivery,
      papers: fillPapers(interview, interview.template.papers, german),
      proofs: ownProofs(letterId, needed(interview, proofs)),
      letter: letterText({ interview, german }, lettersFile),
      announcedOn,
      records,
    };
  }, [german, loaded, interview, delivery, letterId, announcedOn]);
}
