import { holdTaps } from '../../ui/holdTaps';

/**
 * Scrolls to the first preselected answer that lies below the visible part of the screen, if there is one.
 * Next would otherwise store a No to a question that nobody has seen.
 */
export function showPreselectedBelow(): boolean {
  const fold = document.querySelector('ion-content')?.getBoundingClientRect().bottom ?? innerHeight;
  const unseen = [...document.querySelectorAll('[data-preselected] :is(.select, .option.checked)')].find((control) => {
    const { top, height } = control.getBoundingClientRect();
    return top + height / 2 > fold;
  });
  if (!unseen) return false;
  unseen.closest('[data-preselected]')?.scrollIntoView({ block: 'start' });
  unseen.scrollIntoView({ block: 'nearest' });
  // Nor may the second half of a double tap pass it.
  holdTaps();
  return true;
}
