import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import type { DeviceOptions } from '../../../test/fakeDevice';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { LIBRARY_LICENSES } from './libraryLicenses';

const INSTALL_TIME_PACKAGES = ['patch-package'];

async function renderAbout(deviceInfo?: DeviceOptions['deviceInfo']) {
  await renderApp({ deviceInfo });
  await openTab('Settings');
  await pressButton('About');
}

function readLicense(packageName: string) {
  return JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8')).license;
}

test('shows the app version and the device model', async () => {
  await renderAbout({ appVersion: '2.4.1', deviceModel: 'Pixel 9' });

  expect(screen.getByText('Version 2.4.1 · Pixel 9')).toBeOnTheScreen();
});

test.each([
  ['android', 'Google'],
  ['ios', 'Apple'],
] as const)('on %s, says that map tiles come from %s', async (platform, expectedProvider) => {
  await renderAbout({ platform });

  expect(screen.getByText(new RegExp(`tiles come from ${expectedProvider}`))).toBeOnTheScreen();
});

test.each(['Figtree', 'GeoNames', 'OurAirports'])('credits %s', async name => {
  await renderAbout();

  expect(screen.getByText(name)).toBeOnTheScreen();
});

test('lists the libraries when their row is expanded', async () => {
  await renderAbout();

  await pressButton('Open-source libraries');

  expect(screen.getByText('react-native')).toBeOnTheScreen();
});

test('LIBRARY_LICENSES equals the dependencies in package.json and their licence fields', () => {
  const expectedEntries = Object.keys(dependencies)
    .filter(packageName => !INSTALL_TIME_PACKAGES.includes(packageName))
    .map(packageName => [packageName, readLicense(packageName)]);

  expect(LIBRARY_LICENSES).toEqual(Object.fromEntries(expectedEntries));
});
