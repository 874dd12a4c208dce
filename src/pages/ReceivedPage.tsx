import { LetterForm } from '../components/letters/LetterForm';
import { useLetterKinds } from '../components/letters/useLetterKinds';
import { paths, useNavigation, useRouteParam } from '../components/navigation';
import { MissingPage } from '../components/shell/MissingPage';
import { SubPage } from '../components/shell/SubPage';
import { useWording } from '../components/state/useWording';
import type { LetterKind } from '../interfaces/received';
import { Block } from '../ui/Block';
import { German } from '../ui/German';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { Searchbar } from '../ui/Searchbar';
import { useKept } from '../ui/stack/pageContext';
import { findKinds } from '../utils/dates/receivedLetter';

export function ReceivedPage() {
  const { t } = useWording();
  const { open } = useNavigation();
  const [query, setQuery] = useKept('query', '');
  const kinds = useLetterKinds();
  if (!kinds) return null;

  const titleOf = ({ id }: LetterKind) => t(`letterKinds.${id}.title`);
  const list = (shown: LetterKind[]) => (
    <List>
      {shown.map((kind) => (
        <Row
          key={kind.id}
          data-letter-kind={kind.id}
          title={<German className="ink">{kind.words.join(', ')}</German>}
          onClick={() => open(paths.receivedKind(kind.id))}
        >
          {titleOf(kind)}
        </Row>
      ))}
    </List>
  );
  const found = query.trim() ? findKinds(kinds, query, titleOf) : [];
  return (
    <SubPage title={t('received.title')} lead={t('received.find')}>
      <Searchbar label={t('received.search')} value={query} onText={setQuery} />
      {query.trim() && found.length === 0 && <p role="status">{t('glossaryPage.nothing')}</p>}
      {found.length > 0
        ? list(found)
        : [...new Set(kinds.map(({ group }) => group))].map((group) => (
            <Block key={group} title={t(`received.groups.${group}`)}>
              {list(kinds.filter((kind) => kind.group === group))}
            </Block>
          ))}
    </SubPage>
  );
}

export function ReceivedKindPage() {
  const kindId = useRouteParam('kindId');
  const kinds = useLetterKinds();
  const kind = kinds?.find(({ id }) => id === kindId);
  if (!kinds) return null;
  return kind ? <LetterForm kind={kind} /> : <MissingPage />;
}
