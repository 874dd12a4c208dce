/**
 * Runs in the page. Words are all that is written on it, both bars included, but not what is typed into its fields.
 * `overflow` is how far the last question ends below the bottom bar, in pixels.
 */
export function measureScreen() {
  const screen = document.querySelector('[data-screen]');
  const content = screen.closest('ion-content');
  const walker = document.createTreeWalker(screen.closest('.ion-page'), NodeFilter.SHOW_TEXT);
  let text = '';
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (element.checkVisibility() && !element.closest('select, textarea, svg, .unseen')) text += ` ${node.data}`;
  }
  const words = text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));
  const ends = [...screen.querySelectorAll('[data-question-id], [data-same-for]')].map(
    (question) => question.getBoundingClientRect().bottom,
  );
  const scrolled = content.shadowRoot.querySelector('[part="scroll"]').scrollTop;
  return {
    id: screen.dataset.screen.split('/')[1],
    words: words.length,
    overflow: Math.round(Math.max(...ends) + scrolled - content.getBoundingClientRect().bottom),
    text: words.join(' '),
  };
}

/** The review of known facts counts as a screen. */
export async function measureReview(content) {
  const { scrollHeight, clientHeight } = await content.getScrollElement();
  const text = content.innerText.replace(/\s+/g, ' ');
  return { id: 'review', words: text.split(' ').length, overflow: scrollHeight - clientHeight, text };
}
