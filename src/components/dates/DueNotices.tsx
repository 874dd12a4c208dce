import { userData } from '../../storage/appData';
import { catalog } from '../../storage/bundledContent';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { dueDrafts, renewalOf, type EndingDraft } from '../../utils/dates/due';
import { formatDate } from '../../utils/text/format';
import { confirm, saved } from '../shell/dialogs';
import { useDraftsInView } from '../household/useHouseholds';
import { catalogEntry } from '../state/useTemplate';
import { useToday } from '../state/useToday';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';
import { RenewButton } from './RenewButton';

function DueNotice({ draft }: { draft: EndingDraft }) {
  const { t } = useWording();
  const today = useToday();
  const { id, templateId, awardEndsOn } = draft;
  const isBegun = useUserState(({ drafts }) => renewalOf(draft, { drafts, forms: catalog.forms }) !== undefined);
  const renewsWith = catalogEntry(templateId)?.renewsWith;

  async function settle(): Promise<void> {
    const text = { title: t('dates.settleTitle'), message: t('dates.settleText'), ok: t('question.remove') };
    if (await confirm(text)) await saved(userData.updateDraft(id, { settledEnd: awardEndsOn }));
  }

  const title = t(awardEndsOn < today ? 'dates.ended' : 'dates.ends', { date: formatDate(awardEndsOn) });
  const advice = isBegun ? 'renewalOpen' : renewsWith ? 'renewNow' : 'askOffice';
  return (
    <Notice tone="warning" title={title}>
      <bdi className="small">{[draft.applicantName, draft.title].filter(Boolean).join(' · ')}</bdi>
      <p>{t(`dates.${advice}`)}</p>
      <div className="cluster">
        {renewsWith && <RenewButton draft={draft} renewsWith={renewsWith} />}
        <Button look="quiet" onClick={() => void settle()}>
          {t('dates.settle')}
        </Button>
      </div>
    </Notice>
  );
}

export function DueNotices() {
  const drafts = useDraftsInView();
  return dueDrafts({ drafts, forms: catalog.forms }, useToday()).map((draft) => (
    <DueNotice key={draft.id} draft={draft} />
  ));
}
