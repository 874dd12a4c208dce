import { downloadOutline } from 'ionicons/icons';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { platform } from '../../utils/device/platform';
import { saveFiles, type ExportFile } from '../../utils/device/shareFiles';
import { useWording } from '../state/useWording';
import { toast } from './dialogs';

/** Shown on Android only, whose share sheet may offer no way to keep a file. */
export function SaveToPhone({ files, onSaved }: { files: ExportFile[]; onSaved?: () => void }) {
  const { t } = useWording();
  const [isSaving, setIsSaving] = useState(false);
  if (platform !== 'android') return null;

  async function save(): Promise<void> {
    setIsSaving(true);
    try {
      if (!(await saveFiles(files))) return;
      toast(t('saveToPhone.done'));
      onSaved?.();
    } catch {
      toast(t('saveToPhone.failed'));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Button icon={downloadOutline} busy={isSaving} onClick={() => void save()}>
      {t('saveToPhone.action')}
    </Button>
  );
}
