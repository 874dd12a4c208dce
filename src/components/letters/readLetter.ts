import type { FormDraft } from '../../interfaces/draft';
import type { Wording } from '../../interfaces/ports';
import { ARRIVALS, REMEDIES, type LetterKind, type Received } from '../../interfaces/received';
import { correspondence } from '../../storage/correspondence';
import { readDate } from '../../utils/input/readDate';
import { formatDate } from '../../utils/text/format';

export type DateName = 'date' | 'arrivedOn' | 'printedDay' | 'awardEndsOn';
export type FieldName = DateName | 'sender' | 'arrival' | 'remedy' | 'time';
export type Typed = Record<FieldName, string>;

export const sendersOf = (kind: LetterKind) =>
  correspondence.senders.filter(({ id }) => kind.senders?.includes(id) ?? true);

export function typedOf(draft: FormDraft | undefined): Typed {
  const { sender = '', arrival = '', remedy = '', time = '', ...days } = draft?.received ?? ({} as Partial<Received>);
  return {
    sender,
    arrival,
    remedy,
    time,
    date: formatDate(days.date ?? ''),
    arrivedOn: formatDate(days.arrivedOn ?? ''),
    printedDay: formatDate(days.printedDay ?? ''),
    awardEndsOn: formatDate(draft?.awardEndsOn ?? ''),
  };
}

/** The fields that a kind of letter needs, in order. */
function fieldsOf(kind: LetterKind, { arrival }: Typed): FieldName[] {
  const isDecision = kind.deadline === 'month';
  const asked: [FieldName, unknown][] = [
    ['sender', sendersOf(kind).length > 1],
    ['date', true],
    ['arrival', isDecision],
    ['arrivedOn', isDecision && arrival && arrival !== 'post'],
    ['remedy', isDecision && !kind.remedy],
    ['printedDay', !isDecision],
    ['time', kind.deadline === 'appointment'],
    ['awardEndsOn', kind.namesAwardEnd],
  ];
  return asked.flatMap(([name, isAsked]) => (isAsked ? name : []));
}

/** Reads the form. `received` is there only when no field has a problem. */
export function readLetter(kind: LetterKind, typed: Typed, today: string, { t, language }: Wording) {
  const fields = fieldsOf(kind, typed);
  const required: FieldName[] = ['sender', 'date', 'arrival', 'remedy'];
  if (kind.deadline === 'appointment') required.push('printedDay', 'time');
  const values: Partial<Typed> = {};
  const problems: Partial<Typed> = {};
  for (const name of fields) {
    const isChoice = name === 'sender' || name === 'arrival' || name === 'remedy';
    const allowFuture = name === 'printedDay' || name === 'awardEndsOn';
    const read = isChoice || name === 'time' ? undefined : readDate({ allowFuture }, typed[name], today, language);
    const value = read ? read.value : typed[name];
    if (read?.error) problems[name] = t(`input.${read.error.key}`, read.error.values);
    else if (value) values[name] = value;
    else if (required.includes(name))
      problems[name] = t(read ? 'input.notADate' : isChoice ? 'received.choose' : 'received.noTime');
  }
  const { date = '', arrivedOn, printedDay, time, awardEndsOn } = values;
  for (const name of ['arrivedOn', 'printedDay'] as const) {
    if ((values[name] ?? date) < date) problems[name] = t('received.tooEarly');
  }
  const received: Received = {
    kind: kind.id,
    sender: values.sender ?? sendersOf(kind)[0]?.id,
    date,
    arrival: ARRIVALS.find((one) => one === values.arrival),
    arrivedOn,
    remedy: kind.remedy ?? REMEDIES.find((one) => one === values.remedy),
    printedDay,
    time,
  };
  const isRead = Object.keys(problems).length === 0;
  return { fields, required, values, problems, awardEndsOn, received: isRead ? received : undefined };
}
