import { useMemo, useRef, useState } from 'react';
import type { Change } from '../../interfaces/draft';
import type { KnownFacts } from '../../interfaces/household';
import type { FormTemplate } from '../../interfaces/template';
import { Option } from '../../ui/Option';
import '../../ui/review.css';
import { splitValues } from '../../utils/form/items';
import { replyTo, reviewOf, takenAnswers, type ReviewGroup, type ReviewReplies } from '../../utils/household/review';
import { today } from '../../utils/text/format';
import { useWording } from '../state/useWording';
import { ReviewCard } from './ReviewCard';

const NO_REPLIES: ReviewReplies = { groups: {}, someoneJoined: false };

/** The cards of a review. `confirm` gives the answers to begin with, or points at the card that is still open. */
export function useReview(known: KnownFacts, target: FormTemplate) {
  const { t } = useWording();
  const element = useRef<HTMLDivElement>(null);
  const [replies, setReplies] = useState(NO_REPLIES);
  const [hasTried, setHasTried] = useState(false);
  const review = useMemo(() => reviewOf(known, target, today()), [known, target]);

  function confirm(): Change[] | undefined {
    setHasTried(true);
    if (review.groups.every((group) => replyTo(group, replies))) return takenAnswers(review, replies);
    element.current?.querySelector('[data-open]')?.scrollIntoView();
    return undefined;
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

  const cards = (
    <div className="stack" ref={element} data-review="">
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
  );
  return { cards, confirm, reset: () => setReplies(NO_REPLIES), isEmpty: review.groups.length === 0 };
}
