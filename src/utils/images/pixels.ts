import type { Pixels } from '../../interfaces/scan';

/** Green stands for brightness: it carries most of it, and the least noise. */
export const brightness = ({ data, width }: Pixels, x: number, y: number): number => data[(y * width + x) * 4 + 1] ?? 0;

/** The value that this share of them lies below. */
export const percentile = (values: number[], share: number): number =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? 0;

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;
