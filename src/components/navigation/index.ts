import { useMemo } from 'react';
import { useHistory, useLocation, useParams } from 'react-router-dom';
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
  pickSource: (templateId: string) => `/form/${templateId}/take-over`,
  takeOver: (templateId: string, draftId: string) => `/form/${templateId}/take-over/${draftId}`,
  question: (draftId: string) => `/draft/${draftId}`,
  edit: (draftId: string, position?: Position) => `/draft/${draftId}/edit${query(position)}`,
  overview: (draftId: string, from?: Position) => `/draft/${draftId}/overview${query(from)}`,
  summary: (draftId: string, position?: Position) => `/draft/${draftId}/summary${query(position)}`,
  backUpOne: (draftId: string) => `/draft/${draftId}/backup`,
  handIn: (draftId: string) => `/draft/${draftId}/hand-in`,
};

/** The addresses of the app's pages that lie beneath the current one in the browser's history. */
interface Stack {
  beneath?: string[];
}

export function useNavigation() {
  const history = useHistory<Stack | undefined>();
  return useMemo(() => {
    const beneath = () => history.location.state?.beneath ?? [];
    const replace = (path: string) => history.replace(path, { beneath: beneath() });
    return {
      open: (path: string) => history.push(path, { beneath: [...beneath(), history.location.pathname] }),
      replace,
      /** `parent` serves when the page was opened by its address. */
      back: (parent: string) => (beneath().length > 0 ? history.goBack() : replace(parent)),
      home: () => (beneath()[0] === paths.home ? history.go(-beneath().length) : replace(paths.home)),
    };
  }, [history]);
}

export const useRouteParam = (name: string): string => useParams<Record<string, string | undefined>>()[name] ?? '';

export const useRoutePath = (): string => useLocation().pathname;

/** Names one entry of the history: the same after Back, and new on each visit. */
export const useVisitKey = (): string | undefined => useLocation().key;

/** The question that the address names. */
export function useRoutePosition(): Position | undefined {
  const { search } = useLocation();
  return useMemo(() => {
    const values = new URLSearchParams(search);
    const questionId = values.get('question');
    return questionId ? { questionId, entryId: values.get('entry') || undefined } : undefined;
  }, [search]);
}
