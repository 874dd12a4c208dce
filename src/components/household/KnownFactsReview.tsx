import { useMemo, useState, type ReactNode } from 'react';
import type { Change } from '../../interfaces/draft';
import type { Household, Knowledge } from '../../interfaces/household';
import type { FormTemplate } from '../../interfaces/template';
import { Button } from '../../ui/Button';
import { notedAwardEnd } from '../../utils/household/awardEnd';
import { comingChanges } from '../../utils/household/review';
import { formatDate, today } from '../../utils/text/format';
import { applicationsOf } from '../dates/applications';
import { useNewDraft } from '../drafts/useNewDraft';
import { paths } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { ComingChanges } from './ComingChanges';
import { useReview } from './useReview';

interface Props {
  household: Household;
  knowledge: Knowledge;
  target: FormTemplate;
  parent?: string;
  /** Takes the confirmed answers, where they are not to begin a draft. */
  onConfirm?: (changes: Change[]) => void;
  children?: ReactNode;
}

/** Shows all that the new draft would begin with. Nothing is stored before the user confirms. */
export function KnownFactsReview({ household, knowledge, target, parent, onConfirm, children }: Props) {
  const { t } = useWording();
  const { start } = useNewDraft(target);
  const coming = useMemo(() => comingChanges(knowledge, target, today()), [knowledge, target]);
  const [looksAhead, setLooksAhead] = useState(false);
  const { cards, confirm, reset, isEmpty } = useReview(looksAhead ? knowledge.ahead : knowledge.known, target);
  const awardEnd = notedAwardEnd(applicationsOf(household.drafts), target);

  function begin(): void {
    const taken = confirm();
    if (!taken) return;
    const changes = [...taken, ...(awardEnd ? [awardEnd.change] : [])];
    if (onConfirm) onConfirm(changes);
    else void start(changes, { householdId: household.id, reviewed: true });
  }

  return (
    <SubPage title={t('review.title')} parent={parent ?? paths.form(target.id)}>
      <p>
        <strong>{formTitle(t, target.id)}</strong>
        <br />
        {t(isEmpty ? 'review.nothing' : 'review.intro')}
      </p>
      {children}
      {coming.length > 0 && (
        <ComingChanges
          changes={coming}
          isTaken={looksAhead}
          onTake={(isTaken) => {
            setLooksAhead(isTaken);
            reset();
          }}
        />
      )}
      {cards}
      {awardEnd && (
        <p>
          {t('dates.awardEndsOn')} <bdi className="ink">{formatDate(awardEnd.day)}</bdi>
        </p>
      )}
      {/* Not in the bottom bar, so that no one confirms an old address or account without passing it. */}
      <Button look="primary" onClick={begin}>
        {t('review.confirm')}
      </Button>
    </SubPage>
  );
}
