import type { Answer } from '../../interfaces/draft';
import type { AnswerIndex } from '../../interfaces/interview';
import type { FormTemplate } from '../../interfaces/template';
import { listAnswers } from './answers';
import { questionsById } from './items';

/** Answers to questions that the template no longer has. They go only once the user has agreed. */
export const unknownAnswers = (template: FormTemplate, answers: AnswerIndex): Answer[] =>
  listAnswers(answers).filter((answer) => !questionsById(template).has(answer.questionId));
