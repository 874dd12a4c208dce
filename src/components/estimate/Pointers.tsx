import { openOutline } from 'ionicons/icons';
import type { TemplateFile } from '../../interfaces/template';
import { sourceById, sources } from '../../storage/bundledContent';
import { Block } from '../../ui/Block';
import { German } from '../../ui/German';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { openLink } from '../links/leaveTheApp';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';

type Outcomes = NonNullable<TemplateFile['outcomes']>;

export function FormPointers({ outcomes, onOpen }: { outcomes: Outcomes; onOpen: (templateId: string) => void }) {
  const { t } = useWording();
  const forms = outcomes.flatMap(({ id, templateId }) => (templateId ? { id, templateId } : []));
  if (forms.length === 0) return null;
  return (
    <Block title={t('estimate.next')}>
      <List>
        {forms.map(({ id, templateId }) => (
          <Row
            key={id}
            data-template-id={templateId}
            title={formTitle(t, templateId)}
            onClick={() => onOpen(templateId)}
          >
            <span className="small">{t(`outcomes.${id}`)}</span>
          </Row>
        ))}
      </List>
    </Block>
  );
}

/** All free advice. What the answers point to comes first, and says why. */
export function AdvicePointers({ outcomes }: { outcomes: Outcomes }) {
  const { t } = useWording();
  const pointed = outcomes.flatMap(({ id, sourceId }) => {
    const source = sourceById(sourceId);
    return source ? { source, why: `outcomes.${id}` } : [];
  });
  const others = sources
    .filter((source) => source.freeAdvice && !pointed.some((one) => one.source === source))
    .map((source) => ({ source, why: `sources.${source.id}` }));
  return (
    <Block title={t('sourcesPage.freeAdvice')}>
      <List>
        {[...pointed, ...others].map(({ source, why }) => (
          <Row
            key={why}
            title={<German>{source.name}</German>}
            endIcon={openOutline}
            onClick={() => void openLink(source.url)}
          >
            <span className="small">{t(why)}</span>
          </Row>
        ))}
      </List>
    </Block>
  );
}
