import { documentsOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { Button } from '../../ui/Button';
import { Fold } from '../../ui/Fold';
import { NewerAnswers } from '../household/NewerAnswers';
import { LetterLimits } from '../replies/LetterLimits';
import { LetterMeaning } from '../replies/LetterMeaning';
import { Notices } from '../replies/Notices';
import { Notice } from '../../ui/Notice';
import { formatDate } from '../../utils/text/format';
import { useWording } from '../state/useWording';
import { Guesses } from '../summary/Guesses';
import { LeftOutNotice } from '../summary/LeftOutNotice';
import { MissingAnswers, NeedsCheck } from '../summary/Problems';
import { GetBlanks } from './GetBlanks';
import { LastDay } from './LastDay';
import { PaperList } from './PaperList';
import { ShortLetterWent } from './ShortLetterWent';
import { NextButton, StepPage, type HandInFlow } from './StepPage';
import type { Application } from './useApplication';
import type { Blanks } from './useBlanks';
import { BlankProgress } from './Working';

interface Props {
  flow: HandInFlow;
  draft: FormDraft;
  application: Application;
  blanks: Blanks;
  lastDay: string | undefined;
  /** The question whether earlier papers went. */
  children?: ReactNode;
}

export function CheckStep({ flow, draft, application, blanks, lastDay, children }: Props) {
  const { t } = useWording();
  const { id: draftId, handedInOn } = draft;
  const { interview, papers, announcedOn } = application;
  const { progress, lacking, receipts, toConfirm } = blanks;
  // The official forms are one tap away, so that tap is the step's action until it has been tried.
  const shouldDownload = lacking.some(({ url }) => url) && receipts.length === 0 && toConfirm.length === 0;

  const reasonKey = announcedOn && !lastDay ? 'shortLetter.formFollows' : `handIn.${interview.template.id}.date`;

  const actions = progress ? (
    <Button onClick={blanks.cancel}>{t('common.cancel')}</Button>
  ) : (
    <>
      <NextButton flow={flow} look={shouldDownload ? 'secondary' : 'primary'} />
      {shouldDownload && (
        <Button look="primary" onClick={() => void blanks.download()}>
          {t('blanks.download')}
        </Button>
      )}
    </>
  );
  const working = progress && <BlankProgress {...progress} />;

  return (
    <StepPage flow={flow} actions={actions} alarm={working}>
      {children}
      {handedInOn ? (
        <Notice tone="success" title={`${t('dates.handedInOn')} ${formatDate(handedInOn)}`} />
      ) : (
        <LastDay day={lastDay} reason={t(reasonKey, { defaultValue: '' })} mayHaveGone={Boolean(children)} />
      )}
      {!handedInOn && <ShortLetterWent application={draft} />}
      <MissingAnswers draftId={draftId} interview={interview} />
      <NewerAnswers draftId={draftId} interview={interview} />
      <Guesses draftId={draftId} interview={interview} />
      <NeedsCheck draftId={draftId} interview={interview} />
      <LeftOutNotice interview={interview} />
      {application.letter && (
        <>
          <LetterLimits interview={interview} />
          <Fold id="letter" icon={documentsOutline} title={t('replies.text')}>
            <LetterMeaning {...application} />
          </Fold>
        </>
      )}
      <Notices draftId={draftId} />
      <GetBlanks blanks={blanks} offersDownload={!shouldDownload} />
      {papers.length > 0 && (
        <Fold id="papers" icon={documentsOutline} title={`${t('handInScreen.papers')} (${papers.length})`}>
          <PaperList copies={papers} blanks={blanks} />
        </Fold>
      )}
    </StepPage>
  );
}
