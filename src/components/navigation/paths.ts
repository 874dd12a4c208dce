import type { Position } from '../../interfaces/interview';
import type { LetterStart } from '../../interfaces/reply';

const query = (position: Position | undefined) =>
  position
    ? `?${new URLSearchParams({ question: position.questionId, entry: position.entryId ?? '' }).toString()}`
    : '';

function letterQuery(start: LetterStart): string {
  const given = Object.entries<string | undefined>({ ...start }).filter((pair): pair is [string, string] => !!pair[1]);
  return given.length > 0 ? `?${new URLSearchParams(given).toString()}` : '';
}

export const paths = {
  home: '/',
  disclaimer: '/disclaimer',
  settings: '/settings',
  backup: '/backup',
  backUpAll: '/backup/all',
  sources: '/sources',
  aiTips: '/ai-tips',
  glossary: '/glossary',
  guide: '/guide',
  estimate: (draftId: string) => `/estimate/${draftId}`,
  topic: (benefit: string) => `/info/${benefit}`,
  form: (templateId: string) => `/form/${templateId}`,
  formForSomeoneElse: (templateId: string) => `/form/${templateId}/someone-else`,
  letter: (templateId: string) => `/form/${templateId}/letter`,
  review: (templateId: string, householdId: string) => `/form/${templateId}/review/${householdId}`,
  received: '/received',
  receivedKind: (kindId: string) => `/received/${kindId}`,
  keptLetter: (draftId: string) => `/kept/${draftId}`,
  editKeptLetter: (draftId: string) => `/kept/${draftId}/edit`,
  timeline: (householdId: string) => `/timeline/${householdId}`,
  write: '/write',
  changed: '/changed',
  noMoney: '/no-money',
  newLetter: (templateId: string, start: LetterStart = {}) => `/write/${templateId}${letterQuery(start)}`,
  question: (draftId: string) => `/draft/${draftId}`,
  edit: (draftId: string, position?: Position) => `/draft/${draftId}/edit${query(position)}`,
  overview: (draftId: string) => `/draft/${draftId}/overview`,
  summary: (draftId: string) => `/draft/${draftId}/summary`,
  backUpOne: (draftId: string) => `/draft/${draftId}/backup`,
  handIn: (draftId: string) => `/draft/${draftId}/hand-in`,
};
