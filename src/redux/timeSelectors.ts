import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '../domain/calendarDate';
import { getInstantMs } from '../domain/localTime';
import { POSITION_MAX_AGE_MS, selectRecentPosition } from './monitoringSelectors';
import { selectNowMs, selectToday } from './slices/appSlice';
import { selectLocationTasks } from './slices/locationTasksSlice';
import { selectSchedules } from './slices/schedulesSlice';

const selectCalendarInstants = createSelector(
  [selectToday, selectSchedules],
  (today, schedules) => [
    getInstantMs(addDays(today, 1), '00:00'),
    ...schedules
      .filter(({ nextDate }) => nextDate === today)
      .map(({ addTime }) => getInstantMs(today, addTime)),
  ],
);

const selectAlertInstants = createSelector([selectLocationTasks], locationTasks =>
  locationTasks
    .flatMap(({ snoozedUntil, deferredAlertAt }) => [snoozedUntil, deferredAlertAt])
    .filter(instantMs => instantMs !== null),
);

/** The next instant at which time alone changes what the screens show. Midnight at the latest. */
export const selectNextRefreshAt = createSelector(
  [selectNowMs, selectCalendarInstants, selectAlertInstants, selectRecentPosition],
  (nowMs, calendarInstants, alertInstants, position): number => {
    const positionInstants = position ? [position.measuredAt + POSITION_MAX_AGE_MS] : [];
    const instants = [...calendarInstants, ...alertInstants, ...positionInstants];
    return Math.min(...instants.filter(instantMs => instantMs > nowMs));
  },
);
