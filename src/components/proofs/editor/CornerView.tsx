import { expandOutline, scanOutline } from 'ionicons/icons';
import { useCallback, useRef, useState, type PointerEvent } from 'react';
import type { Point, Quad } from '../../../interfaces/scan';
import { Stage } from '../../../ui/Stage';
import { findPage } from '../../../utils/images/findPage';
import { canBePage, distance, inPicture, mapQuad, WHOLE } from '../../../utils/images/geometry';
import { toast } from '../../shell/dialogs';
import { useWording } from '../../state/useWording';
import { tellCause } from '../problems';
import type { PageSource } from '../sources';
import { Frame, Tool } from './Frame';
import { movedBy, pathOf, placed, pointOf } from './pointing';

const LOUPE_PIXELS = 200;

/** Shows what the finger covers. */
function Loupe({ picture, point }: { picture: ImageData; point: Point }) {
  function draw(canvas: HTMLCanvasElement | null) {
    const context = canvas?.getContext('2d');
    if (!context) return;
    const middle = LOUPE_PIXELS / 2;
    const [left, top] = [point.x * picture.width - middle, point.y * picture.height - middle];
    context.clearRect(0, 0, LOUPE_PIXELS, LOUPE_PIXELS);
    context.putImageData(picture, -left, -top, left, top, LOUPE_PIXELS, LOUPE_PIXELS);
    context.fillStyle = '#3d6bff';
    context.fillRect(middle - 1, middle - 24, 3, 48);
    context.fillRect(middle - 24, middle - 1, 48, 3);
  }
  const className = point.y < 0.3 ? 'loupe below' : 'loupe';
  const place = placed({ x: 0.1 + point.x * 0.8, y: point.y });
  return <canvas ref={draw} className={className} style={place} width={LOUPE_PIXELS} height={LOUPE_PIXELS} />;
}

interface Props {
  source: PageSource;
  onDone: (corners: Quad) => void;
  onClose: () => void;
}

/** A corner is dragged, or moved with the arrow keys, or jumps to a tap near it. */
export function CornerView({ source: { picture, edits }, onDone, onClose }: Props) {
  const { t } = useWording();
  const [corners, setCorners] = useState(edits.corners);
  const [held, setHeld] = useState<number>();
  const grip = useRef({ x: 0, y: 0 });
  const draw = useCallback(
    (canvas: HTMLCanvasElement) => {
      Object.assign(canvas, { width: picture.width, height: picture.height })
        .getContext('2d')
        ?.putImageData(picture, 0, 0);
      return () => void (canvas.width = 0);
    },
    [picture],
  );

  function move(index: number, point?: Point) {
    const moved = mapQuad(corners, (corner, n) => (point && n === index ? inPicture(point) : corner));
    if (point && canBePage(moved)) setCorners(moved);
  }

  function grab(event: PointerEvent) {
    const point = pointOf(event);
    const nearest = corners.reduce((a, b) => (distance(a, point) <= distance(b, point) ? a : b));
    const isOnHandle = event.target !== event.currentTarget;
    grip.current = isOnHandle ? { x: nearest.x - point.x, y: nearest.y - point.y } : { x: 0, y: 0 };
    event.currentTarget.setPointerCapture(event.pointerId);
    setHeld(corners.indexOf(nearest));
    if (!isOnHandle) move(corners.indexOf(nearest), point);
  }

  function drag(event: PointerEvent) {
    const { x, y } = pointOf(event);
    if (held !== undefined) move(held, { x: x + grip.current.x, y: y + grip.current.y });
  }

  const search = () =>
    findPage(picture).then((found) => (found ? setCorners(found) : toast(t('scan.notFound'))), tellCause);
  const heldCorner = held === undefined ? undefined : corners[held];
  return (
    <Frame
      title={t('scan.corners')}
      note={<p>{t('scan.cornersHelp')}</p>}
      tools={
        <>
          <Tool icon={scanOutline} label={t('scan.find')} onClick={() => void search()} />
          <Tool icon={expandOutline} label={t('scan.whole')} onClick={() => setCorners(WHOLE)} />
        </>
      }
      action={{ label: t('scan.done'), onClick: () => onDone(corners) }}
      onClose={onClose}
    >
      <Stage size={picture} label={t('scan.page')}>
        <canvas ref={draw} />
        <div
          className="surface"
          onPointerDown={grab}
          onPointerMove={drag}
          onLostPointerCapture={() => setHeld(undefined)}
        >
          <svg viewBox="0 0 1 1" preserveAspectRatio="none" aria-hidden>
            <path className="cut" d={pathOf(WHOLE) + pathOf(corners)} />
            <path className="outline" d={pathOf(corners)} />
            {edits.bars.map((bar, index) => (
              <path key={index} d={pathOf(bar)} />
            ))}
          </svg>
          {corners.map((corner, index) => (
            <button
              key={index}
              type="button"
              className="handle"
              style={placed(corner)}
              aria-label={t('scan.corner', { number: index + 1 })}
              onKeyDown={(event) => move(index, movedBy(event, corner))}
            />
          ))}
          {heldCorner && <Loupe picture={picture} point={heldCorner} />}
        </div>
      </Stage>
    </Frame>
  );
}
