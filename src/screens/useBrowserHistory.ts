import {
  type LinkingOptions,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { isInOutbox } from '../store/drafts/delivery';
import { draftOpened } from '../store/drafts/readings/readingsSlice';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { type AddressedRoute, addressOf, routeAt, stackTo } from './addresses';
import type { RootStackParams } from './routes';

type ContainerProps = {
  ref: NavigationContainerRefWithCurrent<RootStackParams>;
  linking: LinkingOptions<RootStackParams>;
};

const IS_WEB = Platform.OS === 'web';

/** A draft is on one device only, and one that has been submitted is past its steps. */
function openableRoute(route: AddressedRoute | undefined): AppThunk<AddressedRoute | undefined> {
  return (_dispatch, getState) => {
    const draftId = route?.params?.draftId;
    if (!draftId) return route;
    const draft = getState().drafts.byId[draftId];
    if (!draft) return undefined;
    if (draft.kind === 'shelfie') return { name: 'NewShelfie', params: { draftId } };
    return isInOutbox(draft) || route.name === 'NewShelfie' ? { name: 'ClaimSubmit', params: { draftId } } : route;
  };
}

/**
 * The address that the app was opened at, until the user is admitted and a draft that it names has been read from the
 * device. From then on it is the root. A submission's link also outlasts a sign-out, since it may be another account's.
 */
export function useAwaitedAddress(isAdmitted: boolean): { awaited: string; isReadingDraft: boolean } {
  const dispatch = useAppDispatch();
  const [awaited, setAwaited] = useState(IS_WEB && routeAt(window.location.pathname) ? window.location.pathname : '/');
  const [wasAdmitted, setWasAdmitted] = useState(isAdmitted);
  if (wasAdmitted !== isAdmitted) {
    setWasAdmitted(isAdmitted);
    const address = IS_WEB ? window.location.pathname : '/';
    if (!isAdmitted && routeAt(address)?.name === 'SubmissionDetail') setAwaited(address);
  }
  const draftId = routeAt(awaited)?.params?.draftId;
  useEffect(() => {
    if (!isAdmitted) return;
    if (!draftId) return setAwaited('/');
    dispatch(async (_dispatch, _getState, { keeper }) => {
      await keeper.load();
      dispatch(draftOpened(draftId));
      setAwaited('/');
    });
  }, [isAdmitted, draftId, dispatch]);
  return { awaited, isReadingDraft: isAdmitted && Boolean(draftId) };
}

/** Keeps the browser's address and history in step with the stack, whose first screen shows `rootAddress`. */
export function useBrowserHistory(rootAddress: string): ContainerProps {
  const dispatch = useAppDispatch();
  const ref = useNavigationContainerRef<RootStackParams>();
  function getStateFromPath(address: string): { routes: AddressedRoute[] } | undefined {
    const stack = stackTo(dispatch(openableRoute(routeAt(address))));
    // At the start, the navigator itself drops the screens that this user does not have.
    const routes = ref.isReady() ? stack.filter(({ name }) => ref.getRootState()?.routeNames.includes(name)) : stack;
    return routes.length > 0 ? { routes } : undefined;
  }
  return {
    ref,
    linking: {
      enabled: IS_WEB,
      prefixes: [],
      getPathFromState: (state) => addressOf(state) ?? rootAddress,
      getStateFromPath,
      getActionFromState: () => undefined,
    },
  };
}
