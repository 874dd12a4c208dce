import { IonRouterOutlet } from '@ionic/react';
import { IonReactRouter } from '@ionic/react-router';
import type { ComponentType, ReactNode } from 'react';
import { Route, Switch } from 'react-router-dom';
import { StackPage } from './StackPage';
import { useBrowserHistory } from './useStack';

interface Props {
  /** By the pattern of their address. */
  pages: Record<string, ComponentType>;
  Missing: ComponentType;
  /** Stands around every page. */
  Frame: ComponentType<{ children: ReactNode }>;
  animated: boolean;
}

function Outlet({ pages, Missing, Frame, animated }: Props) {
  useBrowserHistory();
  // Ionic keeps a page for each address. Each picks its screen by its own address, also while it slides away.
  const pageAt = (pathname: string) => (
    <StackPage pathname={pathname}>
      {(search) => (
        <Frame>
          <Switch location={{ pathname, search, hash: '', state: undefined }}>
            {Object.entries(pages).map(([pattern, page]) => (
              <Route key={pattern} exact path={pattern} component={page} />
            ))}
            <Route component={Missing} />
          </Switch>
        </Frame>
      )}
    </StackPage>
  );
  return (
    <IonRouterOutlet animated={animated}>
      <Route path="/:address(.*)" render={({ match }) => pageAt(match.url)} />
    </IonRouterOutlet>
  );
}

export function Stack(props: Props) {
  return (
    <IonReactRouter>
      <Outlet {...props} />
    </IonReactRouter>
  );
}
