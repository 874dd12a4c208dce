import type { Doubt } from '../../interfaces/interview';
import type { Translate } from '../../interfaces/ports';
import { doubtsAbout, doubtText } from '../../utils/form/doubts';
import { stepKey } from '../../utils/form/scope';
import { previewOf, type Preview, type Visit } from '../../utils/form/screenEdits';
import { joined } from '../../utils/text/direction';
import { questionLabel, scopeName } from '../../utils/text/wording';
import { confirm } from '../shell/dialogs';

const doubtsOn = ({ interview, screen }: Preview): Doubt[] =>
  screen?.steps.flatMap((step) => doubtsAbout(interview, step)) ?? [];

const identity = ({ step, textKey }: Doubt) => `${stepKey(step)} ${textKey} ${step.value ?? ''}`;

/** A doubt that was there on arrival has been put before. One that blocks is put every time. */
export function newDoubts(arrival: Visit, leaving: Preview): Doubt[] {
  const doubts = doubtsOn(leaving);
  const known = doubts.length > 0 ? doubtsOn(previewOf(arrival, new Map())).map(identity) : [];
  return doubts.filter((doubt) => doubt.blocks || !known.includes(identity(doubt)));
}

export function askToKeep(t: Translate, doubts: Doubt[]): Promise<boolean> {
  const paragraphs = doubts.map((doubt) => {
    const { question, scope } = doubt.step;
    const subject = joined(t, [scopeName(t, scope), questionLabel(t, question, scope)]);
    return `${subject}\n${doubtText(t, doubt)}`;
  });
  return confirm({
    title: t('question.doubtTitle'),
    message: paragraphs.join('\n\n'),
    ok: t('question.keep'),
    cancel: t('question.fix'),
  });
}

export const askToDiscard = (t: Translate): Promise<boolean> =>
  confirm({
    title: t('question.invalidTitle'),
    message: t('question.invalidText'),
    ok: t('question.discard'),
    cancel: t('question.fix'),
  });
