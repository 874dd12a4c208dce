import { locationOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { RentLevels } from '../../interfaces/estimate';
import type { Interview } from '../../interfaces/interview';
import { content } from '../../storage/bundledContent';
import { estimateFile as file } from '../../storage/estimates';
import { Button } from '../../ui/Button';
import { German } from '../../ui/German';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useKept } from '../../ui/stack/pageContext';
import { betterRoute, estimateOf, LOWEST_RENT_LEVEL, pointersOf } from '../../utils/estimate/estimateOf';
import { onlyTownNamed, placeKey, rentPlaces } from '../../utils/estimate/rentLevels';
import { SubPage } from '../shell/SubPage';
import { useLoaded } from '../state/useLoaded';
import { usePacks, useWording } from '../state/useWording';
import { Figures } from './Figures';
import { PlacePicker } from './PlacePicker';
import { AdvicePointers, FormPointers } from './Pointers';

export type Choices = NonNullable<FormDraft['estimate']>;

const loadPlaces = async () => rentPlaces(await content.file<RentLevels>('places/rent-levels'));

interface Props {
  interview: Interview;
  /** What was chosen when the estimate was stored. */
  stored?: Choices;
  onBack: () => void;
  onAnswerMissing: () => void;
  /** The user goes on: to a form, or to the plan. */
  onKeep: (choices: Choices, templateId?: string) => void;
  children?: ReactNode;
}

export function EstimateResult({ interview, stored, onBack, onAnswerMissing, onKeep, children }: Props) {
  const { t } = useWording();
  const places = useLoaded('places', loadPlaces);
  const hasTexts = usePacks('info');
  const [routeId, setRouteId] = useKept('route', stored?.route);
  const [picks, setPicks] = useKept<Record<string, string>>('places', {});
  const [isPicking, setIsPicking] = useState(false);
  if (!places || !hasTexts) return null;

  const town = interview.root.steps.get(file.town)?.value;
  const pick = picks[town ?? ''] ?? stored?.place;
  const place = pick === undefined ? onlyTownNamed(places, town ?? '') : places.find((one) => placeKey(one) === pick);
  const estimate = estimateOf(interview, file, place?.level);
  const { routes, reasons } = estimate;
  const needsPlace = !!town && routes.length > 1;

  if (needsPlace && (isPicking || (!place && pick === undefined))) {
    const onPick = (key: string) => {
      setPicks({ ...picks, [town]: key });
      setIsPicking(false);
    };
    return <PlacePicker {...{ places, town, onPick }} onBack={isPicking ? () => setIsPicking(false) : onBack} />;
  }

  const chosen = routes.find(({ id }) => id === routeId) ?? betterRoute(estimate);
  const outcomes = pointersOf(interview, estimate, chosen);
  const choices = { route: chosen?.id, place: pick, outcomes: outcomes.map(({ id }) => id) };
  const isIncomplete = reasons.includes('missing');
  const action = (
    <Button look="primary" onClick={isIncomplete ? onAnswerMissing : () => onKeep(choices)}>
      {t(isIncomplete ? 'estimate.answerMissing' : 'estimate.keep')}
    </Button>
  );
  const lead = chosen && t(routes.length > 1 ? 'estimate.twoRoutes' : 'estimate.oneRoute');
  return (
    <SubPage title={t('estimate.title')} lead={lead} onBack={onBack} actions={action}>
      {chosen ? (
        <Figures {...{ estimate, chosen }} names={file.names} onChoose={({ id }) => setRouteId(id)} />
      ) : (
        <Notice title={t('estimate.noNumber')} data-no-number={reasons.join(' ')}>
          {reasons.map((id) => (
            <p key={id}>{t(`estimate.reasons.${id}`)}</p>
          ))}
          {!isIncomplete && <p>{t('estimate.stillApply')}</p>}
        </Notice>
      )}
      {needsPlace && (
        <List>
          <Row
            data-place=""
            icon={locationOutline}
            title={place ? <German>{place.name}</German> : t('estimate.place.unknown')}
            onClick={() => setIsPicking(true)}
          >
            <span className="muted small">
              {t('estimate.place.level', { level: place?.level ?? LOWEST_RENT_LEVEL })}
            </span>
          </Row>
        </List>
      )}
      <FormPointers outcomes={outcomes} onOpen={(templateId) => onKeep(choices, templateId)} />
      {!stored && <p className="muted small">{t('estimate.storing')}</p>}
      {children}
      <AdvicePointers outcomes={outcomes} />
      <p className="muted small">{t('app.noAdvice')}</p>
    </SubPage>
  );
}
