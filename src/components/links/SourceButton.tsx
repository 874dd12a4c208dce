import { openOutline } from 'ionicons/icons';
import { sourceById } from '../../storage/bundledContent';
import { Button } from '../../ui/Button';
import { openLink } from './leaveTheApp';
import { useWording } from '../state/useWording';

export function SourceButton({ sourceId, look = 'quiet' }: { sourceId?: string; look?: 'primary' | 'quiet' }) {
  const { t } = useWording();
  const source = sourceById(sourceId);
  return (
    source && (
      <Button look={look} icon={openOutline} onClick={() => void openLink(source.url)}>
        {t('links.official')}
      </Button>
    )
  );
}
