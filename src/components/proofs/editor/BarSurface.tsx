import { useEffect, useRef, useState, type KeyboardEvent, type PointerEvent } from 'react';
import type { Point, Quad } from '../../../interfaces/scan';
import { boxOf, distance, inPicture } from '../../../utils/images/geometry';
import { movedBy, pathOf, placed, pointOf } from './pointing';

/** A stroke along a line of print covers that line. */
const THINNEST = 0.016;
const SHORTEST_DRAG = 0.02;

function barBetween(a: Point, b: Point): Quad {
  const [{ x: left, y: top }, , { x: right, y: bottom }] = boxOf(a, b);
  const [wider, taller] = [Math.max(0, THINNEST - (right - left)) / 2, Math.max(0, THINNEST - (bottom - top)) / 2];
  return boxOf(inPicture({ x: left - wider, y: top - taller }), inPicture({ x: right + wider, y: bottom + taller }));
}

/** A bar is dragged, or set by its two ends: with taps, or with the arrow keys and Enter. */
export function BarSurface({ bars, label, onBar }: { bars: Quad[]; label: string; onBar: (bar: Quad) => void }) {
  const [firstEnd, setFirstEnd] = useState<Point>();
  const [stroke, setStroke] = useState<[Point, Point]>();
  const [cursor, setCursor] = useState({ x: 0.5, y: 0.5 });

  const cursorMark = useRef<HTMLSpanElement>(null);
  // An enlarged page scrolls, and the arrow keys are taken.
  const showCursor = () => cursorMark.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  useEffect(() => {
    showCursor();
  }, [cursor]);

  function mark(point: Point) {
    if (firstEnd) onBar(barBetween(firstEnd, point));
    setFirstEnd(firstEnd ? undefined : point);
  }

  function press(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setStroke([pointOf(event), pointOf(event)]);
  }

  function lift(event: PointerEvent) {
    if (!stroke) return;
    const end = pointOf(event);
    if (distance(stroke[0], end) < SHORTEST_DRAG) {
      mark(end);
      return;
    }
    setFirstEnd(undefined);
    onBar(barBetween(stroke[0], end));
  }

  function type(event: KeyboardEvent) {
    if (event.key === 'Enter') mark(cursor);
    setCursor(movedBy(event, cursor) ?? cursor);
  }

  const shown = stroke && distance(...stroke) >= SHORTEST_DRAG ? [...bars, barBetween(...stroke)] : bars;
  return (
    <div
      className="surface"
      role="application"
      aria-label={label}
      tabIndex={0}
      onPointerDown={press}
      onPointerMove={(event) => stroke && setStroke([stroke[0], pointOf(event)])}
      onPointerUp={lift}
      onLostPointerCapture={() => setStroke(undefined)}
      onKeyDown={type}
      onFocus={showCursor}
    >
      <svg viewBox="0 0 1 1" preserveAspectRatio="none" aria-hidden>
        {shown.map((bar, index) => (
          <path key={index} d={pathOf(bar)} />
        ))}
      </svg>
      {firstEnd && <span className="handle small-mark" style={placed(firstEnd)} />}
      <span ref={cursorMark} className="handle small-mark keyboard-mark" style={placed(cursor)} />
    </div>
  );
}
