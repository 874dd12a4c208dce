import { useState, type ReactNode } from 'react';
import type { PdfFile } from '../../interfaces/printing';
import { Field } from '../../ui/Field';
import { Select } from '../../ui/Select';
import { SaveToPhone } from '../shell/SaveToPhone';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';
import { PdfPages } from './PdfPages';
import { asExports, useSharing, type OnLeave } from './useSharing';

interface Props {
  title: string;
  /** Undefined while they are made or read. */
  files: PdfFile[] | undefined;
  onBack: () => void;
  onLeave?: OnLeave;
  /** They are only shown. */
  readOnly?: boolean;
  children?: ReactNode;
}

/** Shows files one at a time, and hands all of them over. */
export function PdfPreview({ title, files, onBack, onLeave, readOnly, children }: Props) {
  const { t } = useWording();
  const sharing = useSharing(files, { onLeave });
  const [picked, setPicked] = useState<string>();
  const shown = files?.find(({ name }) => name === picked) ?? files?.[0];
  return (
    <SubPage
      subject="files"
      title={title}
      onBack={onBack}
      actions={readOnly ? undefined : sharing.button}
      alarm={sharing.alarm}
    >
      {children}
      {files && shown && (
        <>
          {!readOnly && <SaveToPhone files={asExports(files)} onSaved={onLeave} />}
          {!readOnly && <p className="muted small">{t('preview.personal')}</p>}
          {files.length > 1 && (
            <Field label={t('sending.files', { number: files.length })}>
              {(control) => (
                <Select
                  {...control}
                  value={shown.name}
                  options={files.map(({ name }) => ({ value: name, label: name, lang: 'de' }))}
                  onPick={setPicked}
                />
              )}
            </Field>
          )}
          <PdfPages key={shown.name} bytes={shown.bytes} />
        </>
      )}
    </SubPage>
  );
}
