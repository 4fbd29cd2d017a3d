import { useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RevealViewContext } from './FormScrollView';
import { Icon } from './Icon';
import { SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }) {
  const { colors } = useTheme();
  const revealView = useContext(RevealViewContext);
  const view = useRef(null);
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View
      ref={view}
      role="alert"
      style={styles.row}
      onLayout={() => view.current && revealView(view.current)}
    >
      <Icon name="alert-circle-outline" size={18} color={colors.error} />
      <Text variant="caption" style={[styles.text, { color: colors.error }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: SPACING.xs },
  text: { flexShrink: 1 },
});
