import { useMemo } from 'react';
import type { BlankRecord } from '../../interfaces/blank';
import type { FilledPaper, NeededProof } from '../../interfaces/filledPaper';
import type { Interview } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';
import { content } from '../../storage/bundledContent';
import { offices } from '../../storage/printWords';
import { deliveryOf } from '../../utils/handIn/delivery';
import type { Delivery } from '../../interfaces/delivery';
import { fillPapers } from '../../utils/papers/fillPapers';
import { needed } from '../../utils/papers/neededPapers';
import { useLoaded } from '../state/useLoaded';
import { useGerman, usePacks } from '../state/useWording';

export interface Application {
  interview: Interview;
  german: Wording;
  delivery: Delivery;
  papers: FilledPaper[];
  proofs: NeededProof[];
  /** Of every form that the app knows, so that a picked file can be named even if it is not needed. */
  records: BlankRecord[];
}

/** What has to be handed in for these answers; undefined while it loads. */
export function useApplication(interview: Interview): Application | undefined {
  const { template } = interview;
  const isWorded = usePacks('handIn');
  const german = useGerman(template.library);
  const loaded = useLoaded(`papers ${template.id}`, () =>
    Promise.all([content.proofs(template), content.fileOrFolder<BlankRecord>('blanks')]),
  );
  return useMemo(() => {
    const delivery = deliveryOf(interview, offices);
    if (!delivery || !isWorded || !german || !loaded) return undefined;
    const [proofs, records] = loaded;
    return {
      interview,
      german,
      delivery,
      papers: fillPapers(interview, interview.template.papers, german),
      proofs: needed(interview, proofs),
      records,
    };
  }, [isWorded, german, loaded, interview]);
}
