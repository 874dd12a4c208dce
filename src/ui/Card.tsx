import { IonCard } from '@ionic/react';
import type { ReactNode } from 'react';

interface Props {
  /** `lead` marks the one thing to do next. */
  tone?: 'plain' | 'lead';
  children: ReactNode;
}

/** A slip of paper that keeps one thing together with its actions. */
export function Card({ tone = 'plain', children, ...rest }: Props) {
  return (
    <IonCard {...rest} className={`card ${tone}`}>
      {children}
    </IonCard>
  );
}
