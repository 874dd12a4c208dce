import { refreshOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { Signer } from '../../interfaces/printing';
import { Button } from '../../ui/Button';
import { SignaturePad } from '../../ui/SignaturePad';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';

interface Props {
  signer: Signer;
  onSigned: (png: Uint8Array) => void;
  onBack: () => void;
}

export function SignHere({ signer, onSigned, onBack }: Props) {
  const { t } = useWording();
  const [png, setPng] = useState<Uint8Array>();
  const [attempt, setAttempt] = useState(0);

  function clear(): void {
    setPng(undefined);
    setAttempt(attempt + 1);
  }

  const use = (
    <Button look="primary" disabled={!png} onClick={() => png && onSigned(png)}>
      {t('signing.use')}
    </Button>
  );
  return (
    <SubPage subject="signature" title={t('signing.here')} onBack={onBack} actions={use}>
      <div className="stack tight">
        <bdi className="person">{signer.name ?? t(`signing.roles.${signer.role}`)}</bdi>
        <p>{t('signing.means')}</p>
      </div>
      <div className="stack tight">
        <SignaturePad key={attempt} label={t('signing.here')} onDrawn={setPng} />
        <Button look="quiet" icon={refreshOutline} onClick={clear}>
          {t('signing.again')}
        </Button>
      </div>
      <p className="muted small">{t('signing.notKept')}</p>
    </SubPage>
  );
}
