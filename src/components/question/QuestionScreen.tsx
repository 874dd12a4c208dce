import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import type { AnswerIndex, Position } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { isOwnEdit } from '../../utils/form/edits';
import { keyOf, stepKey } from '../../utils/form/scope';
import { GERMAN } from '../../utils/text/translator';
import { useNavigation } from '../navigation';
import { useHardwareBack } from '../../ui/stack/useHardwareBack';
import { DamageNotice } from '../shell/DamageNotice';
import { useSettings } from '../state/useUserState';
import { useGerman, useWording } from '../state/useWording';
import { Chapters } from './Chapters';
import { Fields } from './Fields';
import { focusField, onEnter } from './focus';
import { FormLabel } from './FormLabel';
import { HouseholdFields } from './HouseholdFields';
import { QuestionTools } from './QuestionTools';
import { ScreenContext } from './ScreenContext';
import { ScreenHeading } from './ScreenHeading';
import { useQuestionFlow, type Leave, type QuestionFlow } from './useQuestionFlow';
import { Said } from './Worded';

interface Props extends QuestionFlow {
  title: string;
  /** The top bar. It is drawn again only when this is another function. */
  bar: (leave: Leave) => ReactNode;
  notice?: ReactNode;
  earlier?: AnswerIndex;
  /** The field to open at, where that is not the screen's first. */
  opensAt?: Position;
}

export function QuestionScreen({ title, bar, notice, earlier, opensAt, ...flow }: Props) {
  const { t, language } = useWording();
  const navigation = useNavigation();
  const { current, steps, element, failure, next, back, leave, saveInPlace } = useQuestionFlow(flow);
  const beside = useGerman(flow.template.library, useSettings().showGerman === true && language !== GERMAN);
  const subject = keyOf(flow.position);
  useHardwareBack(back);

  const openAtField = useEffectEvent(() => {
    if (opensAt && keyOf(opensAt) !== subject && element.current) focusField(element.current, opensAt);
  });
  useEffect(() => openAtField(), []);

  const topBar = useMemo(() => bar(leave), [bar, leave]);
  const actions = useMemo(
    () => (
      <>
        <Button onClick={back}>
          <Said id="common.back" />
        </Button>
        <Button look="primary" onClick={next}>
          <Said id="question.next" />
        </Button>
      </>
    ),
    [back, next],
  );

  const { interview, screen } = current.preview;
  if (!screen) return null;

  const { together } = screen;
  // A list may begin with an entry that the user did not add.
  const engaged = steps.some((step) => !step.entries && isOwnEdit(current.edits.get(stepKey(step))));
  const alarm = failure && (
    <Notice tone="error" title={failure}>
      <Button look="quiet" onClick={navigation.home}>
        {t('common.home')}
      </Button>
    </Notice>
  );
  return (
    <ScreenContext value={{ ...current, interview, screen, steps, beside, earlier }}>
      <Page bar={topBar} actions={actions} alarm={alarm} subject={subject} engaged={engaged} keepsKeyboard>
        <Chapters interview={interview} screen={screen} title={title} />
        <DamageNotice />
        {notice}
        <div
          key={subject}
          ref={element}
          className="stack close question"
          data-screen={subject}
          onKeyDown={(event) => onEnter(event, next)}
        >
          <ScreenHeading />
          {together && together.members.length > 1 ? (
            <HouseholdFields together={together} />
          ) : (
            <Fields steps={steps} scope={screen.scope} />
          )}
          <FormLabel />
        </div>
        <QuestionTools subject={subject} beforeLeaving={saveInPlace} />
      </Page>
    </ScreenContext>
  );
}
