import type { FilledPaper } from '../../interfaces/filledPaper';
import type { Paper } from '../../interfaces/paper';
import type { BoxNote, Output, PdfFile } from '../../interfaces/printing';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { useWording } from '../state/useWording';
import { BoxNotes } from './BoxNotes';
import { distinctPapers } from './PaperList';
import { PdfPreview } from './PdfPreview';
import type { Blanks } from './useBlanks';

const OUTPUTS = ['forPrinting', 'forSending', 'editable', 'answerSheet'] as const;

export interface Made {
  output: Output;
  files: PdfFile[];
  shown: PdfFile;
  notes: BoxNote[];
}

interface Props {
  papers: FilledPaper[];
  blanks: Blanks;
  made: Made;
  onChoose: (output: Output) => void;
  onBack: () => void;
}

export function PapersPreview({ papers, blanks, made: { output, files, shown, notes }, onChoose, onBack }: Props) {
  const { t } = useWording();
  const unfilled = distinctPapers(papers).filter(({ id }) => !blanks.blankOf(id));
  const answered = unfilled.filter(({ boxes }) => boxes.length > 0);
  const notAsked = unfilled.filter(({ boxes }) => boxes.length === 0);
  const notice = (key: string, named: Paper[]) =>
    named.length > 0 && (
      <Notice tone="warning">{t(`preview.${key}`, { papers: named.map(({ title }) => title).join('; ') })}</Notice>
    );

  return (
    <PdfPreview title={t('preview.title')} shown={shown} files={files} onBack={onBack}>
      <p>{t('preview.check')}</p>
      {output !== 'answerSheet' && notice(output === 'editable' ? 'leftOut' : 'ownApplication', answered)}
      {notice('notAsked', notAsked)}
      <BoxNotes papers={papers} notes={notes} />
      <div className="stack tight" role="radiogroup" aria-labelledby="which-output">
        <h2 id="which-output">{t('preview.which')}</h2>
        {OUTPUTS.filter((one) => one !== 'editable' || blanks.ready.length > 0).map((one) => (
          <Option key={one} group="output" checked={one === output} onCheck={() => onChoose(one)}>
            {t(`preview.${one}`)}
          </Option>
        ))}
      </div>
    </PdfPreview>
  );
}
