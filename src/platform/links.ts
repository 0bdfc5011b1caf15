export interface Links {
  /** Calls `listener` with the URL that launched the app and with each later one. Returns a function that unsubscribes. */
  addUrlListener(listener: (url: string) => void): () => void;
  /** Opens an `https:`, `mailto:`, `tel:` or `geo:` URL in another app. Rejects if none handles it. */
  openUrl(url: string): Promise<void>;
}
