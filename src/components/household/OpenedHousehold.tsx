import { chevronBack } from 'ionicons/icons';
import type { Household } from '../../interfaces/household';
import { userData } from '../../storage/appData';
import { Button } from '../../ui/Button';
import { DraftRows } from '../drafts/DraftRows';
import { confirm, saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { householdName, openHousehold } from './useHouseholds';

/** One of several households, with nothing of the others in sight. */
export function OpenedHousehold({ household }: { household: Household }) {
  const { t } = useWording();
  const name = householdName(t, household);

  async function remove(): Promise<void> {
    const message = `${name}\n\n${t('household.deleteWarning')}`;
    if (await confirm({ title: t('household.delete'), message, ok: t('drafts.delete') })) {
      await saved(userData.deleteHousehold(household.id));
    }
  }

  return (
    <>
      <div className="cluster apart">
        <strong>
          <bdi>{name}</bdi>
        </strong>
        <Button look="quiet" icon={chevronBack} directional onClick={() => openHousehold(undefined)}>
          {t('household.all')}
        </Button>
      </div>
      <DraftRows drafts={household.drafts} />
      <Button look="quiet" onClick={() => void remove()}>
        {t('household.delete')}
      </Button>
    </>
  );
}
