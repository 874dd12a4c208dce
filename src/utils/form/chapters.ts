import type { Interview, Screen } from '../../interfaces/interview';
import type { Section } from '../../interfaces/template';

/** The number of screens after which a section counts as half done. */
const HALF_A_SECTION = 2;

/** The template's sections, in runs that share a chapter. */
function chaptersOf(sections: readonly Section[]): Section[][] {
  const chapters: Section[][] = [];
  for (const section of sections) {
    const last = chapters[chapters.length - 1];
    if (last && last[0]?.chapter === section.chapter) last.push(section);
    else chapters.push([section]);
  }
  return chapters;
}

/**
 * How far each chapter is done when a screen is reached, from 0 to 1. It counts only what lies behind, since an answer
 * can add to what lies ahead. So it rises with every Next.
 */
export function chapterProgress({ template, screens }: Interview, screen: Screen): number[] {
  const passed = screens.filter(({ section }) => section === screen.section).indexOf(screen) + 1;
  const chapters = chaptersOf(template.sections);
  const current = chapters.findIndex((sections) => sections.includes(screen.section));
  return chapters.map((sections, index) => {
    if (index !== current) return index < current ? 1 : 0;
    return (sections.indexOf(screen.section) + passed / (passed + HALF_A_SECTION)) / sections.length;
  });
}
