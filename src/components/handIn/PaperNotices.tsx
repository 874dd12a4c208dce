import type { FilledPaper } from '../../interfaces/filledPaper';
import type { Paper } from '../../interfaces/paper';
import type { PrintJob } from '../../interfaces/printing';
import { Notice } from '../../ui/Notice';
import { listed } from '../../utils/text/direction';
import { useWording } from '../state/useWording';
import { distinctPapers } from './PaperList';

interface Props {
  papers: FilledPaper[];
  blanks: PrintJob['blanks'];
  /** What becomes of a paper without a blank. */
  lacking: 'ownApplication' | 'leftOut';
}

/** Names the papers that the app could not fill. */
export function PaperNotices({ papers, blanks, lacking }: Props) {
  const { t } = useWording();
  const unfilled = distinctPapers(papers).filter(({ id }) => !blanks.some(({ record }) => record.id === id));
  const replacesNoForm = ({ evidence }: Paper) => lacking === 'ownApplication' && evidence === 'own';
  // What follows a colon in a title only describes the paper.
  const notice = (key: string, named: Paper[]) =>
    named.length > 0 && (
      <Notice>
        <span className="small">
          {t(`preview.${key}`, {
            papers: listed(
              t,
              named.map(({ title }) => title.replace(/:.*/, '')),
            ),
          })}
        </span>
      </Notice>
    );
  return (
    <>
      {notice(
        lacking,
        unfilled.filter((paper) => paper.boxes.length > 0 && !replacesNoForm(paper)),
      )}
      {notice(
        'notAsked',
        unfilled.filter(({ boxes }) => boxes.length === 0),
      )}
    </>
  );
}
