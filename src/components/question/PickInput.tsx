import type { Step } from '../../interfaces/interview';
import { NONE } from '../../interfaces/question';
import type { ControlProps } from '../../ui/Field';
import { German } from '../../ui/German';
import { Option } from '../../ui/Option';
import { Select } from '../../ui/Select';
import { countryName } from '../../utils/text/format';
import { optionLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { countryOptions } from './countries';
import { useScreen } from './ScreenContext';
import { Worded } from './Worded';

interface Props {
  step: Step;
  control: ControlProps;
  text: string;
}

function Dropdown({ step, control, text }: Props) {
  const wording = useWording();
  const { interview, edit, beside } = useScreen();
  const offered =
    step.options?.map((value) => ({ value, label: optionLabel(wording.t, interview, step, value) })) ??
    countryOptions(wording, step.question.format === 'nationality');
  const options =
    step.question.type === 'yesno' ? offered : [{ value: '', label: wording.t('question.choose') }, ...offered];
  const german =
    beside &&
    text &&
    (step.options ? optionLabel(beside.t, interview, step, text) : countryName(beside.t, beside.language, text));
  return (
    <Select {...control} value={text} options={options} onPick={(value) => edit(step, value)}>
      {german && <German className="beside">{german}</German>}
    </Select>
  );
}

function Options({ step, control, text }: Props) {
  const { interview, edit } = useScreen();
  const { t } = useWording();
  const { question, options = [] } = step;
  const isMulti = question.type === 'multi';
  const offered = isMulti && !question.min ? [...options, NONE] : options;
  const ticked = isMulti ? text.split(',') : [text];

  const check = (value: string, checked: boolean) => {
    const stays = (option: string) => isMulti && ticked.includes(option) && ![value, option].includes(NONE);
    const next = offered.filter((option) => (option === value ? checked : stays(option)));
    // With the last tick taken away the question is open again; "None of these" is an answer of its own.
    edit(step, next.join(','));
  };
  return (
    <div {...control} className="stack tight" role={isMulti ? 'group' : 'radiogroup'} aria-invalid={undefined}>
      {isMulti && <p className="muted small">{t('question.tickAll')}</p>}
      {offered.map((value) => (
        <Option
          key={value}
          group={isMulti ? undefined : control.id}
          value={value}
          checked={ticked.includes(value)}
          onCheck={(checked) => check(value, checked)}
        >
          <Worded text={(words) => optionLabel(words, interview, step, value)} />
        </Option>
      ))}
      {!isMulti && !question.required && text && (
        <Option group={control.id} value="" checked={false} onCheck={() => edit(step, '')} plain>
          {t('question.noAnswer')}
        </Option>
      )}
    </div>
  );
}

/** Many options in each of a list's entries would make its screen very long. */
const MOST_OPTIONS_IN_A_LIST = 4;

export function PickInput(props: Props) {
  const { screen } = useScreen();
  const { question, options, scope } = props.step;
  const isCrowded =
    question.type === 'choice' && scope !== screen.scope && (options?.length ?? 0) > MOST_OPTIONS_IN_A_LIST;
  return question.type === 'yesno' || !options || isCrowded ? <Dropdown {...props} /> : <Options {...props} />;
}
