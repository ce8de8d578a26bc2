import type { DataSource } from '../../dev/sampleData/DataSet';
import { buildNames, buildTasks } from '../../test/factories';
import { expect } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

async function showWidgets(preview: Preview, data: DataSource): Promise<void> {
  await preview.open({ data });
  await preview.showHomeScreen();
}

// The home screen shows the 4×4, 4×2 and 2×2 sizes together.
export const states: ScreenState[] = [
  { name: 'widget-sizes', arrange: preview => showWidgets(preview, 'sample') },
  { name: 'widget-all-clear', arrange: preview => showWidgets(preview, {}) },
  {
    name: 'widget-more',
    async arrange(preview) {
      await showWidgets(preview, { tasks: buildTasks(buildNames('Task', 62)) });
      await preview.phone.getByText('+12 more').first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'widget-done-tasks',
    arrange: preview =>
      showWidgets(preview, {
        tasks: [
          ...buildTasks(['Buy milk', 'Book the dentist']),
          ...buildTasks(['Water the plants', 'Pay rent'], { done: true }),
        ],
        settings: { widgetShowDone: true },
      }),
  },
  {
    name: 'widget-unavailable',
    async arrange(preview) {
      await preview.open();
      await preview.corruptDatabase();
      await preview.showHomeScreen();
      await expect(preview.phone.getByText('Open Waylist', { exact: true })).toHaveCount(3);
    },
  },
  {
    name: 'widget-alert',
    async arrange(preview) {
      await showWidgets(preview, 'sample');
      await preview.enterRegion('Post Office');
      await expect(preview.notifications).toBeVisible();
    },
  },
];
