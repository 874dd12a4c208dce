import type { LetterKind } from '../../interfaces/received';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ReadAloud } from '../language/ReadAloud';
import { WithTerms } from '../language/WithTerms';
import { FreeAdviceLinks } from '../links/FreeAdviceLinks';
import { useWording } from '../state/useWording';

export function Meaning({ kind }: { kind: LetterKind }) {
  const { t } = useWording();
  const [means, ifNothing] = [t(`letterKinds.${kind.id}.means`), t(`letterKinds.${kind.id}.ifNothing`)];
  return (
    <Card>
      <p>
        <WithTerms text={means} />
      </p>
      <strong>{t('received.ifNothing')}</strong>
      <p>
        <WithTerms text={ifNothing} />
      </p>
      <ReadAloud text={() => [means, t('received.ifNothing'), ifNothing].join('\n')} />
    </Card>
  );
}

export function AdviceFirst() {
  const { t } = useWording();
  return (
    <Notice tone="warning" title={t('received.adviceFirst')} data-advice-first>
      <FreeAdviceLinks />
    </Notice>
  );
}
