import { useId } from 'react';
import { APPLICANT } from '../../interfaces/condition';
import { Option } from '../../ui/Option';
import { subjectName } from '../../utils/household/knownLines';
import type { GroupReply, ReviewGroup } from '../../utils/household/review';
import { formatDay } from '../../utils/text/format';
import { sectionTitle } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { KnownLines } from './KnownLines';

interface Props {
  group: ReviewGroup;
  reply: GroupReply | undefined;
  /** The user has tried to go on without answering this. */
  isOwed: boolean;
  withNames: boolean;
  onReply: (reply: GroupReply) => void;
}

export function ReviewCard({ group, reply, isOwed, withNames, onReply }: Props) {
  const { t } = useWording();
  const id = useId();
  const { key, personId, section, facts, asOf } = group;
  const own = facts.find(({ entryId }) => entryId === key);
  const aloneInSection = withNames ? undefined : APPLICANT;
  const subject = section ? aloneInSection : key;
  // A list that has entries speaks through their lines.
  const lines = facts.filter((fact) => !fact.source.step.entries?.length);
  const canLeave = personId !== undefined && personId !== APPLICANT;
  const replies: GroupReply[] = canLeave ? ['same', 'changed', 'movedOut'] : ['same', 'changed'];
  return (
    <section className="stack tight" data-group={key} data-open={reply ? undefined : ''}>
      <div className="cluster apart">
        <h2 id={id}>
          <bdi>{section ? sectionTitle(t, section) : own && subjectName(t, own)}</bdi>
        </h2>
        {asOf && <span className="muted small">{t('review.asOf', { date: formatDay(asOf) })}</span>}
      </div>
      {reply !== 'movedOut' && <KnownLines facts={lines} subject={subject} />}
      {isOwed && (
        <p className="alarm" role="alert">
          {t('review.owed')}
        </p>
      )}
      <div className="review-replies" role="radiogroup" aria-labelledby={id}>
        {replies.map((one) => (
          <Option key={one} group={id} value={one} checked={reply === one} onCheck={() => onReply(one)}>
            {t(`review.${one}`)}
          </Option>
        ))}
      </div>
    </section>
  );
}
