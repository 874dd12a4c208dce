import { useState, type ReactNode } from 'react';
import type { DeliveryRoute } from '../../interfaces/delivery';
import { printWords } from '../../storage/printWords';
import { Button } from '../../ui/Button';
import { Fold } from '../../ui/Fold';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { alternatives } from '../../utils/handIn/departures';
import { needsHandwriting } from '../../utils/handIn/handwriting';
import { enclosedProofs, mailFor, OUTPUT_FOR } from '../../utils/handIn/packages';
import { SaveToPhone } from '../shell/SaveToPhone';
import { useWording } from '../state/useWording';
import { AnswersToCopy } from './AnswersToCopy';
import { FurtherSignatures } from './FurtherSignatures';
import { LastDayLine } from './LastDay';
import { NoteHandedIn } from './NoteHandedIn';
import { AddressRow, EditAddress, type Addressing } from './OfficeAddress';
import { OTHER_OUTPUTS, OtherFiles, type OtherOutput } from './OtherFiles';
import { PackageRow } from './PackageRow';
import { PdfPreview } from './PdfPreview';
import { RouteChoice } from './RouteChoice';
import { StepPage, type HandInFlow } from './StepPage';
import { usePackage } from './usePackage';
import type { Parcel } from './useParcel';
import type { Recording } from './useRecording';
import { asExports, useSharing } from './useSharing';
import { MakingState } from './Working';

type View = 'address' | 'package' | 'answers' | 'note' | OtherOutput;

interface Props {
  flow: HandInFlow;
  parcel: Parcel;
  route: DeliveryRoute;
  onRoute: (id: string) => void;
  address: Addressing;
  lastDay?: string;
  recording: Recording;
  /** Stands first, since someone who comes back to this step does not pass the check again. */
  notice?: ReactNode;
  children?: ReactNode;
}

export function SendStep({ flow, parcel, route, onRoute, address, lastDay, recording, notice, children }: Props) {
  const { t } = useWording();
  const { contents, job } = parcel;
  const { office, routes } = contents.delivery;
  const output = OUTPUT_FOR[route.carries];
  const { packed, ...making } = usePackage(parcel, output, recording.shelf);
  const onLeave = () => packed && recording.leave(packed);
  const mail = route.carries === 'mail' ? mailFor(job, printWords) : undefined;
  const sharing = useSharing(packed?.files, { mail, onLeave });
  const [view, setView] = useState<View>();
  const onBack = () => setView(undefined);

  if (view === 'address') return <EditAddress {...{ contents, address, onBack }} />;
  if (view === 'answers') return <AnswersToCopy {...{ parcel, onBack, onLeave }} />;
  if (view === 'package')
    return <PdfPreview title={t('sending.package')} files={packed?.files} {...{ onBack, onLeave }} />;
  if (view === 'note') {
    const shown = packed && recording.describe(packed);
    const departures = shown && recording.departures && alternatives(recording.departures, shown);
    return <NoteHandedIn {...{ recording, departures, shown, routes, route, onRoute, onBack }} />;
  }
  if (view) return <OtherFiles {...{ parcel, onBack, recording }} output={view} />;

  const isTyped = route.carries === 'answers';
  const lacksSignature = packed?.isSigned === false && flow.steps.includes('sign');
  const lacksEnclosure =
    contents.interview.template.letter?.namesEnclosures &&
    packed?.job.letter &&
    enclosedProofs(packed.job, route).includes(false);
  const others = OTHER_OUTPUTS.filter((one) => one !== output && (one !== 'editable' || job.blanks.length > 0));
  const reminder = sharing.isShared && (
    <p className="hint" role="status">
      {t('sending.thenNote')}
    </p>
  );
  const actions = (
    <>
      <Button onClick={() => setView('note')}>{t('sending.done')}</Button>
      {isTyped ? (
        <Button look="primary" onClick={() => setView('answers')}>
          {t('sending.answers')}
        </Button>
      ) : (
        sharing.button
      )}
    </>
  );

  return (
    <StepPage
      flow={flow}
      actions={actions}
      alarm={making.hasFailed ? <MakingState {...making} /> : sharing.alarm || reminder}
    >
      {notice}
      {lastDay && (
        <p className="person">
          <LastDayLine day={lastDay} />
        </p>
      )}
      <div className="joined-lists">
        <AddressRow office={office} lines={address.lines} onClick={() => setView('address')} />
        <PackageRow done={making.done} packed={packed} route={route} onOpen={() => setView('package')} />
      </div>
      {lacksEnclosure && (
        <Notice tone="warning" title={t('sending.lacksEnclosure')}>
          {t('sending.lacksEnclosureText')}
          <Button look="quiet" onClick={() => flow.go('proofs')}>
            {t('steps.proofs.title')}
          </Button>
        </Notice>
      )}
      {lacksSignature && output === 'forSending' && (
        <Notice tone="warning" title={t('sending.unsigned')}>
          <Button look="quiet" onClick={() => flow.go('sign')}>
            {t('signing.now')}
          </Button>
        </Notice>
      )}
      {lacksSignature && route.carries === 'paper' && <Notice>{t('sending.signAfterPrinting')}</Notice>}
      {output === 'forSending' && needsHandwriting(job) && <Notice tone="warning">{t('sending.handwriting')}</Notice>}
      {!isTyped && <FurtherSignatures parcel={parcel} />}
      <RouteChoice parcel={parcel} route={route} onPick={onRoute} />
      {packed && <SaveToPhone files={asExports(packed.files)} onSaved={onLeave} />}
      {children}
      {job.papers.length > 0 && (
        <Fold id="other files" title={t('sending.otherFiles')}>
          <List>
            {others.map((one) => (
              <Row key={one} title={t(`preview.${one}`)} onClick={() => setView(one)} />
            ))}
          </List>
        </Fold>
      )}
    </StepPage>
  );
}
