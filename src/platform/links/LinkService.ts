export interface LinkService {
  /** Returns the URL that launched the current screen session, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` for each URL opened while the app runs. Returns the unsubscriber. */
  onUrl(listener: (url: string) => void): () => void;
}
