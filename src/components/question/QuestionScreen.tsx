import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { APPLICANT } from '../../interfaces/condition';
import type { AnswerIndex, Interview, Scope } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { ProgressBar } from '../../ui/ProgressBar';
import { keyOf, stepKey } from '../../utils/form/scope';
import { selectProgress } from '../../utils/form/selectors';
import { screenText } from '../../utils/text/screenText';
import { GERMAN } from '../../utils/text/translator';
import { scopeName, screenHelp, screenLabel, sectionTitle } from '../../utils/text/wording';
import { DamageNotice } from '../shell/DamageNotice';
import { useNavigation } from '../navigation';
import { ReadAloud } from '../language/ReadAloud';
import { useHardwareBack } from '../../ui/stack/useHardwareBack';
import { useGerman, useWording } from '../state/useWording';
import { Fields } from './Fields';
import { QuestionTools } from './QuestionTools';
import { HEADING_ID, ScreenContext } from './ScreenContext';
import { useQuestionFlow, type Flow } from './useQuestionFlow';
import { useWarmFormats } from './useWarmFormats';
import { Worded } from './Worded';

interface Props extends Flow {
  title: string;
  /** The top bar. Its buttons call `leave`, which saves first. */
  bar: (leave: (then: () => void) => void) => ReactNode;
  notice?: ReactNode;
  earlier?: AnswerIndex;
}

/** Enter goes to the next field, and from the last one to the next screen. */
function onEnter(event: KeyboardEvent<HTMLElement>, next: () => void): void {
  const { target, currentTarget } = event;
  if (event.key !== 'Enter' || event.nativeEvent.isComposing || event.repeat || !(target instanceof HTMLInputElement))
    return;
  event.preventDefault();
  const controls = [...currentTarget.querySelectorAll<HTMLElement>('input, select, textarea, [data-add-entry]')];
  const isOwn = (control: HTMLElement) =>
    control.closest('.option.plain') ?? control.closest('.field')?.contains(target);
  const following = controls.slice(controls.indexOf(target) + 1).find((control) => !isOwn(control));
  if (following) following.focus();
  else next();
}

/** Someone who applies alone need not be told whom a question is about. */
const needsName = ({ entries }: Interview, scope: Scope) =>
  scope.entryId === APPLICANT
    ? [...entries.values()].some((other) => other !== scope && other.list === scope.list)
    : scope.parent !== undefined;

export function QuestionScreen({ title, bar, notice, earlier, ...flow }: Props) {
  const { t, language } = useWording();
  const navigation = useNavigation();
  const { interview, screen, edits, edit, showErrors, failure, next, back, leave, saveInPlace } = useQuestionFlow(flow);
  const [showsGerman, setShowsGerman] = useState(false);
  const beside = useGerman(flow.template.library, showsGerman && language !== GERMAN);
  useHardwareBack(back);
  useWarmFormats();
  if (!screen) return null;

  const subject = keyOf(flow.position);
  // A list may begin with an entry that the user did not add.
  const engaged = screen.steps.some((step) => !step.entries && edits.has(stepKey(step)));
  const progress = selectProgress(interview);
  const actions = (
    <>
      <Button onClick={back}>{t('common.back')}</Button>
      <Button look="primary" onClick={next}>
        {t('question.next')}
      </Button>
    </>
  );
  const alarm = failure && (
    <Notice tone="error" title={failure}>
      <Button look="quiet" onClick={navigation.home}>
        {t('common.home')}
      </Button>
    </Notice>
  );
  return (
    <Page bar={bar(leave)} actions={actions} alarm={alarm} subject={subject} engaged={engaged}>
      <div className="stack tight small">
        <p className="muted running-title">
          <bdi>{title}</bdi>
        </p>
        <div className="cluster apart">
          <strong>{sectionTitle(t, screen.section)}</strong>
          <span>{t('common.percent', { percent: progress })}</span>
        </div>
        <ProgressBar percent={progress} label={t('question.progress')} />
      </div>
      <DamageNotice />
      {notice}
      <ScreenContext value={{ interview, screen, edits, edit, showErrors, beside, earlier }}>
        <div key={subject} className="stack" data-screen={subject} onKeyDown={(event) => onEnter(event, next)}>
          <div className="stack tight">
            {needsName(interview, screen.scope) && <bdi className="person">{scopeName(t, screen.scope)}</bdi>}
            <h1 id={HEADING_ID} tabIndex={-1}>
              <Worded terms text={(words) => screenLabel(words, screen)} />
            </h1>
            <p className="muted">
              <Worded terms text={(words) => screenHelp(words, screen)} />
            </p>
            <ReadAloud text={() => screenText(t, interview, screen)} />
          </div>
          <Fields steps={screen.steps} scope={screen.scope} />
        </div>
        <QuestionTools showsGerman={showsGerman} onShowGerman={setShowsGerman} beforeLeaving={saveInPlace} />
      </ScreenContext>
    </Page>
  );
}
