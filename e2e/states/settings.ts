import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import { pressSettingsButton } from '../support/settingsActions';

export const states: ScreenState[] = [
  {
    name: 'settings-main',
    async arrange(preview) {
      await preview.open({ data: 'sample' });
      await preview.openTab('Settings');
    },
  },
  {
    name: 'settings-appearance',
    async arrange(preview) {
      await preview.open();
      await preview.openTab('Settings');
      await preview.phone.getByText('Appearance').evaluate(label => label.scrollIntoView());
    },
  },
  {
    name: 'settings-your-data',
    async arrange(preview) {
      await preview.open({ data: { settings: { accent: 'blue' } } });
      await preview.openTab('Settings');
      await preview.phone
        .getByRole('button', { name: 'About' })
        .evaluate(row => row.scrollIntoView());
    },
  },
  {
    name: 'settings-preview-denied-ios',
    async arrange(preview) {
      await preview.open({ platform: 'ios' });
      await pressSettingsButton(preview, 'Preview');
      await preview.answerPermissionPrompt('deny');
    },
  },
  {
    name: 'settings-theme',
    async arrange(preview) {
      await preview.open();
      await pressSettingsButton(preview, 'Theme');
    },
  },
  {
    name: 'sound-list',
    async arrange(preview) {
      await preview.open();
      await pressSettingsButton(preview, 'Sound');
    },
  },
  {
    name: 'sound-preview',
    async arrange(preview) {
      await preview.open({ data: {} });
      await pressSettingsButton(preview, 'Sound');
      await preview.phone.getByRole('radio', { name: 'Harp' }).click();
      await expect(preview.notifications).toBeVisible();
    },
  },
  {
    name: 'sound-denied',
    async arrange(preview) {
      await preview.open();
      await pressSettingsButton(preview, 'Sound');
      await preview.phone.getByRole('radio', { name: 'Harp' }).click();
      await preview.answerPermissionPrompt('deny');
    },
  },
  {
    name: 'about-privacy',
    async arrange(preview) {
      await preview.open();
      await pressSettingsButton(preview, 'About');
    },
  },
  {
    name: 'about-credits',
    async arrange(preview) {
      await preview.open();
      await pressSettingsButton(preview, 'About');
      await preview.phone.getByRole('button', { name: 'Open-source libraries' }).click();
      await preview.phone.getByText('Credits').evaluate(label => label.scrollIntoView());
    },
  },
];
