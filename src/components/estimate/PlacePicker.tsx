import { useState } from 'react';
import type { RentPlace } from '../../interfaces/estimate';
import { Button } from '../../ui/Button';
import { German } from '../../ui/German';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Searchbar } from '../../ui/Searchbar';
import { placeKey, searchPlaces } from '../../utils/estimate/rentLevels';
import { hasOtherScript } from '../../utils/input/readText';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';

const MOST_SHOWN = 20;

interface Props {
  places: RentPlace[];
  town: string;
  /** With an empty key if the user does not know. */
  onPick: (key: string) => void;
  onBack: () => void;
}

/** For a town whose name is not in the table of rent levels exactly once. */
export function PlacePicker({ places, town, onPick, onBack }: Props) {
  const { t } = useWording();
  const [typed, setTyped] = useState(town);
  const found = searchPlaces(places, typed).slice(0, MOST_SHOWN);
  return (
    <SubPage title={t('estimate.place.title')} onBack={onBack}>
      <p>{t('estimate.place.help')}</p>
      <Searchbar label={t('estimate.place.search')} value={typed} onText={setTyped} />
      {found.length === 0 && (
        <p role="status">{t(hasOtherScript(typed) ? 'input.latinSpelling' : 'household.noMatch')}</p>
      )}
      <List>
        {found.map((place) => (
          <Row key={placeKey(place)} title={<German>{place.name}</German>} onClick={() => onPick(placeKey(place))}>
            <span className="muted small">
              <German>{place.land}</German>
              {place.isDistrict && ` · ${t('estimate.place.district')}`}
            </span>
          </Row>
        ))}
      </List>
      <Button look="quiet" onClick={() => onPick('')}>
        {t('answers.unknown')}
      </Button>
    </SubPage>
  );
}
