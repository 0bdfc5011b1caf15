import { Linking, Platform } from 'react-native';
import type { Links } from '../links';

export const links: Links = {
  addUrlListener(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  // iOS has no handler for `geo:`.
  openUrl: url =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? url.replace(/^geo:0,0/, 'https://maps.apple.com/')
        : url,
    ),
};
