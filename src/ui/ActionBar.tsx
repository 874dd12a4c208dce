import { useEffect, useState, type MouseEvent, type ReactNode } from 'react';

export const DOUBLE_TAP_MS = 350;

interface Props {
  /** Changes when the bar starts to act on something new. */
  subject?: string;
  /** The user has done something with that subject, so a tap is meant for it. */
  engaged?: boolean;
  children: ReactNode;
}

/** The main actions. For a moment they ignore taps, which would be the second half of a double tap on the screen before. */
export function ActionBar({ subject = '', engaged, children }: Props) {
  const [settledOn, setSettledOn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(subject), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettledOn(undefined);
    };
  }, [subject]);

  const held = settledOn !== subject && !engaged;
  const ignore = (event: MouseEvent) => {
    event.preventDefault();
    event.stopPropagation();
  };
  return (
    <div className="page-bar" role="group" aria-disabled={held} onClickCapture={held ? ignore : undefined}>
      {children}
    </div>
  );
}
