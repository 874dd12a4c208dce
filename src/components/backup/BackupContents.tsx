import { useEffect, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { documentsOf } from '../../storage/backup/contents';
import { Field } from '../../ui/Field';
import { Option } from '../../ui/Option';
import { Select } from '../../ui/Select';
import { householdsOf } from '../../utils/household/households';
import { householdName, useHouseholdInView } from '../household/useHouseholds';
import { useWording } from '../state/useWording';

/** An empty `householdId` stands for all of them. */
export interface Extent {
  householdId: string;
  withDocuments: boolean;
}

export const draftsIn = ({ householdId }: Extent, drafts: FormDraft[]): FormDraft[] =>
  drafts.filter((draft) => !householdId || draft.householdId === householdId);

export function DraftCount({ drafts }: { drafts: FormDraft[] }) {
  const { t } = useWording();
  return (
    <p className="ink">
      {drafts.length === 1 ? <bdi>{drafts[0]?.title}</bdi> : t('backup.holds', { number: drafts.length })}
    </p>
  );
}

function useDocumentMegabytes(drafts: FormDraft[]): number {
  const [megabytes, setMegabytes] = useState(0);
  const ids = drafts.map(({ id }) => id).join();
  useEffect(() => {
    const chosen = userData.state.getState().drafts.filter(({ id }) => ids.split(',').includes(id));
    documentsOf(userData, chosen).then(
      (documents) => setMegabytes(Math.ceil(documents.reduce((sum, { size }) => sum + size, 0) / 1_000_000)),
      () => undefined,
    );
  }, [ids]);
  return megabytes;
}

interface Props {
  drafts: FormDraft[];
  extent: Extent;
  onExtent: (extent: Extent) => void;
}

/** What goes into the file. There is a choice only among several households, or where there are documents. */
export function BackupContents({ drafts, extent, onExtent }: Props) {
  const { t } = useWording();
  const households = householdsOf(drafts);
  const inView = useHouseholdInView();
  const chosen = draftsIn(extent, drafts);
  const megabytes = useDocumentMegabytes(chosen);
  const named = (inView ? [inView] : households).map((one) => ({ value: one.id, label: householdName(t, one) }));
  return (
    <>
      {households.length > 1 && (
        <Field label={t('backup.forWhom')}>
          {(control) => (
            <Select
              {...control}
              value={extent.householdId}
              options={[{ value: '', label: t('backup.everyone') }, ...named]}
              onPick={(householdId) => onExtent({ ...extent, householdId })}
            />
          )}
        </Field>
      )}
      <DraftCount drafts={chosen} />
      {megabytes > 0 && (
        <Option
          plain
          checked={extent.withDocuments}
          onCheck={(withDocuments) => onExtent({ ...extent, withDocuments })}
        >
          {t('backup.withDocuments', { megabytes })}
        </Option>
      )}
    </>
  );
}
