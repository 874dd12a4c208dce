import { useState } from 'react';
import type { StoredDocument } from '../../interfaces/document';
import { userData } from '../../storage/appData';
import { formatOf } from '../../utils/images/openPicture';
import { inform } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { PageEditor } from './editor/PageEditor';
import { assertRoom, assertSize, keepPdf } from './keepPages';
import { causeOf, deleteIfSure, tellCause } from './problems';
import { asItIs, withPageFound, type PageSource, type Target } from './sources';

interface Review {
  source: PageSource;
  replaces?: StoredDocument;
  /** Files that were picked with this one. */
  waiting: Blob[];
}

/** Takes files in their order. Each picture is shown before it is kept; a refused file does not stop the others. */
export function usePageIntake(target: Target) {
  const { t } = useWording();
  const [review, setReview] = useState<Review>();
  const [isBusy, setBusy] = useState(false);

  async function work(task: () => Promise<void>) {
    setBusy(true);
    await task().catch(tellCause);
    setBusy(false);
  }

  async function takeUntilPicture(files: Blob[]) {
    const refusals = [];
    let next: Review | undefined;
    for (const [index, file] of files.entries()) {
      try {
        assertSize(file);
        await assertRoom(target, 1);
        if ((await formatOf(file)) === 'pdf') await keepPdf(target, file);
        else next = { source: await withPageFound(file), waiting: files.slice(index + 1) };
      } catch (error) {
        refusals.push(file instanceof File ? `${file.name}\n${causeOf(error)}` : causeOf(error));
      }
      if (next) break;
    }
    setReview(next);
    if (refusals.length > 0) inform(t('scan.notAdded'), refusals.join('\n\n'));
  }
  const add = (files: Blob[]) => work(() => takeUntilPicture(files));

  const edit = (page: StoredDocument) =>
    work(async () => {
      const source = await userData.documents.read(page).then((file) => asItIs(file, 'stored'));
      setReview({ source, replaces: page, waiting: [] });
    });

  const retake = (current: Review, [photo]: Blob[]) =>
    work(async () => {
      if (!photo) return;
      assertSize(photo);
      setReview({ ...current, source: await withPageFound(photo) });
    });

  async function remove({ replaces, waiting }: Review) {
    if (!replaces || (await deleteIfSure(target.householdId, [replaces]))) await add(waiting);
  }

  const editor = review && (
    <PageEditor
      target={target}
      source={review.source}
      replaces={review.replaces}
      waiting={review.waiting.length}
      isBusy={isBusy}
      onEdit={(edits) => setReview({ ...review, source: { ...review.source, edits } })}
      onRetake={(photos) => void retake(review, photos)}
      onDelete={() => void remove(review)}
      onKept={() => add(review.waiting)}
      onClose={() => setReview(undefined)}
    />
  );
  return { add: (files: Blob[]) => void add(files), edit, isBusy, editor };
}
