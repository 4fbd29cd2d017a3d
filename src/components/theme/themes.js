import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper';
import { CANVAS_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS, TEXT_STYLES } from './tokens';

const FONT_DEFAULTS = { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 };

// Our own variants, and the Material variants that Paper's components use.
const TEXT_VARIANTS = {
  ...TEXT_STYLES,
  default: {},
  headlineSmall: TEXT_STYLES.title,
  labelLarge: TEXT_STYLES.button,
  bodyLarge: TEXT_STYLES.input,
};

const fonts = {
  ...configureFonts({ config: FONT_DEFAULTS }),
  ...Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, style]) => [name, { ...FONT_DEFAULTS, ...style }]),
  ),
};

/** Fills every Material color role, so that none of Paper's default purple shows. */
function createColorRoles(colors, inverseColors) {
  return {
    ...colors,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.warning,
    onTertiary: colors.warningContainer,
    tertiaryContainer: colors.warningContainer,
    onTertiaryContainer: colors.warning,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.background,
    onSurfaceVariant: colors.mutedText,
    surfaceDisabled: colors.disabledContainer,
    onSurfaceDisabled: colors.disabledText,
    outline: colors.divider,
    outlineVariant: colors.divider,
    inverseSurface: inverseColors.surface,
    inverseOnSurface: inverseColors.text,
    inversePrimary: inverseColors.primary,
    shadow: DARK_COLORS.background,
    scrim: DARK_COLORS.background,
    backdrop: CANVAS_COLORS.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

function createThemes(paperBase, navigationBase, colors, inverseColors) {
  const { primary, background, surface, text, divider, error } = colors;
  return {
    paper: { ...paperBase, fonts, colors: createColorRoles(colors, inverseColors) },
    navigation: {
      ...navigationBase,
      colors: { primary, background, card: surface, text, border: divider, notification: error },
    },
  };
}

export const LIGHT_THEMES = createThemes(MD3LightTheme, DefaultTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEMES = createThemes(MD3DarkTheme, DarkTheme, DARK_COLORS, LIGHT_COLORS);
