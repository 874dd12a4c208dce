import { downloadOutline, shareOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import type { PdfFile } from '../../interfaces/printing';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import '../../ui/preview.css';
import { isPhone } from '../../utils/device/platform';
import { shareFiles } from '../../utils/device/shareFiles';
import { SaveToPhone } from '../shell/SaveToPhone';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';
import { PdfPages } from './PdfPages';

interface Props {
  title: string;
  shown: PdfFile;
  /** What the main action hands over. */
  files: PdfFile[];
  onBack: () => void;
  children: ReactNode;
}

export function PdfPreview({ title, shown, files, onBack, children }: Props) {
  const { t } = useWording();
  const [state, setState] = useState<'sharing' | 'failed'>();
  const exported = files.map((file) => ({ ...file, type: 'application/pdf' }));

  function share() {
    setState('sharing');
    shareFiles(exported).then(
      () => setState(undefined),
      () => setState('failed'),
    );
  }

  const action = (
    <Button
      look="primary"
      icon={isPhone ? shareOutline : downloadOutline}
      disabled={state === 'sharing'}
      onClick={share}
    >
      {t(isPhone ? 'preview.share' : 'preview.download')}
    </Button>
  );
  const alarm = state === 'failed' && <Notice tone="error">{t('preview.shareFailed')}</Notice>;
  return (
    <SubPage title={title} subject="preview" onBack={onBack} actions={action} alarm={alarm}>
      {children}
      <SaveToPhone files={exported} />
      <p className="muted small">{t('preview.personal')}</p>
      <PdfPages key={`${shown.name} ${shown.bytes.length}`} bytes={shown.bytes} />
    </SubPage>
  );
}
