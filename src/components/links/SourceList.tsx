import { openOutline } from 'ionicons/icons';
import type { Source } from '../../interfaces/catalog';
import { German } from '../../ui/German';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { openLink } from './leaveTheApp';
import { useWording } from '../state/useWording';

/** Needs the text pack `info`. */
export function SourceList({ sources }: { sources: readonly Source[] }) {
  const { t } = useWording();
  return (
    <List>
      {sources.map(({ id, name, kind, url }) => (
        <Row key={id} title={<German>{name}</German>} endIcon={openOutline} onClick={() => void openLink(url)}>
          <span className="muted small">{t(`sourceKinds.${kind}`)}</span>
          <span>{t(`sources.${id}`)}</span>
        </Row>
      ))}
    </List>
  );
}
