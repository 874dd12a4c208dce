import { useEffect, useEffectEvent, useState } from 'react';
import type { ScannedPage } from '../../../interfaces/scan';
import { tellCause } from '../problems';
import { pageFor, type PageSource, type Target } from '../sources';

/** The page as it would be kept. While the next one is made, the last stays in view and `isCurrent` is false. */
export function useScannedPage(target: Target, source: PageSource) {
  const [made, setMade] = useState<{ source: PageSource; page: ScannedPage }>();
  const make = useEffectEvent(() => pageFor(target, source));
  useEffect(() => {
    let isWanted = true;
    make().then((page) => isWanted && setMade({ source, page }), tellCause);
    return () => void (isWanted = false);
  }, [source]);
  return { page: made?.page, isCurrent: made?.source === source };
}
