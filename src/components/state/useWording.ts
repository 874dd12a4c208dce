import { useStore } from 'zustand';
import type { Wording } from '../../interfaces/ports';
import { currentWording, loadPacks, loadWording } from '../../storage/texts';
import { GERMAN } from '../../utils/text/translator';
import { useLoaded } from './useLoaded';

export const useWording = (): Wording => useStore(currentWording);

/** Whether these packs of text are ready in the user's language. */
export const usePacks = (...packs: string[]): boolean =>
  useLoaded(`packs ${packs.join()}`, () => loadPacks(packs).then(() => true)) ?? false;

/** The German wording of some packs, read only once it is `wanted`. */
export const useGerman = (packs: readonly string[] = [], wanted = true): Wording | undefined =>
  useLoaded(wanted ? `german ${packs.join()}` : 'nothing', async () =>
    wanted ? loadWording(GERMAN, packs) : undefined,
  );
