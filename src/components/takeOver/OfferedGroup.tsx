import type { Interview } from '../../interfaces/interview';
import { Option } from '../../ui/Option';
import { isFigures } from '../../utils/input/readInput';
import type { OfferGroup } from '../../utils/takeOver/offer';
import { answerText } from '../../utils/text/answerText';
import { questionLabel, scopeName, sectionTitle } from '../../utils/text/wording';
import { useWording } from '../state/useWording';

interface Props {
  source: Interview;
  group: OfferGroup;
  isTaken: boolean;
  onTake: (isTaken: boolean) => void;
}

export function OfferedGroup({ source, group, isTaken, onTake }: Props) {
  const wording = useWording();
  const { t } = wording;
  return (
    <section className="stack tight" data-group={group.key}>
      <Option checked={isTaken} onCheck={onTake}>
        <strong>
          <bdi>{scopeName(t, group.scope) || sectionTitle(t, group.section)}</bdi>
        </strong>
      </Option>
      <dl className={isTaken ? 'offered' : 'offered left-out'}>
        {group.steps.map((step) => (
          <div key={step.question.id}>
            <dt className="muted small">{questionLabel(t, step.question, step.scope)}</dt>
            <dd className="ink">
              <bdi dir={isFigures(step.question) ? 'ltr' : undefined}>{answerText(wording, source, step)}</bdi>
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
