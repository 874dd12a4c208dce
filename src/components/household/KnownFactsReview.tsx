import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { Change } from '../../interfaces/draft';
import type { Household, KnownFacts } from '../../interfaces/household';
import type { FormTemplate } from '../../interfaces/template';
import { catalog } from '../../storage/bundledContent';
import { Button } from '../../ui/Button';
import { Option } from '../../ui/Option';
import '../../ui/review.css';
import { splitValues } from '../../utils/form/items';
import { notedAwardEnd } from '../../utils/household/awardEnd';
import { replyTo, reviewOf, takenAnswers, type ReviewGroup, type ReviewReplies } from '../../utils/household/review';
import { formatDate, today } from '../../utils/text/format';
import { useNewDraft } from '../drafts/useNewDraft';
import { paths } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { ReviewCard } from './ReviewCard';

interface Props {
  household: Household;
  known: KnownFacts;
  target: FormTemplate;
  parent?: string;
  /** Takes the confirmed answers, where they are not to begin a draft. */
  onConfirm?: (changes: Change[]) => void;
  children?: ReactNode;
}

/** Shows all that the new draft would begin with. Nothing is stored before the user confirms. */
export function KnownFactsReview({ household, known, target, parent, onConfirm, children }: Props) {
  const { t } = useWording();
  const { start } = useNewDraft(target);
  const cards = useRef<HTMLDivElement>(null);
  const [replies, setReplies] = useState<ReviewReplies>({ groups: {}, someoneJoined: false });
  const [hasTried, setHasTried] = useState(false);
  const review = useMemo(() => reviewOf(known, target, today()), [known, target]);
  const awardEnd = notedAwardEnd(household.drafts, target, catalog.forms);

  function begin(): void {
    setHasTried(true);
    if (review.groups.every((group) => replyTo(group, replies))) {
      const changes = [...takenAnswers(review, replies), ...(awardEnd ? [awardEnd.change] : [])];
      if (onConfirm) onConfirm(changes);
      else void start(changes, { householdId: household.id, reviewed: true });
    } else cards.current?.querySelector('[data-open]')?.scrollIntoView();
  }

  const card = (group: ReviewGroup) => (
    <ReviewCard
      key={group.key}
      group={group}
      reply={replyTo(group, replies)}
      isOwed={hasTried && !replyTo(group, replies)}
      withNames={splitValues(review.people?.value).length > 0 || group.facts.some(({ owner }) => owner)}
      onReply={(reply) => setReplies((before) => ({ ...before, groups: { ...before.groups, [group.key]: reply } }))}
    />
  );

  return (
    <SubPage title={t('review.title')} parent={parent ?? paths.form(target.id)}>
      <p>
        <strong>{formTitle(t, target.id)}</strong>
        <br />
        {t(review.groups.length > 0 ? 'review.intro' : 'review.nothing')}
      </p>
      {children}
      <div className="stack" ref={cards} data-review="">
        {review.groups.filter(({ personId }) => personId).map(card)}
        {review.people && (
          <Option
            checked={replies.someoneJoined}
            onCheck={(someoneJoined) => setReplies((before) => ({ ...before, someoneJoined }))}
          >
            {t('review.someoneJoined')}
          </Option>
        )}
        {review.groups.filter(({ personId }) => !personId).map(card)}
      </div>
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
