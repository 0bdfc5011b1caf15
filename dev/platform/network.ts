import type { Network } from '@/platform/network';

export const network: Network = {
  addConnectivityListener(listener) {
    listener(navigator.onLine);
    window.addEventListener('online', () => listener(true));
    window.addEventListener('offline', () => listener(false));
  },
  async refreshState() {},
};
