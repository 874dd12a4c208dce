import type { ReactNode } from 'react';

interface Props {
  tone?: 'plain' | 'warning' | 'error' | 'success';
  title?: string;
  children?: ReactNode;
}

export function Notice({ tone = 'plain', title, children, ...rest }: Props) {
  return (
    <div {...rest} className={`notice ${tone}`} role={tone === 'error' ? 'alert' : undefined}>
      {title && <strong>{title}</strong>}
      {children}
    </div>
  );
}
