import { CalendarButton } from '../components/dates/CalendarButton';
import { PendingDay } from '../components/dates/PendingDay';
import { ReminderOption } from '../components/dates/ReminderOption';
import { LetterDeadline } from '../components/letters/LetterDeadline';
import { LetterForm } from '../components/letters/LetterForm';
import { LetterReplies } from '../components/letters/LetterReplies';
import { AdviceFirst, Meaning } from '../components/letters/Meaning';
import { FreeAdviceLinks } from '../components/links/FreeAdviceLinks';
import { useLetterKinds } from '../components/letters/useLetterKinds';
import { paths, useNavigation, useRouteParam, useRoutePath } from '../components/navigation';
import { DocumentPages } from '../components/proofs/DocumentPages';
import { confirm, saved } from '../components/shell/dialogs';
import { MissingPage } from '../components/shell/MissingPage';
import { SubPage } from '../components/shell/SubPage';
import { useUserState } from '../components/state/useUserState';
import { useWording } from '../components/state/useWording';
import { userData } from '../storage/appData';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { Fold } from '../ui/Fold';
import { Notice } from '../ui/Notice';
import { useOneAtATime } from '../ui/useOneAtATime';
import { isPhone } from '../utils/device/platform';

export function KeptLetterPage() {
  const { t } = useWording();
  const navigation = useNavigation();
  const id = useRouteParam('draftId');
  const isEditing = useRoutePath() === paths.editKeptLetter(id);
  const draft = useUserState(({ drafts }) => drafts.find((one) => one.id === id));
  const kinds = useLetterKinds();
  const oneAtATime = useOneAtATime();
  const received = draft?.received;
  const kind = kinds?.find((one) => one.id === received?.kind);
  if (!kinds) return null;
  if (!draft || !received || !kind) return <MissingPage />;
  if (isEditing) return <LetterForm kind={kind} kept={draft} />;

  async function remove(): Promise<void> {
    const question = { title: t('received.delete'), message: t('received.deleteWarning'), ok: t('drafts.delete') };
    if ((await confirm(question)) && (await saved(userData.deleteDraft(id)))) navigation.home();
  }

  const letter = { draft, received, kind };
  const needsAdvice = kind.adviceFirst ?? received.remedy === 'klage';
  const awardEnd = draft.awardEndsOn && ({ kind: 'awardEnd', day: draft.awardEndsOn, draft } as const);
  return (
    <SubPage title={t(`letterKinds.${kind.id}.title`)} lead={draft.title}>
      {needsAdvice && <AdviceFirst />}
      <LetterDeadline {...letter} />
      {awardEnd && (
        <Notice>
          <PendingDay pending={awardEnd} unnamed />
          <CalendarButton {...awardEnd} />
        </Notice>
      )}
      <LetterReplies {...letter} />
      <Meaning kind={kind} />
      {isPhone && (draft.dueOn ?? awardEnd) && <ReminderOption draft={draft} />}
      <Block title={t('received.photo')}>
        <DocumentPages householdId={draft.householdId} kind="letter" purpose={id} draftId={id} />
      </Block>
      {!needsAdvice && (
        <Fold id="advice" title={t('sourcesPage.freeAdvice')}>
          <FreeAdviceLinks />
        </Fold>
      )}
      <div className="cluster">
        <Button look="quiet" onClick={() => navigation.open(paths.editKeptLetter(id))}>
          {t('received.change')}
        </Button>
        <Button look="quiet" onClick={() => void oneAtATime(remove)}>
          {t('received.delete')}
        </Button>
      </div>
      <p className="muted small">{t('app.noAdvice')}</p>
    </SubPage>
  );
}
