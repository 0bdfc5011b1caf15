import { Linking } from 'react-native';
import type { Links } from '../links';

export const links: Links = {
  addUrlListener(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
