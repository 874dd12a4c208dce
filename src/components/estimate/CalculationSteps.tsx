import type { ShownPart } from '../../interfaces/estimate';
import { German } from '../../ui/German';
import { Notice } from '../../ui/Notice';
import { formatAmount } from '../../utils/text/format';
import { useWording } from '../state/useWording';
import { euros } from './euros';

/** How one benefit comes about, step by step. */
export function CalculationSteps({ part }: { part: ShownPart }) {
  const { t } = useWording();
  const { steps, rounded, obstacle, isNearLimit } = part;
  return (
    <>
      <dl className="working">
        {steps
          .filter(({ amount }) => amount !== 0)
          .map(({ id, amount, law }) => (
            <div key={id} data-step={id}>
              <dt>
                {t(`estimate.steps.${id}`)}
                <German className="muted tiny">{law}</German>
              </dt>
              <dd>
                <bdi dir="ltr">{`${formatAmount(amount)}\u00a0€`}</bdi>
              </dd>
            </div>
          ))}
        <div className="working-result">
          <dt>{t('estimate.result')}</dt>
          <dd>{rounded > 0 ? t('estimate.about', { euros: euros(rounded) }) : t('estimate.noAmount')}</dd>
        </div>
      </dl>
      {obstacle && <p>{t(`estimate.obstacles.${obstacle}`)}</p>}
      {isNearLimit && <Notice tone="warning">{t('estimate.near')}</Notice>}
      {!isNearLimit && rounded === 0 && <p>{t('estimate.zero')}</p>}
      <p className="muted small">{t('estimate.caveat')}</p>
    </>
  );
}
