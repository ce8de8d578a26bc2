import type {
  Analytics,
  AnalyticsEvent,
  AnalyticsProps,
} from '../../src/platform/analytics/Analytics';

export class FakeAnalytics implements Analytics {
  readonly events: { event: AnalyticsEvent; props: AnalyticsProps }[] = [];

  track(event: AnalyticsEvent, props: AnalyticsProps): void {
    this.events.push({ event, props });
  }
}
