import { useState } from 'react';
import type { Estimate, ShownPart, ShownRoute } from '../../interfaces/estimate';
import { Fold } from '../../ui/Fold';
import { German } from '../../ui/German';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { isOnEveryRoute } from '../../utils/estimate/estimateOf';
import { useWording } from '../state/useWording';
import { CalculationSteps } from './CalculationSteps';
import { euros } from './euros';
import { RouteBars } from './RouteBars';

interface Props {
  estimate: Estimate;
  names: Record<string, string>;
  chosen: ShownRoute | undefined;
  onChoose: (route: ShownRoute) => void;
}

/** The bars, and all that must be said beside them. */
export function Figures({ estimate: { routes, notCounted, notes }, names, chosen, onChoose }: Props) {
  const { t } = useWording();
  const [sheet, setSheet] = useState<{ part: ShownPart; isOpen: boolean }>();
  const meansTested = routes.flatMap(({ parts }) => parts).filter(({ benefit }) => !isOnEveryRoute(benefit));
  const hasAmount = meansTested.some(({ amount }) => amount > 0);
  const isNear = (hasAmount ? (chosen?.parts ?? []) : meansTested).some(({ isNearLimit }) => isNearLimit);
  return (
    <>
      <RouteBars {...{ routes, names, chosen, onChoose }} onExplain={(part) => setSheet({ part, isOpen: true })} />
      <p className="muted small">{t('estimate.tap')}</p>
      {isNear && <Notice tone="warning">{t('estimate.near')}</Notice>}
      {!isNear && !hasAmount && <Notice>{t('estimate.zero')}</Notice>}
      {routes.some(({ isDoubtful }) => isDoubtful) && <Notice tone="warning">{t('estimate.lowIncome')}</Notice>}
      {notCounted.length > 0 && (
        <Notice title={t('estimate.mayBeMore')}>
          <ul className="small">
            {notCounted.map((id) => (
              <li key={id}>{t(`estimate.notCounted.${id}`)}</li>
            ))}
          </ul>
        </Notice>
      )}
      <div className="stack tight small">
        <p>{t('estimate.caveat')}</p>
        {notes.map((id) => (
          <p key={id}>{t(`estimate.notes.${id}`)}</p>
        ))}
      </div>
      <Fold id="estimate assets" title={t('estimate.assetsTitle')}>
        {meansTested.map(({ benefit, freeAssets }) => (
          <p key={benefit}>
            <strong>
              <German>{names[benefit]}</German>:
            </strong>{' '}
            {freeAssets ? t('estimate.assets', { euros: euros(freeAssets) }) : t('estimate.assetsWohngeld')}
          </p>
        ))}
      </Fold>
      {sheet && (
        <Sheet
          isOpen={sheet.isOpen}
          title={names[sheet.part.benefit] ?? ''}
          closeLabel={t('common.close')}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        >
          <CalculationSteps part={sheet.part} />
        </Sheet>
      )}
    </>
  );
}
