import { holdTaps } from '../../ui/holdTaps';

const seen = new WeakSet<Element>();

const observer = new IntersectionObserver(
  (entries) => entries.forEach(({ target, intersectionRatio }) => intersectionRatio >= 0.5 && seen.add(target)),
  { threshold: 0.5 },
);

export function watchSight(element: Element | null): (() => void) | undefined {
  if (!element) return undefined;
  observer.observe(element);
  return () => observer.unobserve(element);
}

/** Scrolls to the first thing that Next would answer though it has never been on screen. False if there is none. */
export function showUnseen(screen: Element): boolean {
  const unseen = [...screen.querySelectorAll('[data-must-see]')].find((element) => {
    if (seen.has(element)) return false;
    const view = screen.closest('ion-content')?.getBoundingClientRect();
    const { top, height } = element.getBoundingClientRect();
    return view && (top + height / 2 > view.bottom || top + height / 2 < view.top);
  });
  if (!unseen) return false;
  unseen.scrollIntoView({ block: 'center' });
  // Nor may the second half of a double tap pass it.
  holdTaps();
  return true;
}
