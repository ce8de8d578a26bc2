export interface AppLifecycle {
  /** False when the system started the process for background work. */
  isInForeground(): boolean;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
  onForeground(listener: () => Promise<void>): () => void;
}
