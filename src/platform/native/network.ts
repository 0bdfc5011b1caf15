import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../network';

// The default reachability check polls a third-party host; the sync requests already test the API.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  addConnectivityListener(listener) {
    NetInfo.addEventListener(state => listener(state.isConnected !== false));
    // iOS reports no change while the app is in the background.
    AppState.addEventListener(
      'change',
      status => status === 'active' && NetInfo.refresh(),
    );
  },
  async refreshState() {
    await NetInfo.refresh();
  },
};
