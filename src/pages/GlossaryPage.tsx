import { useState } from 'react';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import type { GlossaryTerm } from '../interfaces/catalog';
import { glossary } from '../storage/bundledContent';
import { Field } from '../ui/Field';
import { German } from '../ui/German';
import { Notice } from '../ui/Notice';
import { TextInput } from '../ui/TextInput';
import { searchTerms } from '../utils/text/glossary';

export function GlossaryPage() {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  if (!usePacks('glossary')) return null;

  const explain = ({ id }: GlossaryTerm) => t(`glossary.${id}`);
  const found = searchTerms(glossary, query, explain);
  return (
    <SubPage title={t('glossaryPage.title')}>
      <Field
        label={t('glossaryPage.search')}
        notes={
          <p className="muted" role="status">
            {found.length === 0 && t('glossaryPage.nothing')}
          </p>
        }
      >
        {(control) => (
          <TextInput {...control} value={query} onText={setQuery} inputMode="search" enterKeyHint="search" />
        )}
      </Field>
      <dl className="rows">
        {found.map((term) => (
          <div key={term.id} className="padded">
            <dt className="ink">
              <German>{term.term}</German>
            </dt>
            <dd>{explain(term)}</dd>
          </div>
        ))}
      </dl>
      <Notice>{t('app.noAdvice')}</Notice>
    </SubPage>
  );
}
