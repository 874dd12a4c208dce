import { useEffect, useRef } from 'react';
import { Field } from '../../ui/Field';
import { TextInput } from '../../ui/TextInput';

interface Props {
  label: string;
  help?: string;
  error?: string;
  value: string;
  isShown: boolean;
  onText: (text: string) => void;
  onEnter: () => void;
}

export function PasswordField({ label, help, error, value, isShown, onText, onEnter }: Props) {
  const field = useRef<HTMLDivElement>(null);
  // With the keyboard open or large text, the message may lie out of sight.
  useEffect(() => {
    if (error) field.current?.scrollIntoView({ block: 'end' });
  }, [error]);
  return (
    <div ref={field}>
      <Field label={label} help={help} error={error}>
        {(control) => (
          <TextInput
            {...control}
            type={isShown ? 'text' : 'password'}
            autoCapitalize="none"
            enterKeyHint="done"
            value={value}
            onText={onText}
            onKeyDown={({ key }) => key === 'Enter' && onEnter()}
          />
        )}
      </Field>
    </div>
  );
}
