import type { Size } from '../../interfaces/scan';

/** Lends a white canvas, so that what is transparent in a picture does not turn black. */
export async function withCanvas<Result>(
  { width, height }: Size,
  use: (context: CanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The device has no memory for a canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  try {
    return await use(context);
  } finally {
    // Safari frees a canvas only once it is emptied.
    canvas.width = 0;
  }
}

export async function asJpeg(canvas: HTMLCanvasElement, quality: number): Promise<Blob> {
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  if (!jpeg) throw new Error('The canvas gave no picture.');
  return jpeg;
}
