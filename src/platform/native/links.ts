import { Linking, Platform } from 'react-native';
import type { Links } from '../links';

let urlListener: ((url: string) => void) | undefined;
/** After a launch in the background, iOS sends a link as an event before the user interface mounts. */
let earlyUrl: string | undefined;

Linking.addEventListener('url', ({ url }) => {
  if (urlListener) {
    urlListener(url);
  } else {
    earlyUrl = url;
  }
});

async function takeLaunchUrl(): Promise<string | null> {
  const url = earlyUrl;
  earlyUrl = undefined;
  return url ?? Linking.getInitialURL();
}

export const links: Links = {
  addUrlListener(listener) {
    urlListener = listener;
    takeLaunchUrl().then(url => url && listener(url));
    return () => {
      // Android can mount a new activity before it unmounts the old one.
      if (urlListener === listener) {
        urlListener = undefined;
      }
    };
  },
  // iOS has no handler for `geo:`.
  openUrl: url =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? url.replace(/^geo:0,0/, 'https://maps.apple.com/')
        : url,
    ),
};
