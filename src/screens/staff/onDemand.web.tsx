import { type ComponentType, createElement, type ReactElement, useEffect, useState } from 'react';
import { ErrorState, LoadingState } from '../../components/feedback/States';
import { Screen } from '../../components/layout/Screen';
import type { StaffScreens } from './onDemand';

// A tab that was open during an upgrade asks for a file that the server has replaced.
const FAILURE = 'Check your connection and try again. If that does not help, reload the page.';

let downloaded: StaffScreens | null = null;

// React's `lazy` would remember a failed download for good.
function Downloaded({ children }: { children: (screens: StaffScreens) => ReactElement }): ReactElement {
  const [screens, setScreens] = useState(downloaded);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (hasFailed) return;
    import('./staffScreens').then(
      (module) => {
        downloaded = module;
        setScreens(module);
      },
      () => setHasFailed(true),
    );
  }, [hasFailed]);
  if (screens) return children(screens);
  return (
    <Screen>
      {hasFailed ? <ErrorState message={FAILURE} onRetry={() => setHasFailed(false)} /> : <LoadingState />}
    </Screen>
  );
}

export function staffScreen(name: keyof StaffScreens): ComponentType {
  return (props) => <Downloaded>{(screens) => createElement(screens[name] as ComponentType, props)}</Downloaded>;
}
