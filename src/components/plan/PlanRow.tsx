import type { PlanStep } from '../../interfaces/plan';
import { Row } from '../../ui/Row';
import { isToDo } from '../../utils/plan/plan';
import { formatDate } from '../../utils/text/format';
import { paths, useNavigation } from '../navigation';
import { catalogEntry, formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';

function pathOf({ templateId, draft, state, backdates }: PlanStep, householdId: string): string {
  if (!draft)
    return catalogEntry(templateId)
      ? paths.form(templateId)
      : paths.newLetter(templateId, { ...backdates?.start, householdId });
  if (state !== 'begun') return paths.handIn(draft.id);
  return draft.currentQuestionId === null ? paths.summary(draft.id) : paths.question(draft.id);
}

interface Props {
  step: PlanStep;
  number: number;
  householdId: string;
}

export function PlanRow({ step, number, householdId }: Props) {
  const { t } = useWording();
  const { open } = useNavigation();
  const { id, templateId, state, lastDay, backdates } = step;
  const title = (
    <>
      <span className="plan-number" data-state={state} aria-hidden="true">
        {number}
      </span>
      {formTitle(t, templateId)}
    </>
  );
  return (
    <Row data-plan-step={id} data-state={state} title={title} onClick={() => open(pathOf(step, householdId))}>
      {backdates && <span className="ink small">{formTitle(t, backdates.templateId)}</span>}
      {(isToDo(step) || state === 'later') && <span className="small">{t(`outcomes.${id}`)}</span>}
      <span className="cluster apart small">
        <span className="muted">{t(`plan.states.${state}`)}</span>
        {lastDay && <strong className="ink">{t('plan.lastDay', { date: formatDate(lastDay) })}</strong>}
      </span>
    </Row>
  );
}
