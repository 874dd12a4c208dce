import { useStore } from 'zustand';
import type { Wording } from '../../interfaces/ports';
import { currentWording, loadPacks, loadWording } from '../../storage/texts';
import { GERMAN } from '../../utils/text/translator';
import { toast } from '../shell/dialogs';
import { useLoaded } from './useLoaded';

export const useWording = (): Wording => useStore(currentWording);

/** Whether these packs of text are ready in the user's language. */
export const usePacks = (...packs: string[]): boolean =>
  useLoaded(`packs ${packs.join()}`, () => loadPacks(packs).then(() => true)) ?? false;

/** The German wording of some packs. Where it is only sometimes `wanted`, the page goes on without it if it fails. */
export const useGerman = (packs: readonly string[] = [], wanted?: boolean): Wording | undefined =>
  useLoaded(
    wanted === false ? 'nothing' : `german ${packs.join()}`,
    async () => (wanted === false ? undefined : loadWording(GERMAN, packs)),
    wanted ? () => toast(currentWording.getState().t('links.offline')) : undefined,
  );
