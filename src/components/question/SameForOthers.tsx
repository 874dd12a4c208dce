import type { Scope } from '../../interfaces/interview';
import { Field } from '../../ui/Field';
import { listed } from '../../utils/text/direction';
import { shortName } from '../../utils/text/names';
import { useWording } from '../state/useWording';
import { MustSee } from './MustSee';
import { PeoplePicker } from './PeoplePicker';
import { useScreen } from './ScreenContext';
import { Said } from './Worded';
import { YesNo } from './YesNo';

export function SameForOthers({ others }: { others: Scope[] }) {
  const { t } = useWording();
  const { sameFor, setSameFor } = useScreen();
  const { answer, differing } = sameFor;
  const ids = others.map(({ entryId = '' }) => entryId);
  const pick = ({ entryId }: Scope, isOn: boolean) =>
    setSameFor({ answer, differing: ids.filter((id) => (id === entryId ? isOn : differing.includes(id))) });
  const names = others.map((other) => shortName(t, other));
  const label = (
    <>
      <Said id="question.sameFor" /> <bdi className="ink">{listed(t, names)}</bdi>
    </>
  );
  return (
    <div data-same-for={ids.join()} className="entry">
      <Field label={label}>
        {(control) => (
          <>
            <MustSee must={!answer}>
              <YesNo
                control={control}
                value={answer}
                onPick={(picked) =>
                  setSameFor({ answer: picked, differing: picked === 'no' && ids.length === 1 ? ids : [] })
                }
              />
            </MustSee>
            {answer === 'no' && others.length > 1 && (
              <PeoplePicker
                label={<Said id="question.whoDiffers" />}
                people={others}
                isPicked={({ entryId = '' }) => differing.includes(entryId)}
                onPick={pick}
                mustSee={false}
              />
            )}
          </>
        )}
      </Field>
    </div>
  );
}
