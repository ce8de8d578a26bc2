import { HOUR_MS } from '../src/domain/duration';
import { buildLocationTasks } from '../test/factories';
import { expect, test } from './support/fixtures';
import { longPress, startLongPressDrag, startSwipe } from './support/gestures';
import { openEditor, openMap, pressButton } from './support/mapActions';

test('a long press on the map opens the editor with a name for that point', async ({
  preview,
  phone,
}) => {
  await openMap(preview, { data: {} });

  await longPress(phone.getByLabel('Map of your places'));

  await expect(phone.getByRole('heading', { name: 'Place reminder' })).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Place name' })).not.toBeEmpty();
});

test('dragging the pin in the editor moves the place', async ({ page, preview, phone }) => {
  await openEditor(preview, { data: 'sample' });

  // 50 dp to the west is about 190 m, which is nearly due north of the user.
  await startLongPressDrag(phone.getByRole('button', { name: 'Pin', exact: true }), { x: -50 });
  await page.mouse.up();
  await pressButton(preview, 'Save');

  await expect(phone.getByText('280 m away · 200 m circle')).toBeVisible();
});

test('dragging the slider to its end sets the largest radius', async ({ page, preview, phone }) => {
  await openEditor(preview, { data: 'sample' });
  const slider = phone.getByRole('slider', { name: 'Radius' });

  await startSwipe(slider, { x: 170 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuetext', '2000 metres');
});

test('More options scrolls into view when it opens', async ({ preview, phone }) => {
  await openEditor(preview, { data: 'sample', phoneSize: 'small' });
  const toggle = phone.getByRole('button', { name: 'More options' });
  await toggle.evaluate(element => element.scrollIntoView({ block: 'end' }));

  await toggle.click();

  await expect(phone.getByRole('radio', { name: 'When I leave' })).toBeInViewport({ ratio: 1 });
});

test('the add button of the list view is above every switch', async ({ preview, phone }) => {
  await openMap(preview, { data: { locationTasks: buildLocationTasks(12) } });

  await pressButton(preview, 'Show list');
  await preview.waitUntilIdle();

  const buttonBox = (await phone.getByRole('button', { name: 'Add a place' }).boundingBox())!;
  const switchBox = (await phone.getByRole('switch').first().boundingBox())!;
  expect(buttonBox.y + buttonBox.height).toBeLessThan(switchBox.y);
});

test('a new user pins a place, grants the permissions, is alerted and completes the task', async ({
  preview,
  phone,
}) => {
  const monitoringSwitch = phone.getByRole('switch', { name: 'Monitoring' });

  await test.step('pin a place', async () => {
    await openMap(preview);
    await longPress(phone.getByLabel('Map of your places'), { x: 280, y: 220 });
    await phone.getByRole('textbox', { name: 'Place name' }).fill('Library');
    await phone.getByRole('textbox', { name: 'Task details' }).fill('Return the books');
    await pressButton(preview, 'Save');
  });

  await test.step('grant the three permissions', async () => {
    for (const stepNumber of [1, 2, 3]) {
      await expect(phone.getByText(`Step ${stepNumber} of 3`)).toBeVisible();
      await pressButton(preview, 'Continue');
      await preview.answerPermissionPrompt('allow');
    }
    await expect(phone.getByText('Alerts you when you arrive')).toBeVisible();
    await pressButton(preview, 'Close');
    await preview.openTab('List');
  });

  await test.step('arrive, and open the card from the alert', async () => {
    await preview.enterRegion('Library');
    await preview.notifications.getByText('Return the books').click();
    await expect(phone.getByRole('heading', { name: 'Library' })).toBeVisible();
    await expect(monitoringSwitch).toBeChecked();
  });

  await test.step('come back later, and press Done', async () => {
    await preview.exitRegion('Library');
    await preview.advanceClock(HOUR_MS);
    await preview.enterRegion('Library');
    await preview.notifications.getByRole('button', { name: 'Done' }).click();
    await expect(monitoringSwitch).not.toBeChecked();
    await expect(preview.widget.getByText('All clear')).toBeVisible();
  });
});
