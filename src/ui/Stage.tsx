import { useCallback, useState, type ReactNode } from 'react';
import type { Size } from '../interfaces/scan';

const ENLARGEMENT = 2.5;

interface Props {
  /** Of the picture, for its proportions. */
  size?: Size;
  isEnlarged?: boolean;
  isBusy?: boolean;
  label: string;
  children: ReactNode;
}

/** Shows a picture as large as the room allows. Enlarged, it scrolls. */
export function Stage({ size, isEnlarged, isBusy, label, children }: Props) {
  const [room, setRoom] = useState<Size>();
  const measure = useCallback((stage: HTMLDivElement) => {
    const observer = new ResizeObserver(([entry]) => setRoom(entry?.contentRect));
    observer.observe(stage);
    return () => observer.disconnect();
  }, []);
  const scale =
    size &&
    room &&
    (isEnlarged
      ? (room.width / size.width) * ENLARGEMENT
      : Math.min(room.width / size.width, room.height / size.height));
  return (
    <div
      ref={measure}
      className={isEnlarged ? 'stage enlarged' : 'stage'}
      dir="ltr"
      role="group"
      aria-label={label}
      aria-busy={isBusy}
      tabIndex={isEnlarged ? 0 : undefined}
    >
      {size && scale ? (
        <div
          className="stage-picture"
          style={{ width: Math.floor(size.width * scale), height: Math.floor(size.height * scale) }}
        >
          {children}
        </div>
      ) : null}
    </div>
  );
}
