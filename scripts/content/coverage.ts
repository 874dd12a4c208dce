import type { Catalog } from '../../src/interfaces/catalog';
import type { Paper } from '../../src/interfaces/paper';
import { leafBoxes } from '../../src/utils/papers/fillBoxes';
import { boundFields } from './checkPaper';
import { content } from './diskContent';

function row(paper: Paper): string {
  const blank = Object.entries(paper.blank ?? {}).map(([reason, fields]) => `${fields.length} ${reason}`);
  const cells = [
    paper.id,
    paper.edition,
    paper.evidence,
    leafBoxes(paper.boxes).length,
    boundFields(paper).size,
    blank.join(', '),
  ];
  return `| ${cells.join(' | ')} |`;
}

/** The rows of the table in docs/forms.md. */
export async function coverageRows(): Promise<string[]> {
  const { forms } = await content.file<Catalog>('catalog');
  const papers = await Promise.all(forms.map(async ({ id }) => (await content.template(id)).papers));
  return [...new Set(papers.flat().map(row))];
}
