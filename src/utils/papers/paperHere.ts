import type { Interview } from '../../interfaces/interview';
import type { Paper } from '../../interfaces/paper';
import { holds } from '../form/conditions';

/** The official paper where it is valid; elsewhere the same boxes as a paper of the app's own. */
export function paperHere(interview: Interview, paper: Paper): Paper {
  if (holds(interview, interview.root, paper.officialIf)) return paper;
  return { ...paper, evidence: 'own', title: paper.ownTitle ?? paper.title, url: undefined };
}
