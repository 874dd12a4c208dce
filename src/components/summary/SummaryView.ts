import type { Interview, Step } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';

export interface SummaryView {
  interview: Interview;
  wording: Wording;
  german: Wording;
  onEdit: (step: Step) => void;
}
