import { useEffect, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { AnswerIndex } from '../../interfaces/interview';
import { today } from '../../utils/text/format';

/** What the household's other drafts know, for a draft that began with a review. A hint may fail to come. */
export function useEarlierAnswers({ id, householdId, reviewed }: FormDraft): AnswerIndex | undefined {
  const [answers, setAnswers] = useState<AnswerIndex>();
  useEffect(() => {
    if (!reviewed) return;
    Promise.all([import('../../storage/knownFacts'), import('../../utils/household/factsFor')])
      .then(async ([{ readKnowledge }, { asAnswers }]) =>
        asAnswers((await readKnowledge(householdId, today(), id)).known.values()),
      )
      .then(setAnswers, () => undefined);
  }, [id, householdId, reviewed]);
  return answers;
}
