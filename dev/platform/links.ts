import type { Links } from '@/platform/links';

/** The side panel has the quick actions. Try any other link with `dispatchEvent(new CustomEvent('openurl', { detail: 'belfry://contacts' }))`. */
export const links: Links = {
  addUrlListener(listener) {
    const handleEvent = (event: Event) =>
      listener((event as CustomEvent<string>).detail);
    window.addEventListener('openurl', handleEvent);
    for (const button of document.querySelectorAll<HTMLButtonElement>(
      '#phone-controls [value]',
    )) {
      button.onclick = () => listener(button.value);
    }
    return () => window.removeEventListener('openurl', handleEvent);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
