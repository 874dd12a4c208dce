import { languageOutline } from 'ionicons/icons';
import type { InputHTMLAttributes } from 'react';
import type { Waiver } from '../../interfaces/draft';
import type { Step } from '../../interfaces/interview';
import type { Format } from '../../interfaces/question';
import type { Question } from '../../interfaces/template';
import { Button } from '../../ui/Button';
import type { ControlProps } from '../../ui/Field';
import { TextInput } from '../../ui/TextInput';
import { isFigures } from '../../utils/input/readInput';
import { hasOtherScript } from '../../utils/input/readText';
import { translateOwnText } from '../links/leaveTheApp';
import { useWording } from '../state/useWording';
import { Dictation } from './Dictation';
import { inLatinDigits } from './inLatinDigits';
import { useScreen } from './ScreenContext';
import { Said } from './Worded';

type Keypad = InputHTMLAttributes<HTMLInputElement>['inputMode'];

const KEYPADS: Partial<Record<Format, Keypad>> = {
  whole: 'numeric',
  taxId: 'numeric',
  postcode: 'numeric',
  phone: 'tel',
  email: 'email',
};
const IN_CAPITALS: (Format | undefined)[] = ['iban', 'bic', 'pensionNumber', 'childBenefitNumber'];

function keypadFor({ type, format, min = 0 }: Question): Keypad {
  // The iPhone's number pads have no minus sign.
  if (min < 0) return 'text';
  return (format && KEYPADS[format]) ?? (type === 'text' ? 'text' : 'decimal');
}

function capitalsFor(question: Question): string {
  if (IN_CAPITALS.includes(question.format)) return 'characters';
  return isFigures(question) ? 'off' : question.format === 'name' ? 'words' : 'sentences';
}

function placeholderKey({ type, format }: Question, waiver: Waiver | undefined): string | undefined {
  if (waiver) return `answers.${waiver}`;
  if (type === 'date') return format === 'month' ? 'question.monthShape' : 'question.dateShape';
  return type === 'currency' ? 'question.inEuro' : undefined;
}

interface Props {
  step: Step;
  control: ControlProps;
  text: string;
  waiver: Waiver | undefined;
}

export function TypedInput({ step, control, text, waiver }: Props) {
  const { t } = useWording();
  const { edit } = useScreen();
  const { question } = step;
  const placeholder = placeholderKey(question, waiver);
  const isWords = !isFigures(question);
  const mayTranslate =
    question.format === 'longText' ? text.trim() !== '' : isWords && !question.format && hasOtherScript(text);
  return (
    <>
      <TextInput
        {...control}
        value={text}
        onText={(typed) => (isWords ? edit(step, typed) : inLatinDigits(typed, (latin) => edit(step, latin)))}
        multiline={question.format === 'longText'}
        dir={isWords ? 'auto' : 'ltr'}
        inputMode={keypadFor(question)}
        enterKeyHint={question.format === 'longText' ? 'enter' : 'next'}
        autoCapitalize={capitalsFor(question)}
        placeholder={placeholder && t(placeholder)}
      />
      {isWords && <Dictation text={text} onText={(dictated) => edit(step, dictated)} />}
      {mayTranslate && (
        <Button look="quiet" icon={languageOutline} onClick={() => void translateOwnText(text)}>
          <Said id="translate.own" />
        </Button>
      )}
    </>
  );
}
