import { folderOpenOutline } from 'ionicons/icons';
import type { StoredDocument } from '../../interfaces/document';
import { userData } from '../../storage/appData';
import { Button } from '../../ui/Button';
import { FilePicker } from '../../ui/FilePicker';
import { saved } from '../shell/dialogs';
import { useDocuments } from '../state/useDocuments';
import { usePacks, useWording } from '../state/useWording';

export function DocumentPages({
  householdId,
  ...label
}: Pick<StoredDocument, 'householdId' | 'kind' | 'purpose' | 'draftId'>) {
  const { t } = useWording();
  const documents = useDocuments(householdId);
  if (!usePacks('scan') || !documents) return null;
  const own = documents.filter(({ kind, purpose }) => kind === label.kind && purpose === label.purpose);
  const add = (files: File[]) =>
    userData.documents.add(
      householdId,
      files.map((content) => ({ ...label, content })),
    );
  return (
    <div className="stack tight">
      <p>{t('scan.pages', { number: own.length })}</p>
      <FilePicker multiple accept="image/jpeg,application/pdf" onFiles={(files) => void saved(add(files))}>
        {(open) => (
          <Button icon={folderOpenOutline} onClick={open}>
            {t('scan.pick')}
          </Button>
        )}
      </FilePicker>
    </div>
  );
}
