export interface Connectivity {
  /** Calls `listener` with the current state, then after each change. */
  onChange(listener: (isOnline: boolean) => void): void;
}
