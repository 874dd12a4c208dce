import dayjs from 'dayjs';
import { APPLICANT } from '../../interfaces/condition';
import type { Delivery, DeliveryRoute, HandInRule, Office, OfficesFile } from '../../interfaces/delivery';
import type { FormDraft } from '../../interfaces/draft';
import type { Interview } from '../../interfaces/interview';
import { holds } from '../form/conditions';
import { findStep } from '../form/scope';
import { latinDigits } from '../input/cleanText';

const answerTo = ({ entries, root }: Interview, questionId = ''): string | undefined =>
  findStep(entries.get(APPLICANT) ?? root, questionId)?.value;

export const routesNamed = (ids: readonly string[], { routes }: OfficesFile): DeliveryRoute[] =>
  ids.flatMap((id) => {
    const route = routes[id];
    return route ? { id, ...route } : [];
  });

function deliveryBy(file: OfficesFile, office: Office, procedureId: string): Delivery {
  const procedure = file.procedures[procedureId];
  if (!procedure) throw new Error(`offices.json has no procedure ${procedureId}`);
  const routes = routesNamed(procedure.routes, file).filter(({ id }) => office.routes.includes(id));
  return { office, routes, signature: procedure.signature, notes: procedure.notes ?? [] };
}

/** Undefined while the answer that names the office is missing. */
export function deliveryOf(
  interview: Interview,
  file: OfficesFile,
  rules: HandInRule[] = interview.template.handIn ?? [],
): Delivery | undefined {
  const rule = rules.find(({ showIf }) => holds(interview, interview.root, showIf));
  if (!rule) return undefined;
  const id = (typeof rule.office === 'string' ? rule.office : answerTo(interview, rule.office.questionId)) ?? '';
  const office = file.offices[id];
  return office && { ...deliveryBy(file, { id, ...office }, rule.procedure), lastDay: rule.lastDay };
}

/** For proofs that follow: they need no form, whatever the application needed. */
export const laterDelivery = ({ office }: Delivery, file: OfficesFile): Delivery =>
  deliveryBy(file, office, file.laterProcedure);

const endOfMonth = (day: string): string => dayjs(day).endOf('month').format('YYYY-MM-DD');

/** After a letter older than last month the office may have closed the case, so that one is not relied on. */
const isRecent = (day: string, today: string): boolean =>
  !dayjs(day).isBefore(dayjs(today).subtract(1, 'month'), 'month');

/** The day by which it has to arrive so that nothing is lost. None where a short letter has fixed the start already. */
export function lastDayOf(
  { lastDay }: Pick<Delivery, 'lastDay'>,
  interview: Interview | undefined,
  today: string,
  announcedOn?: string,
): string | undefined {
  if (!lastDay) return undefined;
  const answer =
    lastDay === 'awardEnd' && interview ? answerTo(interview, interview.template.asksAwardEndIn) : undefined;
  const awardEnd = answer?.length === 'YYYY-MM'.length ? endOfMonth(answer) : answer;
  if (awardEnd && awardEnd >= today) return awardEnd;
  if (announcedOn && isRecent(announcedOn, today)) return undefined;
  return lastDay === 'today' ? today : endOfMonth(today);
}

/** What the household last noted for this office, else the office's one address. */
export function addressOf(office: Office, household: readonly FormDraft[]): string[] | undefined {
  const [latest] = household
    .flatMap(({ officeAddress }) => (officeAddress?.officeId === office.id ? officeAddress : []))
    .sort((a, b) => b.notedAt.localeCompare(a.notedAt));
  return latest?.lines.length ? latest.lines : office.address;
}

/** The finder with the applicant's postcode, where it takes one. */
export function finderWithPostcode({ finder }: Office, interview: Interview, file: OfficesFile): string | undefined {
  const postcode = answerTo(interview, file.postcodeIn);
  if (!finder?.postcodeParameter || !postcode) return undefined;
  const url = new URL(finder.url);
  url.searchParams.set(finder.postcodeParameter, postcode);
  return url.href;
}

/** What an envelope's window shows. */
const ADDRESS = { lines: 6, characters: 80 };

/** An address as people type it: on several lines, or on one with commas. */
export function readAddress(text: string): { lines: string[]; problem?: 'tooLong' | 'notLatin' } {
  const typed = latinDigits(text)
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const lines = typed
    .split(typed.includes('\n') ? '\n' : /[,،]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  if (/[^\p{Script=Latin}\d\s\p{P}+|]/u.test(typed)) return { lines, problem: 'notLatin' };
  const fits = lines.length <= ADDRESS.lines && lines.every(({ length }) => length <= ADDRESS.characters);
  return { lines, problem: fits ? undefined : 'tooLong' };
}
