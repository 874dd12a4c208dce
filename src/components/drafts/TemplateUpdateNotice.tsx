import { userData } from '../../storage/appData';
import { acceptTemplateUpdate } from '../../storage/draftActions';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { isRecord } from '../../utils/dates/draftDay';
import { unknownAnswers } from '../../utils/form/templateUpdate';
import { confirm, saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import type { OpenedDraft } from './OpenDraft';

export function TemplateUpdateNotice({ draft, template, answers }: OpenedDraft) {
  const { t } = useWording();
  if (draft.templateVersion >= template.version || isRecord(draft)) return null;

  async function update(): Promise<void> {
    const lost = unknownAnswers(template, answers).map(({ questionId, value, waiver }) => {
      const label = t(`questions.${questionId}.label`, { defaultValue: '' }) || questionId;
      return `• ${label}: ${waiver ? t(`answers.${waiver}`) : value}`;
    });
    const message = lost.length > 0 ? [t('update.drops'), ...lost].join('\n') : t('update.keepsAll');
    if (await confirm({ title: t('update.title'), message, ok: t('update.accept') })) {
      await saved(acceptTemplateUpdate(userData, draft.id, template));
    }
  }
  return (
    <Notice tone="warning" title={t('update.title')}>
      <p>{t('update.text')}</p>
      <Button look="quiet" onClick={() => void update()}>
        {t('update.review')}
      </Button>
    </Notice>
  );
}
