import { LARGEST_PICTURE_MEGAPIXELS, ScanRefusal, type Size } from '../../interfaces/scan';
import { withCanvas } from './canvas';
import { fitted } from './geometry';

/** Enough for a page that fills half of the photo. */
const WORKING_PIXELS = 6_000_000;

/** By its first bytes, since a messenger may have changed its name. A PDF may have other bytes before its mark. */
export async function formatOf(file: Blob): Promise<'pdf' | 'png' | 'heic' | undefined> {
  const start = String.fromCharCode(...new Uint8Array(await file.slice(0, 1024).arrayBuffer()));
  if (start.startsWith('\x89PNG')) return 'png';
  if (/^ftyp(hei|hev|mif1|msf1)/.test(start.slice(4))) return 'heic';
  return start.includes('%PDF-') ? 'pdf' : undefined;
}

/** An `img` knows its size from the header, before any pixel is decoded. */
function sizeOf(file: Blob): Promise<Size> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
  return new Promise<Size>((resolve, reject) => {
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = reject;
  }).finally(() => URL.revokeObjectURL(image.src));
}

/** Its pixels alone, upright as its EXIF data says, and no larger than a page needs. */
export async function openPicture(file: Blob): Promise<ImageData> {
  const refuse = async (): Promise<never> => {
    throw new ScanRefusal((await formatOf(file)) === 'heic' ? 'heic' : 'unreadable');
  };
  const { width, height } = await sizeOf(file).catch(refuse);
  // A "50 megapixel" camera gives a little more than that.
  if (Math.floor((width * height) / 1e6) > LARGEST_PICTURE_MEGAPIXELS) {
    throw new ScanRefusal('tooManyPixels', LARGEST_PICTURE_MEGAPIXELS);
  }
  const bitmap = await createImageBitmap(file).catch(refuse);
  const size = fitted(bitmap, WORKING_PIXELS);
  return withCanvas(size, (context) => {
    // Halving or less needs no more than the quick filter.
    if (bitmap.width <= size.width * 2) context.imageSmoothingQuality = 'low';
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    return context.getImageData(0, 0, size.width, size.height);
  }).finally(() => bitmap.close());
}
