import { expect, test as base, type Locator } from '@playwright/test';
import type { PhoneSize } from '../../dev/device/deviceState';
import { Preview } from './Preview';

const REMOTE_URL = /^https?:\/\/(?!localhost[:/])/;

export interface PreviewOptions {
  phoneSize: PhoneSize;
}

export const test = base.extend<PreviewOptions & { preview: Preview; phone: Locator }>({
  phoneSize: ['regular', { option: true }],

  preview: async ({ page, phoneSize }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('request', request => {
      if (REMOTE_URL.test(request.url())) {
        errors.push(`Request to a host other than localhost: ${request.url()}`);
      }
    });

    await runTest(new Preview(page, phoneSize));

    expect(errors, 'page errors, console errors and remote requests').toEqual([]);
  },

  phone: ({ preview }, runTest) => runTest(preview.phone),
});

export { expect };
