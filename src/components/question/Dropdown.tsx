import type { Step } from '../../interfaces/interview';
import { useAfterFirstFrame } from '../../ui/afterFirstFrame';
import type { ControlProps } from '../../ui/Field';
import { German } from '../../ui/German';
import { Select } from '../../ui/Select';
import { countryName } from '../../utils/text/format';
import { optionLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { countryOption, countryOptions } from './countries';
import { MustSee } from './MustSee';
import { useScreen } from './ScreenContext';

interface Props {
  step: Step;
  control: ControlProps;
  value: string;
  onPick: (value: string) => void;
  /** The value is only preselected. */
  mustSee: boolean;
}

export function Dropdown({ step, control, value, onPick, mustSee }: Props) {
  const wording = useWording();
  const { interview, beside } = useScreen();
  // Naming and sorting all countries takes as long as drawing the rest of a screen.
  const listsAll = useAfterFirstFrame(step.options !== undefined);
  const countries = () =>
    listsAll
      ? countryOptions(wording, step.question.format === 'nationality')
      : [value].filter(Boolean).map((code) => countryOption(wording, code));
  const offered =
    step.options?.map((option) => ({ value: option, label: optionLabel(wording.t, interview, step, option) })) ??
    countries();
  const options =
    step.question.type === 'yesno' ? offered : [{ value: '', label: wording.t('question.choose') }, ...offered];
  const german =
    beside &&
    value &&
    (step.options ? optionLabel(beside.t, interview, step, value) : countryName(beside.t, beside.language, value));
  return (
    <MustSee must={mustSee}>
      <Select {...control} value={value} options={options} onPick={onPick}>
        {german && <German className="beside">{german}</German>}
      </Select>
    </MustSee>
  );
}
