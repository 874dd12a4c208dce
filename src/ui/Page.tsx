import { IonBackButton, IonButtons, IonContent, IonFooter, IonHeader, IonToolbar } from '@ionic/react';
import { createContext, memo, use, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { holdTaps, releaseTaps } from './holdTaps';
import { useFieldInView, useScrollPosition } from './scrolling';
import { usePage } from './stack/pageContext';

export interface PageProps {
  back?: { label: string; onBack: () => void };
  /** What else stands in the top bar. */
  bar?: ReactNode;
  /** The main actions, along the bottom. */
  actions?: ReactNode;
  /** Why the last action failed. It stands beside the actions, where it cannot scroll out of sight. */
  alarm?: ReactNode;
  /** Changes when the page shows something new, such as the next question. */
  subject?: string;
  /** The user has done something with that subject, so a tap is meant for it. */
  engaged?: boolean;
  /** A tap on an action leaves the focus in its field, so that the keyboard does not close under the finger. */
  keepsKeyboard?: boolean;
  children: ReactNode;
}

/** What stands below the top bar of every page, unless the page has an `alarm` of its own. */
export const PageBanner = createContext<ReactNode>(null);

const Header = memo(function Header({
  back,
  bar,
  showsBanner,
}: Pick<PageProps, 'back' | 'bar'> & { showsBanner: boolean }) {
  return (
    <IonHeader className="ion-no-border">
      <IonToolbar>
        <IonButtons className="top-bar">
          {back && <IonBackButton defaultHref="/" text={back.label} {...{ onClick: back.onBack }} />}
          {bar}
        </IonButtons>
      </IonToolbar>
      {showsBanner && use(PageBanner)}
    </IonHeader>
  );
});

const Footer = memo(function Footer({
  actions,
  alarm,
  keepsKeyboard,
}: Pick<PageProps, 'actions' | 'alarm' | 'keepsKeyboard'>) {
  return (
    <IonFooter className="ion-no-border">
      <IonToolbar>
        {alarm && <div className="page-alarm">{alarm}</div>}
        <div className="action-bar" onMouseDown={(event) => keepsKeyboard && event.preventDefault()}>
          {actions}
        </div>
      </IonToolbar>
    </IonFooter>
  );
});

export function Page({ back, bar, actions, alarm, subject = '', engaged, keepsKeyboard, children }: PageProps) {
  const content = useRef<HTMLIonContentElement>(null);
  const { isCurrent } = usePage();
  useScrollPosition(content, subject);
  useFieldInView(content);
  useLayoutEffect(holdTaps, [subject]);
  useEffect(() => {
    if (engaged) releaseTaps();
  }, [engaged, subject]);

  return (
    // Ionic shows the outer page to screen readers for as long as it slides.
    <div className="ion-page" aria-hidden={isCurrent ? undefined : true}>
      <Header back={back} bar={bar} showsBanner={!alarm} />
      <IonContent ref={content}>
        <div className="sheet">{children}</div>
      </IonContent>
      {actions && <Footer {...{ actions, alarm, keepsKeyboard }} />}
    </div>
  );
}
