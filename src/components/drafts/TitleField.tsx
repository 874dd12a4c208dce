import { Field } from '../../ui/Field';
import { TextInput } from '../../ui/TextInput';
import { titleExcess } from '../../utils/text/draftTitle';
import { useWording } from '../state/useWording';

interface Props {
  title: string;
  onTitle: (title: string) => void;
  onEnter: () => void;
  autoFocus?: boolean;
}

export function TitleField({ title, onTitle, onEnter, autoFocus }: Props) {
  const { t } = useWording();
  const excess = titleExcess(title);
  return (
    <Field label={t('drafts.title')} error={excess > 0 ? t('input.tooLong', { excess }) : undefined}>
      {(control) => (
        <TextInput
          {...control}
          value={title}
          onText={onTitle}
          autoFocus={autoFocus}
          enterKeyHint="done"
          onKeyDown={({ key }) => key === 'Enter' && onEnter()}
        />
      )}
    </Field>
  );
}
