import type { ScheduleWithNextDate } from '../../domain/schedule';

export interface ScheduleItem {
  type: 'schedule';
  key: string;
  schedule: ScheduleWithNextDate;
  isFirst: boolean;
  isLast: boolean;
}

export type ScheduleListItem = ScheduleItem | { type: 'heading'; key: string; label: string };

function listGroupItems(label: string, schedules: ScheduleWithNextDate[]): ScheduleListItem[] {
  const items = schedules.map((schedule, index): ScheduleItem => ({
    type: 'schedule',
    key: schedule.id,
    schedule,
    isFirst: index === 0,
    isLast: index === schedules.length - 1,
  }));
  return items.length === 0 ? [] : [{ type: 'heading', key: label, label }, ...items];
}

/** The active schedules and then the paused ones, each under a heading and in the order given. */
export function listScheduleItems(schedules: ScheduleWithNextDate[]): ScheduleListItem[] {
  const activeSchedules = schedules.filter(schedule => schedule.active);
  const pausedSchedules = schedules.filter(schedule => !schedule.active);
  return [
    ...listGroupItems('Coming up', activeSchedules),
    ...listGroupItems('Paused', pausedSchedules),
  ];
}
