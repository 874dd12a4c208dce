import { weakMapMemoize } from 'reselect';
import { createStore } from 'zustand/vanilla';
import type { Wording } from '../interfaces/ports';
import { addTexts, createTranslator, GERMAN, wordingIn } from '../utils/text/translator';
import { content } from './bundledContent';
import amounts from './content/amounts.json';

const translator = createTranslator(amounts);
const loaded = new Set<string>();
const packsInUse = new Set(['app']);
let wanted = GERMAN;

const wordingOf = weakMapMemoize((language: string) => wordingIn(translator, language));

export const currentWording = createStore<Wording>(() => wordingOf(GERMAN));

/** Reads some packs in one language, with the interface texts, and no others. */
export async function loadWording(language: string, packs: readonly string[]): Promise<Wording> {
  await Promise.all(
    ['app', ...packs].map(async (pack) => {
      if (loaded.has(`${language}/${pack}`)) return;
      addTexts(translator, language, await content.texts(language, pack));
      loaded.add(`${language}/${pack}`);
    }),
  );
  return wordingOf(language);
}

/** Makes packs available in the user's language, and in any that they change to. */
export async function loadPacks(packs: readonly string[]): Promise<void> {
  for (const pack of packs) packsInUse.add(pack);
  await Promise.all([wanted, currentWording.getState().language].map((language) => loadWording(language, packs)));
}

/** Switches only when every text on screen is ready, so that no screen has to be taken down. */
export async function switchLanguage(language: string): Promise<void> {
  wanted = language;
  const wording = await loadWording(language, [...packsInUse]).catch((error: unknown) => {
    if (wanted === language) wanted = currentWording.getState().language;
    throw error;
  });
  if (wanted === language) currentWording.setState(wording, true);
}

/** All texts directly below a key, in the order of their file. */
export const textsBelow = (language: string, key: string): string[] =>
  Object.values(translator.getResource(language, 'translation', key) as Record<string, string>);
