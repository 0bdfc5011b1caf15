import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

// The default reachability check polls a third-party host; the sync requests already test the API.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  addConnectivityListener(listener) {
    NetInfo.addEventListener(state => listener(state.isConnected !== false));
  },
};
