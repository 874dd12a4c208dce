import type { KeyboardEvent, PointerEvent } from 'react';
import type { Point, Quad } from '../../../interfaces/scan';
import { inPicture } from '../../../utils/images/geometry';

const STEP = 0.01;
const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -STEP, y: 0 },
  ArrowRight: { x: STEP, y: 0 },
  ArrowUp: { x: 0, y: -STEP },
  ArrowDown: { x: 0, y: STEP },
};

/** It may lie outside the picture. */
export function pointOf({ currentTarget, clientX, clientY }: PointerEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: (clientX - left) / width, y: (clientY - top) / height };
}

/** Where an arrow key moves a point; undefined for any other key. */
export function movedBy(event: KeyboardEvent, { x, y }: Point): Point | undefined {
  const step = ARROWS[event.key];
  if (step) event.preventDefault();
  return step && inPicture({ x: x + step.x, y: y + step.y });
}

export const placed = ({ x, y }: Point) => ({ left: `${x * 100}%`, top: `${y * 100}%` });

export const pathOf = (quad: Quad): string => `M${quad.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
