import { transfer, type Remote } from 'comlink';
import { LARGEST_PAGE_BYTES, type PageEdits, type Quad, type ScannedPage } from '../../interfaces/scan';
import { withWorker } from '../device/worker';
import { asJpeg, withCanvas } from './canvas';
import { fitted, sizeWithin, turnedCorners } from './geometry';
import type { PageTasks } from './pages.worker';

/** About 170 dots per inch on A4. */
const PAGE_PIXELS = 2_800_000;
const QUALITIES = [0.7, 0.5, 0.35];

export interface Finish {
  /** Evens out shadows. */
  whitens?: boolean;
  /** A word to put across the page. */
  stamp?: string;
}

/** A copy with the bars painted in. All later work starts from it, so nothing of what they cover can reach the page. */
async function blackedOut(picture: ImageData, bars: Quad[]): Promise<Uint8ClampedArray<ArrayBuffer>> {
  const { width, height } = picture;
  if (bars.length === 0) return picture.data.slice();
  return withCanvas(picture, (context) => {
    context.putImageData(picture, 0, 0);
    context.fillStyle = context.strokeStyle = 'black';
    context.lineWidth = 2;
    for (const bar of bars) {
      context.beginPath();
      for (const { x, y } of bar) context.lineTo(x * width, y * height);
      context.closePath();
      context.fill();
      context.stroke();
    }
    return context.getImageData(0, 0, width, height).data;
  });
}

/** Across the middle, where it cannot be cut off, and pale enough to read through. */
function putStamp(context: CanvasRenderingContext2D, word: string): void {
  const { width, height } = context.canvas;
  const size = Math.min(width / 4, height / 2.5);
  context.translate(width / 2, height / 2);
  context.rotate(-Math.PI / 9);
  context.font = `bold ${size}px sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = size / 60;
  context.fillStyle = 'rgb(200 0 0 / 14%)';
  context.strokeStyle = 'rgb(200 0 0 / 60%)';
  context.fillText(word, 0, 0);
  context.strokeText(word, 0, 0);
}

async function smallJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  for (const quality of QUALITIES) {
    const jpeg = await asJpeg(canvas, quality);
    if (jpeg.size <= LARGEST_PAGE_BYTES) return jpeg;
  }
  const size = fitted(canvas, canvas.width * canvas.height * 0.7);
  return withCanvas(size, (context) => {
    context.drawImage(canvas, 0, 0, size.width, size.height);
    return smallJpeg(context.canvas);
  });
}

export async function makePage(
  picture: ImageData,
  edits: PageEdits,
  { whitens = false, stamp }: Finish,
): Promise<ScannedPage> {
  const corners = turnedCorners(edits);
  const size = fitted(sizeWithin(corners, picture), PAGE_PIXELS);
  const { page, flaw } = await withWorker(
    new Worker(new URL('./pages.worker.ts', import.meta.url), { type: 'module' }),
    async (tasks: Remote<PageTasks>) => {
      const data = await blackedOut(picture, edits.bars);
      const pixels = transfer({ data, width: picture.width, height: picture.height }, [data.buffer]);
      return tasks.cutOut(pixels, corners, size, whitens);
    },
  );
  const jpeg = await withCanvas(size, (context) => {
    context.putImageData(new ImageData(page.data, size.width, size.height), 0, 0);
    if (stamp) putStamp(context, stamp);
    return smallJpeg(context.canvas);
  });
  return { jpeg, flaw, ...size };
}
