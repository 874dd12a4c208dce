import { useId } from 'react';
import type { ShownPart, ShownRoute } from '../../interfaces/estimate';
import '../../ui/estimate.css';
import { German } from '../../ui/German';
import { useWording } from '../state/useWording';
import { euros } from './euros';

interface Props {
  routes: ShownRoute[];
  names: Record<string, string>;
  chosen: ShownRoute | undefined;
  onChoose: (route: ShownRoute) => void;
  onExplain: (part: ShownPart) => void;
}

/** One column for each route, on one scale. The columns are never added up. */
export function RouteBars({ routes, names, chosen, onChoose, onExplain }: Props) {
  const { t, language } = useWording();
  const group = useId();
  const highest = Math.max(...routes.map(({ total }) => total));
  return (
    <div className="routes" data-empty={highest === 0 || undefined}>
      {routes.map((route, index) => (
        <div key={route.id} className="route" data-route={route.id} data-chosen={route === chosen || undefined}>
          {index > 0 && <span className="route-or">{t('estimate.or')}</span>}
          <label className="route-pick">
            <span className="route-total">
              <input type="radio" name={group} checked={route === chosen} onChange={() => onChoose(route)} />
              <span className="unseen">{route.parts.map(({ benefit }) => names[benefit]).join(', ')}</span>
              <strong>{route.total > 0 ? `≈\u00a0${euros(route.total)}` : t('estimate.noAmount')}</strong>
            </span>
            <span className="route-bar" aria-hidden="true">
              {route.parts
                .filter(({ rounded }) => rounded > 0)
                .map(({ benefit, rounded }) => (
                  <span key={benefit} data-benefit={benefit} style={{ height: `${(rounded / highest) * 100}%` }} />
                ))}
            </span>
          </label>
          <div>
            {route.parts.map((part) => (
              <button key={part.benefit} type="button" className="route-part" onClick={() => onExplain(part)}>
                <span className="route-key" data-benefit={part.benefit} />
                <German className="route-name">{names[part.benefit]}</German>
                {language !== 'de' && <span className="route-meaning">{t(`estimate.benefits.${part.benefit}`)}</span>}
                <span className="route-amount">{part.rounded > 0 ? euros(part.rounded) : t('estimate.noAmount')}</span>
              </button>
            ))}
          </div>
        </div>
      ))}
    </div>
  );
}
