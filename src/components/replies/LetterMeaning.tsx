import { Notice } from '../../ui/Notice';
import '../../ui/letter.css';
import { isUnprintable } from '../../utils/handIn/handwriting';
import { letterParagraphs } from '../../utils/letters/letterText';
import type { Answers } from '../../utils/papers/letterhead';
import { useWording } from '../state/useWording';

/** The German that will be sent, each paragraph with its meaning. */
export function LetterMeaning({ interview, german }: Answers) {
  const wording = useWording();
  const { t } = wording;
  const sent = letterParagraphs(interview, german);
  const meant = wording.language === german.language ? undefined : letterParagraphs(interview, wording);
  return (
    <>
      {meant && <p className="muted small">{t('replies.meaning')}</p>}
      <div className="letter" data-letter-text="">
        {sent.map((paragraph, index) => (
          <div key={index}>
            <p lang="de" dir="ltr" className="ink">
              {paragraph}
            </p>
            {meant && <p data-meaning="">{meant[index]}</p>}
          </div>
        ))}
      </div>
      {sent.some(isUnprintable) && <Notice tone="warning">{t('replies.unprintable')}</Notice>}
    </>
  );
}
