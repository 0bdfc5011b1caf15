import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { linking } from './linking';

/** Returns `linking`, which starts at the last link, such as an invitation, that arrived before sign-in ended. */
export function useDeferredLinking(canNavigate: boolean): typeof linking {
  const [deferredUrl, setDeferredUrl] = useState<string>();

  useEffect(() => {
    if (canNavigate) {
      return undefined;
    }
    setDeferredUrl(undefined);
    const subscription = Linking.addEventListener('url', event =>
      setDeferredUrl(event.url),
    );
    return () => subscription.remove();
  }, [canNavigate]);

  return useMemo(
    () =>
      deferredUrl ? { ...linking, getInitialURL: () => deferredUrl } : linking,
    [deferredUrl],
  );
}
