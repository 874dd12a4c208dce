const FILLERS = new Set('der die das des dem den ein eine und oder vom zur zum für bei auf aus mit nach'.split(' '));

function wordsIn(text) {
  const plain = text
    .toLowerCase()
    .replace(/person(?:enziffer)? ([12])\b/g, 'p$1')
    .replace(/[äöüß]/g, (letter) => ({ ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' })[letter]);
  return [...new Set(plain.match(/[a-z]+\d?|\d+/g))].filter((word) => !FILLERS.has(word));
}

/** 1 for the same word, less for one that shares its stem or is part of a compound. */
function resemblance(word, other) {
  if (word === other) return 1;
  const shortest = Math.min(word.length, other.length);
  for (let length = shortest; length >= Math.max(shortest === 4 ? 4 : 5, shortest * 0.6); length--) {
    for (let start = 0; start + length <= word.length; start++)
      if (other.includes(word.slice(start, start + length))) return (0.9 * length) / word.length;
  }
  return 0;
}

const known = new Map();

/** How many words of a caption occur in a text. */
export function likeness(caption, text) {
  if (!known.has(caption)) known.set(caption, new Map());
  const ofCaption = known.get(caption);
  if (!ofCaption.has(text)) {
    const others = wordsIn(text);
    const best = (word) => Math.max(0, ...others.map((other) => resemblance(word, other)));
    ofCaption.set(
      text,
      wordsIn(caption).reduce((sum, word) => sum + best(word), 0),
    );
  }
  return ofCaption.get(text);
}
