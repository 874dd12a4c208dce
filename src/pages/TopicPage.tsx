import { MissingPage } from '../components/shell/MissingPage';
import { useRouteParam } from '../components/navigation';
import { ReadAloud } from '../components/language/ReadAloud';
import { SourceButton } from '../components/links/SourceButton';
import { SourceList } from '../components/links/SourceList';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import { WithTerms } from '../components/language/WithTerms';
import { sourceById, topics } from '../storage/bundledContent';
import { Block } from '../ui/Block';
import { Notice } from '../ui/Notice';
import { Prose } from '../ui/Prose';
import { formatDate } from '../utils/text/format';

export function TopicPage() {
  const { t } = useWording();
  const benefit = useRouteParam('benefit');
  const ready = usePacks('info', 'glossary');
  const topic = topics.find(({ id }) => id === benefit);
  if (!topic) return <MissingPage />;
  if (!ready) return null;

  const title = t(`benefits.${topic.id}`);
  const parts = topic.body.map((part) => ({
    heading: t(`topics.${topic.id}.${part}.heading`),
    text: t(`topics.${topic.id}.${part}.text`),
  }));
  const spoken = () => [title, ...parts.flatMap(({ heading, text }) => [heading, text]), t('app.noAdvice')].join('\n');
  return (
    <SubPage title={title} actions={<SourceButton look="primary" sourceId={topic.sourceIds[0]} />}>
      <ReadAloud text={spoken} />
      {parts.map(({ heading, text }) => (
        <Block key={heading} title={heading}>
          <Prose text={text} renderLine={(line) => <WithTerms text={line} />} />
        </Block>
      ))}
      <Block title={t('sourcesPage.title')}>
        <p className="muted small">{t('sourcesPage.attribution', { date: formatDate(topic.checkedOn) })}</p>
        <SourceList sources={topic.sourceIds.flatMap((id) => sourceById(id) ?? [])} />
      </Block>
      <Notice>{t('app.noAdvice')}</Notice>
    </SubPage>
  );
}
