import type { Translate } from '../../interfaces/ports';
import { German } from '../../ui/German';
import { useWording } from '../state/useWording';
import { WithTerms } from '../language/WithTerms';
import { useScreen } from './ScreenContext';

interface Props {
  text: (t: Translate) => string;
  /** Off inside a label, where a tap belongs to the control. */
  terms?: boolean;
}

/** A text in the user's language, with the German under it while that is switched on. */
export function Worded({ text, terms }: Props) {
  const own = text(useWording().t);
  const { beside } = useScreen();
  const german = beside && text(beside.t);
  return (
    <>
      {terms ? <WithTerms text={own} /> : own}
      {german && german !== own && <German className="beside">{german}</German>}
    </>
  );
}

export const Said = ({ id }: { id: string }) => <Worded text={(t) => t(id)} />;
