import { useEffect, useEffectEvent, useRef } from 'react';
import Pad from 'signature_pad';
import './preview.css';

/** Pixels for each CSS pixel, so that the line stays smooth in print. */
const SCALE = 3;
const PEN = { penColor: '#14286e', minWidth: 1.1, maxWidth: 2.8 };
/** Anything smaller is a slip of the finger. */
const SMALLEST_SIGNATURE = 24;

/** The ink alone, as a PNG on a transparent ground. */
async function cropped(canvas: HTMLCanvasElement, pad: Pad): Promise<Uint8Array | undefined> {
  const points = pad.toData().flatMap((stroke) => stroke.points);
  const extent = (values: number[], limit: number) => {
    const from = Math.max(0, (Math.min(...values) - 2 * PEN.maxWidth) * SCALE);
    return [from, Math.min(limit, (Math.max(...values) + 2 * PEN.maxWidth) * SCALE) - from] as const;
  };
  const [left, width] = extent(
    points.map(({ x }) => x),
    canvas.width,
  );
  const [top, height] = extent(
    points.map(({ y }) => y),
    canvas.height,
  );
  if (Math.max(width, height) < SMALLEST_SIGNATURE * SCALE) return undefined;
  const ink = Object.assign(document.createElement('canvas'), { width, height });
  ink.getContext('2d')?.drawImage(canvas, -left, -top);
  const png = await new Promise<Blob | null>((resolve) => ink.toBlob(resolve));
  return png ? new Uint8Array(await png.arrayBuffer()) : undefined;
}

interface Props {
  label: string;
  /** After each stroke, with all that has been drawn. */
  onDrawn: (png: Uint8Array | undefined) => void;
}

/** A white line to sign on with a finger. Give it a new `key` to empty it. */
export function SignaturePad({ label, onDrawn }: Props) {
  const holder = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onDrawn);

  useEffect(() => {
    const canvas = holder.current;
    if (!canvas) return;
    const pad = new Pad(canvas, PEN);
    pad.addEventListener('endStroke', () => void cropped(canvas, pad).then(report));
    // Turning the phone gives the line another width; the strokes are drawn again.
    const resizing = new ResizeObserver(() => {
      const strokes = pad.toData();
      Object.assign(canvas, { width: canvas.clientWidth * SCALE, height: canvas.clientHeight * SCALE });
      canvas.getContext('2d')?.scale(SCALE, SCALE);
      pad.fromData(strokes);
    });
    resizing.observe(canvas);
    return () => {
      resizing.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={holder} className="signature-pad" role="img" aria-label={label} />;
}
