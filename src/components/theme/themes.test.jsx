import { MD3LightTheme } from 'react-native-paper';
import { DARK_THEMES, LIGHT_THEMES } from './themes';

test.each([
  ['light', LIGHT_THEMES],
  ['dark', DARK_THEMES],
])("the %s theme fills every one of Paper's color roles", (_name, { paper }) => {
  expect(Object.keys(MD3LightTheme.colors).filter(role => !paper.colors[role])).toEqual([]);
});
