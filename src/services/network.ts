export interface Network {
  /**
   * Calls `listener` with the current connectivity and after every change.
   * Returns a function that unsubscribes.
   */
  watchConnectivity(listener: (isOnline: boolean) => void): () => void;
}
