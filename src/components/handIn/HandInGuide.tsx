import { openOutline } from 'ionicons/icons';
import type { FormDraft } from '../../interfaces/draft';
import { sourceById } from '../../storage/bundledContent';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { German } from '../../ui/German';
import { Notice } from '../../ui/Notice';
import { selectMissing } from '../../utils/form/selectors';
import { openLink } from '../links/leaveTheApp';
import { useWording } from '../state/useWording';
import { WithTerms } from '../language/WithTerms';
import { NeedsCheck } from '../summary/Problems';
import { GetBlanks } from './GetBlanks';
import { distinctPapers, PaperList } from './PaperList';
import { ProofChecklist } from './ProofChecklist';
import type { Application } from './useApplication';
import type { Blanks } from './useBlanks';

interface Props {
  draft: FormDraft;
  application: Application;
  blanks: Blanks;
}

/** From the date that matters to the way to the office, in the order in which things are done. */
export function HandInGuide({ draft, application: { interview, papers, proofs }, blanks }: Props) {
  const { t } = useWording();
  const { template } = interview;
  const onlineService = sourceById(template.onlineSourceId);
  const advice = (part: 'date' | 'how' | 'online') => {
    const text = t(`handIn.${template.id}.${part}`, { defaultValue: '' });
    return (
      text && (
        <Block title={t(`handInScreen.${part}`)}>
          <p>
            <WithTerms text={text} />
          </p>
          {part === 'online' && onlineService && (
            <Button look="quiet" icon={openOutline} onClick={() => void openLink(onlineService.url)}>
              {t('handInScreen.openOnline')}
            </Button>
          )}
        </Block>
      )
    );
  };

  return (
    <>
      <Notice tone="warning" title={t('handInScreen.nothingSent')}>
        {t('handInScreen.nothingSentText')}
      </Notice>
      {selectMissing(interview).length > 0 && <Notice>{t('handInScreen.unfinished')}</Notice>}
      <NeedsCheck draftId={draft.id} interview={interview} />
      {advice('date')}
      <GetBlanks blanks={blanks} />
      <Block title={t('handInScreen.papers')}>
        <PaperList copies={papers} blanks={blanks} />
      </Block>
      <ProofChecklist draft={draft} proofs={proofs} />
      <Block title={t('handInScreen.sign')}>
        <p className="muted">{t('handInScreen.signHelp')}</p>
        <ul className="rows">
          {distinctPapers(papers).map(({ id, title }) => (
            <li key={id} className="padded">
              <h3>
                <German>{title}</German>
              </h3>
              {t(`papers.${id}.sign`)}
            </li>
          ))}
        </ul>
      </Block>
      {advice('how')}
      {advice('online')}
    </>
  );
}
