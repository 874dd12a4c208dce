import type { ReactNode } from 'react';

interface Props {
  /** Makes it one of a group of radio buttons. */
  group?: string;
  value?: string;
  checked: boolean;
  onCheck: (checked: boolean) => void;
  /** Without a frame, for a side matter. */
  plain?: boolean;
  children: ReactNode;
}

export function Option({ group, value, checked, onCheck, plain, children }: Props) {
  return (
    <label className={`option${checked ? ' checked' : ''}${plain ? ' plain' : ''}`}>
      <input
        type={group ? 'radio' : 'checkbox'}
        name={group}
        value={value}
        checked={checked}
        onChange={(event) => onCheck(event.target.checked)}
      />
      <span>{children}</span>
    </label>
  );
}
