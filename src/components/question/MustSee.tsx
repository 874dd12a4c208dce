import type { HTMLAttributes } from 'react';
import { watchSight } from './sight';

/** While `must` holds, Next stores a No for what is in here, and so brings it into view first. */
export function MustSee({ must, ...rest }: { must: boolean } & HTMLAttributes<HTMLDivElement>) {
  return <div {...rest} ref={watchSight} data-must-see={must ? '' : undefined} />;
}
