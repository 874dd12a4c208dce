import type { Step } from '../../interfaces/interview';
import { German } from '../../ui/German';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';
import { fieldLabel } from '../../utils/papers/fieldLabels';

/** Where the answer goes on the official form. */
export function FormLabel({ step }: { step: Step }) {
  const { t } = useWording();
  const label = fieldLabel(useScreen().interview, step);
  return (
    label && (
      <p className="muted small">
        {t('question.onForm')} <German>{label}</German>
      </p>
    )
  );
}
