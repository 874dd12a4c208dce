import { SourceList } from '../components/links/SourceList';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import { sources } from '../storage/bundledContent';
import { Block } from '../ui/Block';
import { Notice } from '../ui/Notice';

export function SourcesPage() {
  const { t } = useWording();
  if (!usePacks('info')) return null;
  return (
    <SubPage title={t('sourcesPage.title')}>
      <p>{t('sourcesPage.intro')}</p>
      <SourceList sources={sources.filter((source) => !source.freeAdvice)} />
      <Block title={t('sourcesPage.freeAdvice')}>
        <SourceList sources={sources.filter((source) => source.freeAdvice)} />
      </Block>
      <Notice>{t('app.noAdvice')}</Notice>
    </SubPage>
  );
}
