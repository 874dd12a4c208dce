import type { KeyboardEvent } from 'react';
import type { Position } from '../../interfaces/interview';

const CONTROLS = 'input, select, textarea';

/** The field of a question. One that is answered for several entries at once has only one. */
function fieldAt(screen: Element, { questionId, entryId = '' }: Position): Element | undefined {
  const fields = [...screen.querySelectorAll<HTMLElement>('[data-question-id]')].filter(
    ({ dataset }) => dataset.questionId === questionId,
  );
  return fields.find(({ dataset }) => dataset.forEntry === entryId) ?? fields[0];
}

/** Waits a frame, for the message under the field. */
export function focusField(screen: Element, position: Position): void {
  requestAnimationFrame(() => {
    const field = fieldAt(screen, position);
    const control = field?.querySelector<HTMLElement>('input:checked') ?? field?.querySelector<HTMLElement>(CONTROLS);
    control?.focus({ preventScroll: true });
    (control ?? field)?.scrollIntoView({ block: 'center' });
    field?.querySelector('[role="alert"]')?.scrollIntoView({ block: 'nearest' });
  });
}

/** Enter goes to the next field, and from the last one to the next screen. */
export function onEnter(event: KeyboardEvent<HTMLElement>, next: () => void): void {
  const { target, currentTarget } = event;
  if (event.key !== 'Enter' || event.nativeEvent.isComposing || event.repeat || !(target instanceof HTMLInputElement))
    return;
  event.preventDefault();
  const controls = [...currentTarget.querySelectorAll<HTMLElement>(`${CONTROLS}, [data-add-entry]`)];
  const isOwn = (control: HTMLElement) =>
    control.closest('[data-waiver]') ?? control.closest('.field')?.contains(target);
  const following = controls.slice(controls.indexOf(target) + 1).find((control) => !isOwn(control));
  if (following) following.focus();
  else next();
}
