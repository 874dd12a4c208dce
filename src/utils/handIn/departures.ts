import type { DeliveryRoute } from '../../interfaces/delivery';
import type { StoredDocument } from '../../interfaces/document';
import type { FormDraft } from '../../interfaces/draft';
import type { Departure } from '../../interfaces/package';
import type { Output } from '../../interfaces/printing';
import type { Contents } from '../papers/printJob';
import { goesOnPaper, OUTPUT_FOR } from './packages';

/** The files of a draft's packages that no note has turned into a record. */
export const unnotedFiles = (
  documents: readonly StoredDocument[],
  { id, sendings = [] }: Pick<FormDraft, 'id' | 'sendings'>,
): StoredDocument[] =>
  documents.filter(
    ({ kind, draftId, purpose }) =>
      kind === 'package' && draftId === id && !sendings.some((sending) => sending.id === purpose),
  );

/** The packages among these files that have left the app, the latest first. */
export function departuresIn(files: readonly StoredDocument[]): Departure[] {
  const marks = new Map(
    files.flatMap(({ purpose, details }) => (details?.leftAt ? [[purpose, details] as const] : [])),
  );
  return [...marks]
    .map(([id, details]) => ({
      id,
      output: details.output as Output,
      answersStamp: String(details.answersStamp),
      leftAt: String(details.leftAt),
      proofKeys: JSON.parse(String(details.proofKeys)) as string[],
      isLater: details.isLater === true,
    }))
    .sort((a, b) => a.leftAt.localeCompare(b.leftAt))
    .reverse();
}

/** Those made for the same handing-in. Noting one of them says that the others did not go. */
export const alternatives = (
  departures: readonly Departure[],
  { answersStamp, isLater }: Pick<Departure, 'answersStamp' | 'isLater'>,
): Departure[] => departures.filter((one) => one.answersStamp === answersStamp && one.isLater === isLater);

/** Files for an upload may also have been printed, or the reverse, but an online form takes no filled form. */
const serves = ({ output }: Departure, wanted: Output): boolean =>
  wanted === 'forOnlineForm' ? output === 'answerSheet' : output !== 'forOnlineForm';

/** What may have gone by this route, the likeliest first. `shown` is likeliest if nothing that has left fits. */
export function choicesFor(route: DeliveryRoute, departures: readonly Departure[], shown?: Departure): Departure[] {
  const wanted = OUTPUT_FOR[route.carries];
  const likeliest =
    departures.find(({ output }) => output === wanted) ?? departures.find((one) => serves(one, wanted)) ?? shown;
  return likeliest ? [likeliest, ...departures.filter((one) => one !== likeliest)] : [...departures];
}

/** The keys of the proofs that have to go. A letter's enclosures are the user's choice, unless its text names them. */
export const promisedIn = ({ letter, interview, proofs }: Contents): string[] =>
  letter && !interview.template.letter?.namesEnclosures ? [] : proofs.map(({ key }) => key);

/** The keys of the needed proofs that did not go along. */
export const owedAfter = (
  { proofKeys }: Departure,
  route: DeliveryRoute,
  needed: readonly string[],
  ticked: readonly string[] = [],
): string[] => needed.filter((key) => !proofKeys.includes(key) && !(ticked.includes(key) && goesOnPaper(route)));
