import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

// NetInfo would otherwise probe a Google URL. Our own requests show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  addListener: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
