import { Appearance } from 'react-native';
import { deviceSystemAppearance } from './deviceSystemAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme mode %s sets the colour scheme %s', (themeMode, expectedColorScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  deviceSystemAppearance.setThemeMode(themeMode);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedColorScheme);
});
