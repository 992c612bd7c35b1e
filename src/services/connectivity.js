/** The device's network state. Firestore's listener, not a probe, determines reachability. */
import NetInfo from '@react-native-community/netinfo';

NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  watchConnection: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
