import { useEffect, type RefObject } from 'react';
import { afterFirstFrame } from './afterFirstFrame';
import { usePage } from './stack/pageContext';

type Content = RefObject<HTMLIonContentElement | null>;

/** Runs `start` once Ionic has drawn the scrolling element. Its signal ends with the returned function. */
function withScroller(content: Content, start: (scroller: HTMLElement, signal: AbortSignal) => void): () => void {
  const life = new AbortController();
  void content.current?.getScrollElement().then((scroller) => {
    if (!life.signal.aborted) start(scroller, life.signal);
  });
  // Without a reason, each Next would make an error with its stack.
  return () => life.abort('ended');
}

function onResize(element: Element, signal: AbortSignal, listener: () => void): void {
  const observer = new ResizeObserver(listener);
  observer.observe(element);
  signal.addEventListener('abort', () => observer.disconnect());
}

/** Moving the focus styles the page anew, which need not hold up its first frame. */
function focusSoon(heading: HTMLElement | null | undefined, signal: AbortSignal): void {
  const before = document.activeElement;
  const cancel = afterFirstFrame(() => {
    if (document.activeElement === before || document.activeElement === document.body)
      heading?.focus({ preventScroll: true });
  });
  signal.addEventListener('abort', cancel);
}

/** A new subject starts at the top, with the focus on its heading unless a field has it. After Back the page is where it was left. */
export function useScrollPosition(content: Content, subject: string): void {
  const { kept } = usePage();
  useEffect(
    () =>
      withScroller(content, (scroller, signal) => {
        const left = kept.get('scroll') as { subject: string; top: number } | undefined;
        const position = { subject, top: left?.subject === subject ? left.top : 0 };
        kept.set('scroll', position);

        // The page may take a few frames to grow tall enough.
        let isRestored = false;
        const restore = () => {
          scroller.scrollTop = position.top;
          isRestored = Math.abs(scroller.scrollTop - position.top) < 1;
        };
        restore();
        const sheet = content.current?.firstElementChild;
        if (sheet) onResize(sheet, signal, () => isRestored || restore());
        scroller.addEventListener('pointerdown', () => (isRestored = true), { signal });
        const remember = () => {
          if (isRestored && scroller.clientHeight > 0) position.top = scroller.scrollTop;
        };
        scroller.addEventListener('scroll', remember, { signal, passive: true });
        const focused = content.current?.querySelector(':focus');
        if (focused) focused.scrollIntoView({ block: 'center' });
        else focusSoon(content.current?.parentElement?.querySelector('h1'), signal);
      }),
    [content, subject, kept],
  );
}

/** The keyboard shortens the page after a field has the focus, and iOS then leaves that field behind the keyboard. */
export function useFieldInView(content: Content): void {
  useEffect(
    () =>
      withScroller(content, (scroller, signal) =>
        onResize(scroller, signal, () =>
          content.current?.querySelector('.input:focus')?.scrollIntoView({ block: 'nearest' }),
        ),
      ),
    [content],
  );
}
