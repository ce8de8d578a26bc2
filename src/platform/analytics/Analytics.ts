export type AnalyticsEvent = 'app_start' | 'schedule_generation' | 'transition_handled';

/** A closed set of properties, so that an event cannot hold task text or coordinates. */
export interface AnalyticsProps {
  durationMs: number;
}

export interface Analytics {
  /** Sends the event with the app version and device model. A failed send is dropped. */
  track(event: AnalyticsEvent, props: AnalyticsProps): void;
}
