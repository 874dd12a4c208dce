import { brushOutline, cameraOutline, cropOutline, refreshOutline, trashOutline } from 'ionicons/icons';
import { useLayoutEffect, useState } from 'react';
import type { StoredDocument } from '../../../interfaces/document';
import type { PageEdits, Quad } from '../../../interfaces/scan';
import { BlobImage } from '../../../ui/BlobImage';
import { FullScreen } from '../../../ui/FullScreen';
import { holdTaps } from '../../../ui/holdTaps';
import { Notice } from '../../../ui/Notice';
import { Stage } from '../../../ui/Stage';
import { mapQuad, perspective, turnedCorners } from '../../../utils/images/geometry';
import { confirm, saved } from '../../shell/dialogs';
import { useWording } from '../../state/useWording';
import { keepPage } from '../keepPages';
import { pageFor, UNEDITED, type PageSource, type Target } from '../sources';
import { TakePhoto } from '../TakePhoto';
import { BlackOutView } from './BlackOutView';
import { CornerView } from './CornerView';
import { Frame, Tool } from './Frame';
import { useScannedPage } from './useScannedPage';

interface Props {
  target: Target;
  source: PageSource;
  replaces?: StoredDocument;
  /** How many more files were picked. */
  waiting: number;
  isBusy: boolean;
  onEdit: (edits: PageEdits) => void;
  onRetake: (photos: Blob[]) => void;
  onDelete: () => void;
  onKept: () => Promise<void>;
  onClose: () => void;
}

export function PageEditor({
  target,
  source,
  replaces,
  waiting,
  isBusy,
  onEdit,
  onRetake,
  onDelete,
  onKept,
  onClose,
}: Props) {
  const { t } = useWording();
  const { page, isCurrent } = useScannedPage(target, source);
  const [view, setView] = useState<'page' | 'corners' | 'blackOut'>('page');
  const [newBars, setNewBars] = useState<Quad[]>([]);
  const [isEnlarged, setEnlarged] = useState(false);
  const [isSaving, setSaving] = useState(false);
  useLayoutEffect(holdTaps, [view, source.picture]);
  const { edits, origin } = source;
  const isUnchanged = origin === 'stored' && edits === UNEDITED;
  const disabled = isBusy || isSaving;

  async function keep() {
    if (isUnchanged) {
      onClose();
      return;
    }
    setSaving(true);
    const making = page && isCurrent ? Promise.resolve(page) : pageFor(target, source);
    if (await saved(making.then((made) => keepPage(target, made, origin, replaces)))) await onKept();
    setSaving(false);
  }

  function finishBars() {
    const place = perspective(turnedCorners(edits));
    const inSource = newBars.map((bar) => mapQuad(bar, ({ x, y }) => place(x, y)));
    if (inSource.length > 0) onEdit({ ...edits, bars: [...edits.bars, ...inSource] });
    setNewBars([]);
    setView('page');
  }

  function undoBar() {
    if (newBars.length > 0) setNewBars(newBars.slice(0, -1));
    else onEdit({ ...edits, bars: edits.bars.slice(0, -1) });
  }

  function finishCorners(corners: Quad) {
    if (corners !== edits.corners) onEdit({ ...edits, corners });
    setView('page');
  }

  async function leave() {
    if (view === 'blackOut') {
      finishBars();
      return;
    }
    if (view === 'corners') {
      setView('page');
      return;
    }
    if (disabled) return;
    const question = { title: t('scan.discardTitle'), message: t('scan.discardText'), ok: t('scan.discard') };
    if (isUnchanged || (await confirm(question))) onClose();
  }

  const tools = (
    <>
      <Tool icon={cropOutline} label={t('scan.corners')} disabled={disabled} onClick={() => setView('corners')} />
      <Tool
        icon={refreshOutline}
        label={t('scan.turn')}
        disabled={disabled}
        onClick={() => onEdit({ ...edits, turns: edits.turns + 1 })}
      />
      <Tool
        icon={brushOutline}
        label={t('scan.blackOut')}
        disabled={disabled || !isCurrent}
        onClick={() => setView('blackOut')}
      />
      <TakePhoto target={target} onPhotos={onRetake}>
        {(open) => <Tool icon={cameraOutline} label={t('scan.retake')} disabled={disabled} onClick={open} />}
      </TakePhoto>
      <Tool icon={trashOutline} label={t('scan.delete')} disabled={disabled} onClick={onDelete} />
    </>
  );
  const note = (
    <>
      {page?.flaw ? (
        <Notice tone="warning" title={t(`scan.flaw.${page.flaw}`)}>
          {t(`scan.advice.${page.flaw}`)}
        </Notice>
      ) : (
        <p>{t(page ? 'scan.checkHelp' : 'scan.working')}</p>
      )}
      {edits.bars.length > 0 && <p>{t('scan.forGood')}</p>}
      {waiting > 0 && <p className="muted">{t('scan.waiting', { number: waiting })}</p>}
    </>
  );

  return (
    <FullScreen label={t('scan.check')} onBack={() => void leave()}>
      {view === 'corners' && <CornerView source={source} onDone={finishCorners} onClose={() => void leave()} />}
      {view === 'blackOut' && page && (
        <BlackOutView
          purpose={target.purpose}
          page={page}
          bars={newBars}
          onBar={(bar) => setNewBars([...newBars, bar])}
          onUndo={newBars.length + edits.bars.length > 0 ? undoBar : undefined}
          onDone={finishBars}
        />
      )}
      {view === 'page' && (
        <Frame
          title={t('scan.check')}
          note={note}
          tools={tools}
          action={{ label: t(isUnchanged ? 'scan.done' : 'scan.keep'), busy: disabled, onClick: () => void keep() }}
          onClose={() => void leave()}
        >
          <Stage size={page} isEnlarged={isEnlarged} isBusy={!isCurrent || disabled} label={t('scan.page')}>
            {page && <BlobImage blob={page.jpeg} alt={t('scan.page')} />}
            <button
              type="button"
              className="magnify"
              aria-label={t('scan.enlarge')}
              aria-pressed={isEnlarged}
              onClick={() => setEnlarged(!isEnlarged)}
            />
          </Stage>
        </Frame>
      )}
    </FullScreen>
  );
}
