import { documentTextOutline } from 'ionicons/icons';
import { German } from '../../ui/German';
import { Icon } from '../../ui/Icon';
import { fieldLabel, itemsOf } from '../../utils/papers/fieldLabels';
import { distinctSteps } from '../../utils/text/screenText';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';

/** Where the answers go on the official form. Several get their item numbers only. */
export function FormLabel() {
  const { t } = useWording();
  const { interview, screen } = useScreen();
  const steps = distinctSteps(screen.steps);
  const label = steps.length === 1 ? fieldLabel(interview, screen.steps[0]) : itemsOf(interview, steps);
  return (
    label && (
      <p className="form-label muted">
        <span role="img" aria-label={t('question.onForm')}>
          <Icon icon={documentTextOutline} />
        </span>
        <German>{label}</German>
      </p>
    )
  );
}
