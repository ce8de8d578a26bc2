/**
 * - `transition`: a transition was queued.
 * - `geofencesLost`: boot, an app update, or location services going off or on.
 * - `timeChange`: the clock or the time zone was changed.
 * - `widget`: a widget wrote to the database or updated periodically.
 * - `fetch`: the periodic background fetch.
 */
export type BackgroundTaskReason =
  'transition' | 'geofencesLost' | 'timeChange' | 'widget' | 'fetch';

export interface BackgroundTaskService {
  /** Sets the handler of work that the system starts, with or without a screen. */
  onTask(handler: (reason: BackgroundTaskReason) => Promise<void>): void;
  /**
   * Delays suspension until `operation` settles. iOS terminates an app that is suspended while it
   * holds a lock on a database in an App Group.
   */
  runWithoutSuspension<Result>(operation: () => Promise<Result>): Promise<Result>;
}
