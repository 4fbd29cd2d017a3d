import { Platform, StyleSheet } from 'react-native';
import { TextField } from './TextField';
import { FONTS } from './theme/tokens';

// The numeric keypads have no "e", and on an iPhone no minus. Android's visible-password keyboard
// has a row of digits and makes no corrections.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

export function NumberField(props) {
  return (
    <TextField
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoComplete="off"
      spellCheck={false}
      contentStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { fontFamily: FONTS.mono } });
