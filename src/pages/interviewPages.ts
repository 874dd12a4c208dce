// One script, fetched when a form or a draft is first opened. No later step of the interview then waits for another.
export { EditPage } from './EditPage';
export { FormPage } from './FormPage';
export { OverviewPage } from './OverviewPage';
export { QuestionPage } from './QuestionPage';
export { SummaryPage } from './SummaryPage';
