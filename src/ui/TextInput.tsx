import type { ChangeEvent, InputHTMLAttributes } from 'react';

type Shared = InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement>;

interface Props extends Shared {
  multiline?: boolean;
  onText: (text: string) => void;
}

/** Spell checkers and autofill may send or keep what is typed, so both are off. */
export function TextInput({ multiline, onText, ...rest }: Props) {
  const props: Shared = {
    className: 'input',
    dir: 'auto',
    autoComplete: 'off',
    autoCorrect: 'off',
    spellCheck: false,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) => onText(event.target.value),
    ...rest,
  };
  return (
    <div className="typed">
      {multiline ? <textarea rows={4} {...props} /> : <input type="text" {...props} />}
      {rest.placeholder && <span aria-hidden data-placeholder={rest.placeholder} />}
    </div>
  );
}
