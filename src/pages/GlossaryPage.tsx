import { useState } from 'react';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import type { GlossaryTerm } from '../interfaces/catalog';
import { glossary } from '../storage/bundledContent';
import { German } from '../ui/German';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Searchbar } from '../ui/Searchbar';
import { searchTerms } from '../utils/text/glossary';

export function GlossaryPage() {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  if (!usePacks('glossary')) return null;

  const explain = ({ id }: GlossaryTerm) => t(`glossary.${id}`);
  const found = searchTerms(glossary, query, explain);
  return (
    <SubPage title={t('glossaryPage.title')}>
      <Searchbar label={t('glossaryPage.search')} value={query} onText={setQuery} />
      <p className={found.length === 0 ? 'muted' : 'unseen'} role="status">
        {found.length === 0 && t('glossaryPage.nothing')}
      </p>
      {found.length > 0 && (
        <List>
          {found.map((term) => (
            <Row key={term.id} title={<German className="ink">{term.term}</German>}>
              {explain(term)}
            </Row>
          ))}
        </List>
      )}
      <Notice>{t('app.noAdvice')}</Notice>
    </SubPage>
  );
}
