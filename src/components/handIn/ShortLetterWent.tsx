import type { FormDraft } from '../../interfaces/draft';
import { Notice } from '../../ui/Notice';
import { shortLetterDay } from '../../utils/handIn/shortLetters';
import { formatDate } from '../../utils/text/format';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

export function ShortLetterWent({ application }: { application: FormDraft }) {
  const { t } = useWording();
  const day = useUserState(({ drafts }) => shortLetterDay(application, drafts));
  return day && <Notice tone="success">{t('letter.went', { date: formatDate(day) })}</Notice>;
}
