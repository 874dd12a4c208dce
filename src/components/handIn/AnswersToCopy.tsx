import { checkmark, copyOutline } from 'ionicons/icons';
import { useRef, useState } from 'react';
import type { PrintJob } from '../../interfaces/printing';
import { Fold } from '../../ui/Fold';
import { German } from '../../ui/German';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { copy } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';
import { PortalButton } from './RouteChoice';
import type { Parcel } from './useParcel';
import type { OnLeave } from './useSharing';

interface Line {
  caption?: string;
  value: string;
}

function partsOf({
  letter,
  head,
  papers,
}: PrintJob): { key: string; title: string; forName?: string; lines: Line[] }[] {
  if (letter) {
    const texts = [letter.subject, letter.paragraphs.join('\n\n')].map((value) => ({ value }));
    return [{ key: 'letter', title: letter.subject, lines: [...head.references, ...texts] }];
  }
  return papers.map(({ boxes, ...paper }) => ({
    ...paper,
    lines: boxes.map(({ item, caption, row, value }) => ({
      caption: [item, row ? `${caption} (${row})` : caption].filter(Boolean).join(' · '),
      value,
    })),
  }));
}

function Lines({ lines, onCopy }: { lines: Line[]; onCopy: () => void }) {
  const [copied, setCopied] = useState<Line['caption'][]>([]);
  function take({ caption, value }: Line): void {
    copy(value);
    onCopy();
    setCopied([...copied, caption ?? value]);
  }
  return (
    <List>
      {lines.map((line, index) => (
        <Row
          key={index}
          endIcon={copied.includes(line.caption ?? line.value) ? checkmark : copyOutline}
          onClick={() => take(line)}
        >
          <German className="muted small">{line.caption}</German>
          <German className="ink">{line.value}</German>
        </Row>
      ))}
    </List>
  );
}

interface Props {
  parcel: Parcel;
  onBack: () => void;
  onLeave: OnLeave;
}

/** Every answer in German and in the paper's order, to put into the office's own online form. */
export function AnswersToCopy({ parcel, onBack, onLeave }: Props) {
  const { t } = useWording();
  // With the first copy the answers leave the app, so their sheet has to be kept like a package that was shared.
  const hasLeft = useRef(false);
  function onCopy(): void {
    hasLeft.current ||= onLeave() !== undefined;
  }
  const parts = partsOf(parcel.job)
    .map((part) => ({ ...part, lines: part.lines.filter(({ value }) => value) }))
    .filter(({ lines }) => lines.length > 0);
  return (
    <SubPage
      subject="answers"
      title={t('sending.answers')}
      onBack={onBack}
      actions={<PortalButton contents={parcel.contents} look="primary" />}
    >
      <p>{t('sending.answersHelp')}</p>
      <div>
        {parts.map(({ key, title, forName, lines }, index) => (
          <Fold
            key={key}
            id={`copy ${key}`}
            title={<German>{title}</German>}
            note={forName && <bdi className="beside">{forName}</bdi>}
            openAtFirst={index === 0}
          >
            <Lines {...{ lines, onCopy }} />
          </Fold>
        ))}
      </div>
    </SubPage>
  );
}
