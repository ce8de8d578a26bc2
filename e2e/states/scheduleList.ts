import type { DataSource } from '../../dev/sampleData/DataSet';
import { buildSchedule } from '../../test/factories';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

export async function showSchedules(preview: Preview, data: DataSource): Promise<void> {
  await preview.open({ data });
  await preview.openTab('Schedule');
}

export const states: ScreenState[] = [
  { name: 'schedule-empty', arrange: preview => showSchedules(preview, {}) },
  { name: 'schedule-active-and-paused', arrange: preview => showSchedules(preview, 'sample') },
  {
    name: 'schedule-long-text',
    arrange: preview =>
      showSchedules(preview, {
        schedules: [
          buildSchedule({
            title: 'Check the tyre pressures, the oil and the screen wash before the school run',
            weekdays: [1, 2, 4, 5],
            interval: 3,
            addTime: '18:30',
            notify: true,
          }),
          buildSchedule({ id: 'schedule-2', title: 'دفع الإيجار', frequency: 'monthly' }),
        ],
      }),
  },
];
