import { Fragment } from 'react';
import type { Gathering, Scope } from '../../interfaces/interview';
import { isWithin } from '../../utils/form/scope';
import { anyoneSteps } from '../../utils/form/screenEdits';
import { shortName } from '../../utils/text/names';
import { isHeading } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { AnyoneField } from './AnyoneField';
import { Fields } from './Fields';
import { OnPaperOption } from './OnPaperOption';
import { SameForOthers } from './SameForOthers';
import { useScreen } from './ScreenContext';

/** A screen that asks several entries at once. Each one's own fields stand under their name. */
export function HouseholdFields({ together: { mode, members } }: { together: Gathering }) {
  const { t } = useWording();
  const { screen, steps } = useScreen();
  const shared = anyoneSteps(screen);
  const [lead, ...furtherLeads] = shared;
  const own = steps.filter((step) => !shared.includes(step));

  function renderMember(member: Scope) {
    const theirs = own.filter((step) => isWithin(step.scope, member));
    const [first] = theirs;
    if (!first) return null;
    // Where the heading asks the only question, the name is that field's label.
    if (isHeading(screen, first)) return <Fields steps={theirs} scope={member} />;
    return (
      <section className="stack close">
        <h2 className="person">
          <bdi>{shortName(t, member)}</bdi>
        </h2>
        <Fields steps={theirs} scope={member} />
      </section>
    );
  }

  return (
    <>
      {lead && <AnyoneField steps={[lead, ...furtherLeads]} />}
      {members.map((member, index) => (
        <Fragment key={member.entryId}>
          {renderMember(member)}
          {mode === 'same' && index === 0 && <SameForOthers others={members.slice(1)} />}
        </Fragment>
      ))}
      <OnPaperOption steps={own.filter((step) => members.includes(step.scope))} />
    </>
  );
}
