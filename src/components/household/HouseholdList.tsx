import { peopleOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { Household } from '../../interfaces/household';
import { BelowTheFold } from '../../ui/BelowTheFold';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Searchbar } from '../../ui/Searchbar';
import { searchable } from '../../utils/text/searchable';
import { DraftRows } from '../drafts/DraftRows';
import { useWording } from '../state/useWording';
import { householdName, openHousehold } from './useHouseholds';

/** Beyond this many, a household is one line until it is opened. */
const SHOWN_WITH_DRAFTS = 3;
/** No phone shows more lines than this when Home opens. */
const IN_SIGHT = 7;

export function HouseholdList({ households }: { households: Household[] }) {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const words = query.split(/\s+/).map(searchable);
  const found = households.filter(({ drafts }) => {
    const text = searchable(drafts.map(({ applicantName = '', title }) => `${applicantName} ${title}`).join(' '));
    return words.every((word) => text.includes(word));
  });
  const showsDrafts = found.length <= SHOWN_WITH_DRAFTS;
  const line = (household: Household) => (
    <Row
      key={household.id}
      data-household-id={household.id}
      icon={peopleOutline}
      title={
        <strong>
          <bdi>{householdName(t, household)}</bdi>
        </strong>
      }
      onClick={() => openHousehold(household.id)}
    >
      {!showsDrafts && <bdi className="muted small">{household.drafts[0].title}</bdi>}
    </Row>
  );
  return (
    <>
      <Searchbar label={t('household.search')} value={query} onText={setQuery} />
      {found.length === 0 && <p className="muted">{t('household.noMatch')}</p>}
      {showsDrafts ? (
        found.map((household) => (
          <section key={household.id} className="stack tight">
            <List>{line(household)}</List>
            <DraftRows drafts={household.drafts} />
          </section>
        ))
      ) : (
        <List>
          {found.slice(0, IN_SIGHT).map(line)}
          <BelowTheFold>{found.slice(IN_SIGHT).map(line)}</BelowTheFold>
        </List>
      )}
    </>
  );
}
