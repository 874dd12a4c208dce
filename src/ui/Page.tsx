import { IonContent, IonFooter, IonHeader, IonPage } from '@ionic/react';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActionBar } from './ActionBar';

export interface PageProps {
  /** Buttons along the top. */
  bar?: ReactNode;
  /** The main actions, along the bottom. */
  actions?: ReactNode;
  /** Why the last action failed. It stands beside the actions, where it cannot scroll out of sight. */
  alarm?: ReactNode;
  /** Changes when the page shows something new, such as the next question. */
  subject?: string;
  engaged?: boolean;
  children: ReactNode;
}

/** Each new subject starts at the top, with the focus on its heading. */
export function Page({ bar, actions, alarm, subject, engaged, children }: PageProps) {
  const content = useRef<HTMLIonContentElement>(null);
  const shown = useRef(subject);
  useEffect(() => {
    // With the frame, so that the layout that both calls need is the one that is painted.
    const frame = requestAnimationFrame(() => {
      if (shown.current !== subject) void content.current?.scrollToTop();
      shown.current = subject;
      if (content.current?.contains(document.activeElement)) return;
      content.current?.querySelector('h1')?.focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(frame);
  }, [subject]);

  return (
    <IonPage>
      <IonHeader className="ion-no-border">{bar && <div className="page-bar">{bar}</div>}</IonHeader>
      <IonContent ref={content}>
        <div className="sheet">{children}</div>
      </IonContent>
      {actions && (
        <IonFooter className="ion-no-border">
          {alarm && <div className="page-bar page-alarm">{alarm}</div>}
          <ActionBar subject={subject} engaged={engaged}>
            {actions}
          </ActionBar>
        </IonFooter>
      )}
    </IonPage>
  );
}
