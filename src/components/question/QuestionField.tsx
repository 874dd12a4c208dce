import type { Step } from '../../interfaces/interview';
import { Field } from '../../ui/Field';
import { Option } from '../../ui/Option';
import { shownText, shownWaiver } from '../../utils/form/edits';
import { isApplicant, stepKey } from '../../utils/form/scope';
import { echoOf, isTyped, readInput } from '../../utils/input/readInput';
import { shortName } from '../../utils/text/names';
import { isHeading, questionLabel, screenLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { Doubts } from './Doubts';
import { EarlierAnswer } from './EarlierAnswer';
import { PickInput } from './PickInput';
import { HEADING_ID, useScreen } from './ScreenContext';
import { TypedInput } from './TypedInput';
import { useHelp } from './useHelp';
import { Said, Worded } from './Worded';

export function QuestionField({ step }: { step: Step }) {
  const { t, language } = useWording();
  const { interview, screen, edits, edit, showErrors } = useScreen();
  const help = useHelp(step);
  const { question, scope } = step;
  const own = edits.get(stepKey(step));
  const text = shownText(step, own);
  const waiver = shownWaiver(step, own);
  const reading = own?.reading ?? readInput(question, text, interview.today, language);
  const error = own?.open?.length ? { key: 'pickUnder' } : reading.error;
  const shownError = showErrors || !own || error?.key === 'tooLong' ? error : undefined;
  const echo = echoOf(question, reading.value ?? '', language);

  const headed = isHeading(screen, step);
  const repeatsHeading = headed || questionLabel(t, question, scope) === screenLabel(t, screen);
  const hasLabel = !repeatsHeading || scope !== screen.scope;
  const label = (
    <>
      {headed ? <bdi>{shortName(t, scope)}</bdi> : <Worded text={(words) => questionLabel(words, question, scope)} />}
      {!question.required && <span className="muted small"> {t('question.optional')}</span>}
    </>
  );
  const notes = (
    <>
      {echo && echo !== text && (
        <p className="ink small">
          <bdi dir={question.type === 'date' ? undefined : 'ltr'}>{echo}</bdi>
        </p>
      )}
      {!error && <Doubts steps={[step]} typed={isTyped(question) ? own?.text : undefined} />}
      <EarlierAnswer step={step} />
    </>
  );
  const notOwned = question.waivers?.includes('notOwned') && (text === '' || waiver) && (
    <div data-waiver="notOwned">
      <Option plain checked={waiver === 'notOwned'} onCheck={(on) => edit(step, '', on ? 'notOwned' : undefined)}>
        <Said id={scope.parent && !isApplicant(scope) ? 'question.notOwnedOther' : 'question.notOwned'} />
      </Option>
    </div>
  );
  return (
    <Field
      label={hasLabel && label}
      labelledBy={hasLabel ? undefined : HEADING_ID}
      help={help}
      error={shownError && <Worded text={(words) => words(`input.${shownError.key}`, shownError.values)} />}
      notes={notes}
      after={notOwned}
    >
      {(control) =>
        isTyped(question) ? (
          <TypedInput step={step} control={control} text={text} waiver={waiver} />
        ) : (
          <PickInput step={step} control={control} text={text} />
        )
      }
    </Field>
  );
}
