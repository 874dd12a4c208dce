import { duplicateOutline } from 'ionicons/icons';
import { Button } from '../../ui/Button';
import { paths, useNavigation } from '../navigation';
import { useWording } from '../state/useWording';
import { useSources } from './useSources';

/** The second way to begin a form, once there is a draft to take answers from. */
export function TakeOverButton({ templateId }: { templateId: string }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const [latest, ...others] = useSources();
  if (!latest) return null;
  const path = others.length > 0 ? paths.pickSource(templateId) : paths.takeOver(templateId, latest.id);
  return (
    <div className="stack tight">
      <Button icon={duplicateOutline} onClick={() => open(path)}>
        {t('takeOver.title')}
      </Button>
      <p className="muted small">{t('takeOver.offer')}</p>
    </div>
  );
}
