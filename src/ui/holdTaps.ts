const DOUBLE_TAP_MS = 350;

const root = document.documentElement;
let timer: ReturnType<typeof setTimeout> | undefined;

/** A key or a screen reader presses a button without touching the cover. */
function ignoreMainActions(event: MouseEvent): void {
  if ((event.target as Element).closest('ion-footer')) event.stopPropagation();
}

export function releaseTaps(): void {
  clearTimeout(timer);
  root.removeAttribute('data-held');
  document.removeEventListener('click', ignoreMainActions, true);
}

/** Covers the app for a moment after something new has appeared, where a tap would be the second half of a double tap. */
export function holdTaps(): void {
  releaseTaps();
  root.setAttribute('data-held', '');
  document.addEventListener('click', ignoreMainActions, true);
  timer = setTimeout(releaseTaps, DOUBLE_TAP_MS);
}
