/** Neither the app's own setting nor the device's asks for less motion. */
export const mayMove = (isReduced = document.documentElement.classList.contains('reduce-motion')): boolean =>
  !isReduced && !matchMedia('(prefers-reduced-motion)').matches;
