import { useMemo, useState } from 'react';
import type { FormTemplate } from '../../interfaces/template';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import '../../ui/takeOver.css';
import { stepKey } from '../../utils/form/scope';
import { EVERYTHING, peopleChanged, takenAnswers } from '../../utils/takeOver/choice';
import { offerOf, type OfferGroup } from '../../utils/takeOver/offer';
import { answerText } from '../../utils/text/answerText';
import { questionLabel } from '../../utils/text/wording';
import type { OpenedDraft } from '../drafts/OpenDraft';
import { TitleField } from '../drafts/TitleField';
import { useNewDraft } from '../drafts/useNewDraft';
import { paths } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { OfferedGroup } from './OfferedGroup';

/** Shows all that would be taken over. Nothing is stored before the user confirms. */
export function OfferReview({ source, target }: { source: OpenedDraft; target: FormTemplate }) {
  const wording = useWording();
  const { t } = wording;
  const { title, setTitle, start } = useNewDraft(target);
  const [choice, setChoice] = useState(EVERYTHING);
  const offer = useMemo(() => offerOf(source.interview, target), [source.interview, target]);
  const isEmpty = offer.groups.length + offer.lists.length === 0;

  const origin = { takenOverFrom: source.draft.id, isRenewal: source.template.renewsWith === target.id };
  const begin = () => void start(takenAnswers(offer, choice), origin);
  const showGroup = (group: OfferGroup) => {
    const others = choice.leftOut.filter((key) => key !== group.key);
    return (
      <OfferedGroup
        key={group.key}
        source={source.interview}
        group={group}
        isTaken={!choice.leftOut.includes(group.key)}
        onTake={(isTaken) => setChoice({ ...choice, leftOut: isTaken ? others : [...others, group.key] })}
      />
    );
  };

  return (
    <SubPage title={t('takeOver.title')} parent={paths.form(target.id)}>
      <div className="stack tight">
        <strong>{formTitle(t, target.id)}</strong>
        <p className="muted small">
          {t('takeOver.from')} <bdi>{source.draft.title}</bdi>
        </p>
      </div>
      <p>{t(isEmpty ? 'takeOver.nothing' : 'takeOver.review')}</p>
      {offer.lists.map((list) => (
        <Block key={stepKey(list)} title={questionLabel(t, list.question, list.scope)}>
          <bdi className="ink">{answerText(wording, source.interview, list)}</bdi>
        </Block>
      ))}
      {offer.lists.length > 0 && (
        <Option
          plain
          checked={choice.someoneJoined}
          onCheck={(someoneJoined) => setChoice({ ...choice, someoneJoined })}
        >
          {t('takeOver.someoneJoined')}
        </Option>
      )}
      {offer.groups.filter(({ scope }) => scope.parent).map(showGroup)}
      {peopleChanged(offer, choice) && <Notice tone="warning">{t('takeOver.peopleChanged')}</Notice>}
      {offer.groups.filter(({ scope }) => !scope.parent).map(showGroup)}
      <p className="muted small">{t('takeOver.askedAgain')}</p>
      <TitleField title={title} onTitle={setTitle} onEnter={begin} />
      {/* Not in the bottom bar, so that no one confirms an old address or account without passing it. */}
      <Button look="primary" onClick={begin}>
        {t(isEmpty ? 'formPage.start' : 'takeOver.confirm')}
      </Button>
    </SubPage>
  );
}
