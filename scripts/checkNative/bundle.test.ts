import { checkBundle } from './bundle';

test('accepts a bundle at the size limit', () => {
  expect(checkBundle({ bytecodeBytes: 4_500_000, modulePaths: ['index.js'] })).toEqual([]);
});

test('rejects a bundle over the size limit', () => {
  expect(checkBundle({ bytecodeBytes: 4_500_001, modulePaths: ['index.js'] })).toEqual([
    'bytecodeBytes must be at most 4500000, received 4500001',
  ]);
});

test.each(['dev/main.tsx', 'test/factories.ts'])('rejects a bundle that holds %s', modulePath => {
  const modulePaths = ['node_modules/library/dev/index.js', modulePath];

  expect(checkBundle({ bytecodeBytes: 1, modulePaths })).toEqual([
    `${modulePath}: must not be in a release bundle`,
  ]);
});
