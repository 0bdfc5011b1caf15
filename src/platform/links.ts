export interface Links {
  /** Calls `listener` with the URL that launched the app and with each later one. Returns a function that unsubscribes. */
  addUrlListener(listener: (url: string) => void): () => void;
}
