import { useEffect, useState } from 'react';

/**
 * Where a line holds few letters, long words get soft hyphens. `hyphens: auto` is not enough: a device lacks the
 * dictionaries of several languages, and never divides a German term inside another language.
 */
export function Hyphens() {
  const [isCramped, setCramped] = useState(false);
  const [room, setRoom] = useState<Element | null>(null);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setCramped(entry?.contentRect.width === 0));
    if (room) observer.observe(room);
    return () => observer.disconnect();
  }, [room]);

  useEffect(() => {
    if (!isCramped) return;
    const started = import('./hyphenation').then(
      ({ keepHyphenated }) => keepHyphenated(document.body),
      () => console.warn('Long words stay without hyphens.'),
    );
    return () => void started.then((stop) => stop?.());
  }, [isCramped]);

  return <div ref={setRoom} className="spare-room" />;
}
