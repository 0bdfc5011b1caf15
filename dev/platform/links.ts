import type { Links } from '@/platform/links';

/** Try a link with `dispatchEvent(new CustomEvent('openurl', { detail: 'belfry://contacts' }))`. */
export const links: Links = {
  addUrlListener(listener) {
    const handleEvent = (event: Event) =>
      listener((event as CustomEvent<string>).detail);
    window.addEventListener('openurl', handleEvent);
    return () => window.removeEventListener('openurl', handleEvent);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
