import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { joined } from '../../utils/text/direction';
import { useDraftsInView } from '../household/useHouseholds';
import { paths, useNavigation } from '../navigation';
import { useWording } from '../state/useWording';

/** On Home: each application whose office is still waiting for proofs. */
export function OwedProofs() {
  const { t } = useWording();
  const { open } = useNavigation();
  return useDraftsInView().map(({ id, applicantName, title, sendings = [] }) => {
    const number = sendings[sendings.length - 1]?.owed.length ?? 0;
    return (
      number > 0 && (
        <Card key={id} data-owed-proofs>
          <h2>{t('owedProofs.title', { number })}</h2>
          <bdi className="small">{joined(t, [applicantName, title])}</bdi>
          <Button onClick={() => open(paths.handIn(id))}>{t('owedProofs.send')}</Button>
        </Card>
      )
    );
  });
}
