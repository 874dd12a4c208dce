import { ARRIVALS, type LetterKind } from '../../interfaces/received';
import { Field } from '../../ui/Field';
import { Option } from '../../ui/Option';
import type { SelectOption } from '../../ui/Select';
import { TextInput } from '../../ui/TextInput';
import { dateInWords } from '../../utils/input/monthNames';
import { inLatinDigits } from '../question/inLatinDigits';
import { useWording } from '../state/useWording';
import { sendersOf, type FieldName, type readLetter, type Typed } from './readLetter';

interface Props {
  kind: LetterKind;
  typed: Typed;
  reading: ReturnType<typeof readLetter>;
  showsProblems: boolean;
  onType: (name: FieldName, text: string) => void;
}

export function LetterFields({ kind, typed, reading, showsProblems, onType }: Props) {
  const { t, language } = useWording();
  const choices: Partial<Record<FieldName, SelectOption[]>> = {
    sender: sendersOf(kind).map(({ id, name }) => ({ value: id, label: name ?? t('received.otherSender') })),
    arrival: ARRIVALS.map((value) => ({ value, label: t(`received.arrivals.${value}`) })),
    remedy: [
      ...['Widerspruch', 'Einspruch', 'Klage'].map((label) => ({ value: label.toLowerCase(), label })),
      { value: 'unknown', label: t('received.noRemedy') },
    ],
  };
  const wordings: Partial<Record<FieldName, string[]>> = {
    arrivedOn: [`received.arrivedOn.${typed.arrival}`, 'received.arrivedHelp'],
    printedDay:
      kind.deadline === 'appointment' ? ['received.appointment'] : ['received.printedDay', 'received.printedHelp'],
    awardEndsOn: ['dates.awardEndsOn', 'received.awardHelp'],
  };

  return reading.fields.map((name) => {
    const [label, help] = (wordings[name] ?? [`received.${name}`]).map((key) => t(key));
    const options = choices[name];
    const isDate = !options && name !== 'time';
    const value = reading.values[name];
    return (
      <Field
        key={name}
        label={reading.required.includes(name) ? label : [label, t('question.optional')].join(' ')}
        help={help}
        error={showsProblems ? reading.problems[name] : undefined}
        notes={isDate && value && <p className="ink">{dateInWords(value, language)}</p>}
      >
        {(control) =>
          options ? (
            <div {...control} role="radiogroup" className="stack tight">
              {options.map((option) => (
                <Option
                  key={option.value}
                  group={control.id}
                  checked={option.value === typed[name]}
                  onCheck={() => onType(name, option.value)}
                >
                  <bdi>{option.label}</bdi>
                </Option>
              ))}
            </div>
          ) : (
            <TextInput
              {...control}
              {...(isDate ? { inputMode: 'decimal', placeholder: t('question.dateShape') } : { type: 'time' })}
              dir="ltr"
              value={typed[name]}
              onText={(text) => inLatinDigits(text, (latin) => onType(name, latin))}
            />
          )
        }
      </Field>
    );
  });
}
