import type { Step } from '../../interfaces/interview';
import { Field } from '../../ui/Field';
import { Option } from '../../ui/Option';
import { shownText, shownWaiver } from '../../utils/form/edits';
import { isApplicant, stepKey } from '../../utils/form/scope';
import { echoOf, isTyped, readInput } from '../../utils/input/readInput';
import { questionHelp, questionLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { EarlierAnswer } from './EarlierAnswer';
import { FormLabel } from './FormLabel';
import { PickInput } from './PickInput';
import { HEADING_ID, useScreen } from './ScreenContext';
import { TypedInput } from './TypedInput';
import { Worded } from './Worded';

export function QuestionField({ step }: { step: Step }) {
  const { t, language } = useWording();
  const { interview, screen, edits, edit, showErrors } = useScreen();
  const { question, scope } = step;
  const own = edits.get(stepKey(step));
  const text = shownText(step, own);
  const waiver = shownWaiver(step, own);
  const { value = '', error, warning } = own?.reading ?? readInput(question, text, interview.today, language);
  const shownError = showErrors || !own || error?.key === 'tooLong' ? error : undefined;
  const echo = echoOf(question, value, language);
  const isHeading = !screen.sharedId && step === screen.steps[0];

  const label = (
    <>
      <Worded text={(words) => questionLabel(words, question, scope)} />
      {!question.required && <span className="muted small"> {t('question.optional')}</span>}
    </>
  );
  const notes = (
    <>
      {echo && (question.type !== 'number' || echo !== text) && (
        <p className="ink">
          <bdi dir={question.type === 'date' ? undefined : 'ltr'}>{echo}</bdi>
        </p>
      )}
      {warning && (
        <p key={text} className={own ? 'hint patient' : 'hint'} role="status">
          {t(`input.${warning.key}`, warning.values)}
        </p>
      )}
      <EarlierAnswer step={step} />
      <FormLabel step={step} />
    </>
  );
  return (
    <Field
      label={!isHeading && label}
      labelledBy={isHeading ? HEADING_ID : undefined}
      help={!isHeading && questionHelp(t, question) && <Worded terms text={(words) => questionHelp(words, question)} />}
      error={shownError && t(`input.${shownError.key}`, shownError.values)}
      notes={notes}
      after={
        question.waivers?.includes('notOwned') &&
        (text === '' || waiver) && (
          <Option plain checked={waiver === 'notOwned'} onCheck={(on) => edit(step, '', on ? 'notOwned' : undefined)}>
            {t(scope.parent && !isApplicant(scope) ? 'question.notOwnedOther' : 'question.notOwned')}
          </Option>
        )
      }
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
