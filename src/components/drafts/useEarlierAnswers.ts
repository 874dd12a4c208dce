import { useEffect, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { AnswerIndex } from '../../interfaces/interview';
import { userData } from '../../storage/appData';

/** The answers of the draft that this one took over from, for as long as that draft exists. */
export function useEarlierAnswers({ takenOverFrom }: FormDraft): AnswerIndex | undefined {
  const [answers, setAnswers] = useState<AnswerIndex>();
  useEffect(() => {
    if (takenOverFrom) userData.readAnswers(takenOverFrom).then(setAnswers, () => undefined);
  }, [takenOverFrom]);
  return answers;
}
