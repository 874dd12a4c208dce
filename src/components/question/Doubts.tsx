import type { Step } from '../../interfaces/interview';
import { doubtsAbout, doubtText } from '../../utils/form/doubts';
import { useScreen } from './ScreenContext';
import { watchSight } from './sight';
import { Worded } from './Worded';

/** Next confirms a guess, and so brings it into view first. */
const SEEN_BEFORE_NEXT = { ref: watchSight, 'data-must-see': '' };

/** Why the answers of a field need a check. While `typed` changes they wait, so that half a number is not called wrong. */
export function Doubts({ steps, typed }: { steps: readonly Step[]; typed?: string }) {
  const { interview } = useScreen();
  const doubts = new Map(steps.flatMap((step) => doubtsAbout(interview, step)).map((doubt) => [doubt.textKey, doubt]));
  return [...doubts].map(([key, doubt]) => (
    <p
      key={`${key} ${typed ?? ''}`}
      className={typed ? 'hint patient' : 'hint'}
      role="status"
      data-needs-check
      {...(doubt.isGuess && SEEN_BEFORE_NEXT)}
    >
      <Worded text={(t) => doubtText(t, doubt)} />
    </p>
  ));
}
