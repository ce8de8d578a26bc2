import { getSettings } from '../db/repositories/settingsRepository';
import type { AnalyticsEvent } from '../platform/analytics/Analytics';
import type { ServiceContext } from './ServiceContext';

/** Tracks the time since `startMs`, if the user shares performance data. */
export async function trackDuration(
  { analytics, clock, database }: ServiceContext,
  event: AnalyticsEvent,
  startMs: number,
): Promise<void> {
  const durationMs = clock.getNowMs() - startMs;
  const { analyticsEnabled } = await database.read(getSettings);
  if (analyticsEnabled) {
    analytics.track(event, { durationMs });
  }
}
