export interface DeepLinks {
  /** Reports the URL that launched the app, if any, and each later one. Returns a function that unsubscribes. */
  watchUrls(listener: (url: string) => void): () => void;
}
