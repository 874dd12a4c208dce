import type { Interview, Screen } from '../../interfaces/interview';
import { Steps } from '../../ui/Steps';
import { chapterProgress } from '../../utils/form/chapters';
import { sectionTitle } from '../../utils/text/wording';
import { useWording } from '../state/useWording';

/** One stretch of bar for each chapter, under the current one's name and the draft's title. */
export function Chapters({ interview, screen, title }: { interview: Interview; screen: Screen; title: string }) {
  const { t } = useWording();
  const { section } = screen;
  const parts = chapterProgress(interview, screen);
  const percent = Math.floor((parts.reduce((sum, part) => sum + part) * 100) / parts.length);
  return (
    <div className="chapters">
      <p>
        <strong>{section.chapter ? t(`chapters.${section.chapter}`) : sectionTitle(t, section)}</strong>
        <bdi className="muted">{title}</bdi>
      </p>
      <Steps shares={parts} percent={percent} label={t('question.progress')} />
    </div>
  );
}
