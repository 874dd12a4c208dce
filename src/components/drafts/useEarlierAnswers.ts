import { useEffect, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { AnswerIndex } from '../../interfaces/interview';
import { userData } from '../../storage/appData';
import { content } from '../../storage/bundledContent';
import { evaluate } from '../../utils/form/evaluate';
import { visibleAnswers } from '../../utils/takeOver/visibleAnswers';
import { today } from '../../utils/text/format';

/** The answers of the draft that this one took over from, for as long as that draft exists. */
export function useEarlierAnswers({ takenOverFrom }: FormDraft): AnswerIndex | undefined {
  const [answers, setAnswers] = useState<AnswerIndex>();
  useEffect(() => {
    const source = userData.state.getState().drafts.find(({ id }) => id === takenOverFrom);
    if (!source) return;
    Promise.all([content.template(source.templateId), userData.readAnswers(source.id)]).then(
      ([template, stored]) => setAnswers(visibleAnswers(evaluate(template, stored, today()))),
      () => undefined,
    );
  }, [takenOverFrom]);
  return answers;
}
