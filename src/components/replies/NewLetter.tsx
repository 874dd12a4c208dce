import { useMemo, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import type { KnownFacts } from '../../interfaces/household';
import type { LetterStart } from '../../interfaces/reply';
import type { FormTemplate } from '../../interfaces/template';
import { lettersFile } from '../../storage/letterDrafts';
import { Button } from '../../ui/Button';
import { applyChanges } from '../../utils/form/answers';
import { evaluate } from '../../utils/form/evaluate';
import { givenAnswers, officesOf, splitKnown } from '../../utils/letters/startingAnswers';
import { useNewDraft } from '../drafts/useNewDraft';
import { useReview } from '../household/useReview';
import { WithTerms } from '../language/WithTerms';
import { paths } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { formTitle } from '../state/useTemplate';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { FreeAdvice } from './FreeAdvice';
import { LetterLimits } from './LetterLimits';
import { noticeTitle } from './letterTitle';
import { OfficeTicks } from './OfficeTicks';

interface Props {
  template: FormTemplate;
  given: LetterStart;
  known: KnownFacts;
  dealtWith: string[];
  forWhom: ReactNode;
}

/** A letter's first screen: what it is for, what it cannot do, and the review. Nothing is stored before the user goes on. */
export function NewLetter({ template, given, known, dealtWith, forWhom }: Props) {
  const { t } = useWording();
  const today = useToday();
  const { toEachOffice, needsAdvice } = template.letter ?? {};
  const { start } = useNewDraft(template);
  const { toReview, prefilled } = useMemo(() => splitKnown(known, template, today), [known, template, today]);
  const review = useReview(toReview, template);
  const offered = officesOf(template, lettersFile);
  const [ticked, setTicked] = useState(() => offered.filter((one) => one === given.office || dealtWith.includes(one)));
  const [hasTried, setHasTried] = useState(false);

  const office = toEachOffice ? ticked[0] : given.office;
  const fileNumber = office === given.office ? given.fileNumber : undefined;
  const answers = givenAnswers(template, lettersFile, { ...given, office, fileNumber }, dealtWith);
  const purpose = t(`forms.${template.id}.purpose`, { defaultValue: '' });

  function begin(): void {
    setHasTried(true);
    const reviewed = (!toEachOffice || office) && review.confirm();
    if (!reviewed) return;
    const { householdId, dueOn, replyTo } = given;
    void start([...reviewed, ...prefilled, ...answers], {
      ...{ householdId, dueOn, replyTo },
      letterId: uuid(),
      reviewed: !review.isEmpty && prefilled.length === 0,
      ...(toEachOffice && office && { title: noticeTitle(t, template.id, office), furtherOffices: ticked.slice(1) }),
    });
  }

  const button = (
    <Button look="primary" onClick={begin}>
      {t(review.isEmpty ? 'formPage.start' : 'review.confirm')}
    </Button>
  );
  return (
    <SubPage
      title={formTitle(t, template.id)}
      parent={toEachOffice ? paths.changed : paths.write}
      actions={review.isEmpty && button}
    >
      {purpose && (
        <p>
          <WithTerms text={purpose} />
        </p>
      )}
      <LetterLimits interview={evaluate(template, applyChanges(template, new Map(), answers, ''), today)} />
      {needsAdvice && <FreeAdvice />}
      {forWhom}
      {toEachOffice && <OfficeTicks {...{ offered, ticked }} isOwed={hasTried && !office} onTick={setTicked} />}
      {!review.isEmpty && (
        <>
          <h2>{t('review.title')}</h2>
          {review.cards}
          {/* Below the cards, so that no one confirms an old address without passing it. */}
          {button}
        </>
      )}
    </SubPage>
  );
}
