import { arrowUndoOutline, contractOutline, searchOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { Quad, ScannedPage } from '../../../interfaces/scan';
import { kindOf } from '../../../storage/proofKinds';
import { BlobImage } from '../../../ui/BlobImage';
import { Notice } from '../../../ui/Notice';
import { Stage } from '../../../ui/Stage';
import { useWording } from '../../state/useWording';
import { BarSurface } from './BarSurface';
import { Frame, Tool } from './Frame';

interface Props {
  purpose: string;
  page: ScannedPage;
  /** Those drawn since this view opened, on the straight page. */
  bars: Quad[];
  onBar: (bar: Quad) => void;
  onUndo?: () => void;
  onDone: () => void;
}

export function BlackOutView({ purpose, page, bars, onBar, onUndo, onDone }: Props) {
  const { t } = useWording();
  const [isEnlarged, setEnlarged] = useState(false);
  const help = t(isEnlarged ? 'scan.barTaps' : 'scan.barStroke');
  return (
    <Frame
      title={t('scan.blackOut')}
      note={
        <>
          <Notice tone="warning">{t(`scan.hiding.${kindOf(purpose).hiding ?? 'other'}`)}</Notice>
          <p>{help}</p>
        </>
      }
      tools={
        <>
          <Tool icon={arrowUndoOutline} label={t('scan.undo')} disabled={!onUndo} onClick={() => onUndo?.()} />
          <Tool
            icon={isEnlarged ? contractOutline : searchOutline}
            label={t(isEnlarged ? 'scan.whole' : 'scan.enlarge')}
            onClick={() => setEnlarged(!isEnlarged)}
          />
        </>
      }
      action={{ label: t('scan.done'), onClick: onDone }}
      onClose={onDone}
    >
      <Stage size={page} isEnlarged={isEnlarged} label={t('scan.page')}>
        <BlobImage blob={page.jpeg} />
        <BarSurface bars={bars} label={help} onBar={onBar} />
      </Stage>
    </Frame>
  );
}
