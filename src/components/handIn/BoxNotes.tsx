import type { FilledPaper } from '../../interfaces/filledPaper';
import type { BoxNote } from '../../interfaces/printing';
import { German } from '../../ui/German';
import { scopeName } from '../../utils/text/wording';
import { useWording } from '../state/useWording';

const KINDS: BoxNote['kind'][] = ['unprintable', 'missing', 'onPaper', 'overflow'];
const LONGEST_OPEN_LIST = 8;

function NotesOnPaper({ copy, notes }: { copy: FilledPaper; notes: BoxNote[] }) {
  const { t } = useWording();
  if (notes.length === 0) return null;
  return (
    <div>
      <German className="row-title">{copy.paper.title}</German>
      <bdi className="beside">{scopeName(t, copy.scope)}</bdi>
      <ul>
        {notes.map(({ box, kind }, index) => (
          <li key={index}>
            <German>{`${box.item} · ${box.caption}${box.row ? ` (${box.row})` : ''}`}</German>
            {kind === 'unprintable' && (
              <p className="ink">
                <bdi>{box.value}</bdi>
              </p>
            )}
          </li>
        ))}
      </ul>
    </div>
  );
}

/** The boxes that need the user's hand or eye, by what has to be done. */
export function BoxNotes({ papers, notes }: { papers: FilledPaper[]; notes: BoxNote[] }) {
  const { t } = useWording();
  return KINDS.map((kind) => {
    const own = notes.filter((note) => note.kind === kind);
    return (
      own.length > 0 && (
        <details key={kind} className="notice warning box-notes" open={own.length <= LONGEST_OPEN_LIST}>
          <summary>{`${t(`preview.notes.${kind}`)} (${own.length})`}</summary>
          <div className="stack tight">
            {papers.map((copy) => (
              <NotesOnPaper key={copy.key} copy={copy} notes={own.filter(({ paperKey }) => paperKey === copy.key)} />
            ))}
          </div>
        </details>
      )
    );
  });
}
