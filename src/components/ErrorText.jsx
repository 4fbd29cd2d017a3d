import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Icon } from './Icon';
import { SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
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
