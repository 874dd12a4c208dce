import type { PrintJob, PrintWords } from '../../interfaces/printing';

/** What the cover sheet and the e-mail say after the greeting. */
export const coverIntroOf = ({ papers, coverIntro }: PrintJob, { cover }: PrintWords): string =>
  coverIntro ?? (papers.length > 0 ? cover.intro : cover.laterIntro);
