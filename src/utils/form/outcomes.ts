import type { Interview } from '../../interfaces/interview';
import { holds } from './conditions';

/** Where a guide's answers point. */
export const outcomesOf = (interview: Interview) =>
  (interview.template.outcomes ?? []).filter(({ showIf }) => holds(interview, interview.root, showIf));
