import { chevronDown, chevronUp } from 'ionicons/icons';
import { Fragment, useState } from 'react';
import type { Step } from '../../interfaces/interview';
import { Icon } from '../../ui/Icon';
import { isMissing } from '../../utils/form/progress';
import { stepKey } from '../../utils/form/scope';
import { partTitle, type Part } from '../../utils/form/summary';
import { scopeName, screenLabel } from '../../utils/text/wording';
import { SummaryRow, type SummaryView } from './SummaryRow';

interface Props {
  view: SummaryView;
  part: Part;
  steps: Step[];
  openAtFirst: boolean;
}

export function SummaryPart({ view, part, steps, openAtFirst }: Props) {
  const { t } = view.wording;
  const [toggled, setToggled] = useState<boolean>();
  const isOpen = toggled ?? openAtFirst;
  const sharedScreens = new Map(
    part.screens.flatMap((screen) => (screen.sharedId ? screen.steps.map((step) => [step, screen]) : [])),
  );
  const missing = steps.filter(isMissing).length;
  // The parts of a shared screen have short labels, which need the screen's question above them.
  const contextOf = (step: Step, previous: Step | undefined) => {
    const screen = sharedScreens.get(step);
    return screen && screen !== (previous && sharedScreens.get(previous)) ? screenLabel(t, screen) : undefined;
  };
  return (
    <section>
      <h2>
        <button type="button" className="row" aria-expanded={isOpen} onClick={() => setToggled(!isOpen)}>
          <span className="row-text">
            {partTitle(view.wording, part)}
            {missing > 0 && <span className="alarm small sans">{t('summary.open', { number: missing })}</span>}
          </span>
          <Icon icon={isOpen ? chevronUp : chevronDown} />
        </button>
      </h2>
      {isOpen && (
        <ul className="rows long">
          {steps.map((step, index) => (
            <Fragment key={stepKey(step)}>
              {step.scope !== (steps[index - 1]?.scope ?? part.scope) && step.scope.parent && (
                <li className="padded">
                  <h3>
                    <bdi className="person">{scopeName(t, step.scope)}</bdi>
                  </h3>
                </li>
              )}
              <SummaryRow view={view} step={step} context={contextOf(step, steps[index - 1])} />
            </Fragment>
          ))}
        </ul>
      )}
    </section>
  );
}
