import { documentsOutline } from 'ionicons/icons';
import { useMemo, useState } from 'react';
import type { FormDraft, ShortLetter } from '../../interfaces/draft';
import type { PdfFile } from '../../interfaces/printing';
import { userData } from '../../storage/appData';
import { offices } from '../../storage/printWords';
import { shortLetterShelf } from '../../storage/shortLetterShelf';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { routesNamed } from '../../utils/handIn/delivery';
import { chosenRoute } from '../../utils/handIn/packages';
import { isFollowedUp } from '../../utils/handIn/shortLetters';
import { bringIntoView } from '../household/useHouseholds';
import { paths, useNavigation } from '../navigation';
import { saved } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useUserState } from '../state/useUserState';
import { usePacks, useWording } from '../state/useWording';
import { EarlierPackages } from './EarlierPackages';
import { NoteHandedIn } from './NoteHandedIn';
import { PdfPreview } from './PdfPreview';
import { SendingCard } from './SendingCard';
import { useRecording } from './useRecording';

/** A short letter that has left the app: the question whether it went, and then its record. */
export function ShortLetterRecord({ draft, letter }: { draft: FormDraft; letter: ShortLetter }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { id, householdId, sendings = [] } = draft;
  const shelf = useMemo(() => shortLetterShelf(userData, { id, householdId }), [id, householdId]);
  const [isNoting, setNoting] = useState(false);
  const [files, setFiles] = useState<PdfFile[]>();
  const [routeId, setRouteId] = useState(draft.handInRoute);
  const recording = useRecording(shelf, { onNoted: () => setNoting(false) });
  const drafts = useUserState((state) => state.drafts);
  const awaitsForm = sendings.length === 0 || !isFollowedUp(draft, drafts);
  const isBegun = drafts.some(
    (one) => one.householdId === householdId && one.templateId === letter.formId && !one.handedInOn,
  );
  const { departures } = recording;
  if (!usePacks('handIn') || !departures) return null;

  if (files) return <PdfPreview title={t('letter.title')} files={files} onBack={() => setFiles(undefined)} />;
  if (isNoting) {
    const routes = routesNamed(letter.routes, offices);
    const route = chosenRoute(routes, routeId);
    return (
      <NoteHandedIn
        {...{ recording, departures, routes, route }}
        onRoute={setRouteId}
        onBack={() => setNoting(false)}
      />
    );
  }

  const [latest] = departures;
  function startForm(): void {
    bringIntoView(householdId);
    navigation.open(paths.form(letter.formId));
  }
  const offersForm = awaitsForm && !isBegun;
  const action = (
    <Button look="primary" onClick={offersForm ? startForm : navigation.home}>
      {t(offersForm ? 'letter.toForm' : 'common.home')}
    </Button>
  );
  return (
    <SubPage
      subject="record"
      title={t(sendings.length > 0 ? 'record.title' : 'letter.title')}
      lead={draft.title}
      actions={action}
    >
      {awaitsForm && <Notice>{t('shortLetter.formFollows')}</Notice>}
      {latest && (
        <EarlierPackages title={t('shortLetter.waiting')} {...{ recording, departures }} onNote={() => setNoting(true)}>
          <Button
            look="quiet"
            icon={documentsOutline}
            onClick={() => void saved(shelf.filesOf(latest.id).then(setFiles))}
          >
            {t('preview.title')}
          </Button>
        </EarlierPackages>
      )}
      {sendings.map((sending) => (
        <SendingCard key={sending.id} {...{ draft, sending, shelf }} onFiles={setFiles} />
      ))}
    </SubPage>
  );
}
