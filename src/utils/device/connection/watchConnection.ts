import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. Whether our own server answers is learned by calling it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the present state, then at each change. A state not yet known counts as online. */
export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
