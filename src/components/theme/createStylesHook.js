import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** Returns a hook that gives the styles of `createStyles(colors)` for the current theme. */
export function createStylesHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
