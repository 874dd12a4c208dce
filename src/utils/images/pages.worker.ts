import { expose, transfer } from 'comlink';
import type { Pixels, Quad, Size } from '../../interfaces/scan';
import { evenLight } from './evenLight';
import { flawOf } from './flaws';
import { straighten } from './straighten';

const tasks = {
  cutOut(picture: Pixels, corners: Quad, size: Size, whitens: boolean) {
    const page = straighten(picture, corners, size);
    const flaw = flawOf(page);
    if (whitens) evenLight(page);
    return transfer({ page, flaw }, [page.data.buffer]);
  },
};
export type PageTasks = typeof tasks;

expose(tasks);
