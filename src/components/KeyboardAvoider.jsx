import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills the window above the keyboard. Edge to edge, Android does not resize the window either. */
export function KeyboardAvoider({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
