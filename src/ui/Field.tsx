import { useId, type ReactNode } from 'react';

/** Ties a control to its label and notes. */
export interface ControlProps {
  id: string;
  'aria-labelledby': string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

interface Props {
  label?: ReactNode;
  /** The element that labels the control when the field has no label of its own. */
  labelledBy?: string;
  help?: ReactNode;
  error?: ReactNode;
  /** Shown under the control. */
  notes?: ReactNode;
  /** Further controls that belong to the field. */
  after?: ReactNode;
  children: (control: ControlProps) => ReactNode;
}

export function Field({ label, labelledBy, help, error, notes, after, children }: Props) {
  const id = useId();
  return (
    <div className="field">
      {label && (
        <label className="field-label" id={`${id}label`} htmlFor={id}>
          {label}
        </label>
      )}
      {help && <p className="muted small">{help}</p>}
      {children({
        id,
        'aria-labelledby': labelledBy ?? `${id}label`,
        'aria-describedby': `${id}notes`,
        'aria-invalid': error !== undefined,
      })}
      <div id={`${id}notes`} className="stack tight">
        {error && (
          <p className="alarm" role="alert">
            {error}
          </p>
        )}
        {notes}
      </div>
      {after}
    </div>
  );
}
