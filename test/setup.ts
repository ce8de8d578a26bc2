import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The app logs and survives many failures. One that a test did not allow for fails that test.
let warnings: unknown[] = [];

beforeEach(() => {
  warnings = [];
  jest
    .spyOn(console, 'warn')
    .mockClear()
    .mockImplementation(message => warnings.push(message));
});

afterEach(() => {
  expect(warnings).toEqual([]);
});
