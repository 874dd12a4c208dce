import type { StoredDocument } from '../../interfaces/document';
import type { PageEdits, ScannedPage } from '../../interfaces/scan';
import { kindOf, proofKinds } from '../../storage/proofKinds';
import { findPage } from '../../utils/images/findPage';
import { WHOLE } from '../../utils/images/geometry';
import { makePage } from '../../utils/images/makePage';
import { formatOf, openPicture } from '../../utils/images/openPicture';

/** The document that pages belong to. */
export type Target = Pick<StoredDocument, 'householdId' | 'kind' | 'purpose' | 'draftId'>;

/** A picture on its way to being a page. */
export interface PageSource {
  picture: ImageData;
  edits: PageEdits;
  /** Only a `photo` is searched, whitened and checked. A `stored` page has been through all that. */
  origin: 'photo' | 'digital' | 'stored';
}

export const UNEDITED: PageEdits = { corners: WHOLE, turns: 0, bars: [] };

export const asItIs = async (file: Blob, origin: PageSource['origin']): Promise<PageSource> => ({
  picture: await openPicture(file),
  edits: UNEDITED,
  origin,
});

/** A PNG is a screenshot: it has no sheet to find, and may be dark on purpose. */
export async function withPageFound(file: Blob): Promise<PageSource> {
  if ((await formatOf(file)) === 'png') return asItIs(file, 'digital');
  const source = await asItIs(file, 'photo');
  return { ...source, edits: { ...UNEDITED, corners: (await findPage(source.picture)) ?? WHOLE } };
}

export async function pageFor({ purpose }: Target, { picture, edits, origin }: PageSource): Promise<ScannedPage> {
  const { stamped } = kindOf(purpose);
  const isCut = edits.corners !== WHOLE;
  const page = await makePage(picture, edits, {
    // A card's colours and portrait stay as they are.
    whitens: origin === 'photo' && isCut && !stamped,
    // A new cut may have lost the stamp.
    stamp: stamped && (origin !== 'stored' || isCut) ? proofKinds.stamp : undefined,
  });
  return origin === 'photo' ? page : { ...page, flaw: undefined };
}
