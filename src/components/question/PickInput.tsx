import type { Step } from '../../interfaces/interview';
import type { ControlProps } from '../../ui/Field';
import { acceptedText } from '../../utils/form/screenEdits';
import { optionLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { Dropdown } from './Dropdown';
import { MustSee } from './MustSee';
import { useScreen } from './ScreenContext';
import { TickList } from './TickList';
import { YesNo } from './YesNo';

interface Props {
  step: Step;
  control: ControlProps;
  text: string;
}

/** More options than these, repeated for each entry, would make a screen very long. */
const MOST_REPEATED_OPTIONS = 2;
/** More options than these would push a screen's other questions out of sight. */
const MOST_OPTIONS_AMONG_FIELDS = 10;

export function PickInput({ step, control, text }: Props) {
  const { t } = useWording();
  const { interview, screen, edit } = useScreen();
  const { question, options, scope } = step;
  const onPick = (value: string) => edit(step, value);
  const isPreselected = acceptedText(step) !== '';
  if (question.type === 'multi') return <TickList steps={[step]} control={control} />;

  const mostInOwnScope = screen.sharedId ? MOST_OPTIONS_AMONG_FIELDS : Infinity;
  const most = scope === screen.scope ? mostInOwnScope : MOST_REPEATED_OPTIONS;
  const isCrowded = !question.optionGroups && (options?.length ?? 0) > most;
  if (question.type === 'yesno' || !options || isCrowded) {
    return <Dropdown step={step} control={control} value={text} onPick={onPick} mustSee={isPreselected} />;
  }
  const labels = options.map((option) => optionLabel(t, interview, step, option));
  const isPlainYesNo =
    question.required && [...labels].sort().join() === [t('answers.yes'), t('answers.no')].sort().join();
  return (
    <MustSee must={isPreselected}>
      {isPlainYesNo ? (
        <YesNo control={control} value={text} onPick={onPick} />
      ) : (
        <TickList steps={[step]} control={control} />
      )}
    </MustSee>
  );
}
