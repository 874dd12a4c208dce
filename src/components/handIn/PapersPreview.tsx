import { useState } from 'react';
import type { FilledPaper } from '../../interfaces/filledPaper';
import type { Paper } from '../../interfaces/paper';
import type { PrintResult } from '../../interfaces/printing';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { useWording } from '../state/useWording';
import { BoxNotes } from './BoxNotes';
import { distinctPapers } from './PaperList';
import { PdfPreview } from './PdfPreview';

const OUTPUTS = ['forPrinting', 'separate', 'answerSheet'] as const;

interface Props {
  papers: FilledPaper[];
  result: PrintResult;
  onBack: () => void;
}

export function PapersPreview({ papers, result: { answerSheet, forms, forPrinting, notes }, onBack }: Props) {
  const { t } = useWording();
  const [output, setOutput] = useState<(typeof OUTPUTS)[number]>('forPrinting');
  // The separate files have the same pages as the one for printing.
  const shown = output === 'answerSheet' ? answerSheet : (forPrinting ?? answerSheet);
  const unfilled = distinctPapers(papers.filter(({ key }) => !forms.some(({ paperKey }) => paperKey === key)));
  const notice = (key: string, named: Paper[]) =>
    named.length > 0 && (
      <Notice tone="warning">{t(`preview.${key}`, { papers: named.map(({ title }) => title).join('; ') })}</Notice>
    );

  return (
    <PdfPreview
      title={t('preview.title')}
      shown={shown}
      files={output === 'separate' ? forms : [shown]}
      onBack={onBack}
    >
      <p>{t('preview.check')}</p>
      {notice(
        'sheetOnly',
        unfilled.filter(({ boxes }) => boxes.length > 0),
      )}
      {notice(
        'notAsked',
        unfilled.filter(({ boxes }) => boxes.length === 0),
      )}
      <BoxNotes papers={papers} notes={notes} />
      {forPrinting && (
        <div className="stack tight" role="radiogroup" aria-labelledby="which-output">
          <h2 id="which-output">{t('preview.which')}</h2>
          {OUTPUTS.map((one) => (
            <Option key={one} group="output" checked={one === output} onCheck={() => setOutput(one)}>
              {t(`preview.${one}`)}
            </Option>
          ))}
        </div>
      )}
    </PdfPreview>
  );
}
