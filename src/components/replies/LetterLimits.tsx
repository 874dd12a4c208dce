import type { Interview } from '../../interfaces/interview';
import { Notice } from '../../ui/Notice';
import { letterLimits } from '../../utils/letters/letterText';
import { WithTerms } from '../language/WithTerms';
import { useWording } from '../state/useWording';

export function LetterLimits({ interview }: { interview: Interview }) {
  const { t } = useWording();
  return (
    <Notice title={t('replies.limits')} data-letter-limits="">
      {letterLimits(interview).map((key) => (
        <p key={key}>
          <WithTerms text={t(key)} />
        </p>
      ))}
    </Notice>
  );
}
