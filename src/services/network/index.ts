import NetInfo from '@react-native-community/netinfo';
import { createStore, type Store } from '@/utils/store';

let online: Store<boolean> | undefined;

/** Whether the device has a network. Whether Google can be reached over it shows only by trying. */
export function networkState(): Store<boolean> {
  if (online) return online;
  const state = createStore(true);
  // Left on, the library polls a server of its own choosing.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => state.set(isConnected !== false));
  return (online = state);
}
