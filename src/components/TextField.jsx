import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { TextInput } from 'react-native-paper';
import { createStylesHook } from './theme/createStylesHook';
import { RADIUS, SPACING } from './theme/tokens';

/** An outlined field with its label inside. The caller shows the error's text beside it. */
export function TextField({ label, hasError, style, contentStyle, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={style}>
      <TextInput
        dense
        label={label}
        accessibilityLabel={label}
        aria-invalid={hasError}
        error={hasError}
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="done"
        style={styles.input}
        // Paper leaves the same room for the label at every text size.
        contentStyle={[{ marginTop: Math.max(0, fontScale - 1) * SPACING.lg }, contentStyle]}
        underlineStyle={styles.underline}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...props}
      />
      <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  input: { backgroundColor: 'transparent', paddingHorizontal: SPACING.md },
  underline: { display: 'none' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.md,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
