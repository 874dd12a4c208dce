import type { Position } from '../../interfaces/interview';

const query = (position: Position | undefined) =>
  position
    ? `?${new URLSearchParams({ question: position.questionId, entry: position.entryId ?? '' }).toString()}`
    : '';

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
  topic: (benefit: string) => `/info/${benefit}`,
  form: (templateId: string) => `/form/${templateId}`,
  letter: (templateId: string) => `/form/${templateId}/letter`,
  review: (templateId: string, householdId: string) => `/form/${templateId}/review/${householdId}`,
  question: (draftId: string) => `/draft/${draftId}`,
  edit: (draftId: string, position?: Position) => `/draft/${draftId}/edit${query(position)}`,
  overview: (draftId: string) => `/draft/${draftId}/overview`,
  summary: (draftId: string) => `/draft/${draftId}/summary`,
  backUpOne: (draftId: string) => `/draft/${draftId}/backup`,
  handIn: (draftId: string) => `/draft/${draftId}/hand-in`,
};
