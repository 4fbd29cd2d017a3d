import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { MutedText } from '../../components/MutedText';
import { SPACING } from '../../components/theme/tokens';

const TIPS = [
  { icon: 'crop-free', text: 'Get both axes and their tick labels in the picture.' },
  { icon: 'book-open-outline', text: 'Keep the page flat. An angle is fine: it is corrected.' },
  { icon: 'cellphone-screenshot', text: 'For a plot on a screen, a screenshot is sharpest.' },
];

export function PhotoTips() {
  const { colors } = useTheme();
  return (
    <View style={styles.tips}>
      <Text variant="label" role="heading">
        For the best numbers
      </Text>
      {TIPS.map(({ icon, text }) => (
        <View key={icon} style={styles.tip}>
          <Icon name={icon} size={22} color={colors.primary} />
          <MutedText variant="body" style={styles.text}>
            {text}
          </MutedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { gap: SPACING.md, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xs },
  tip: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
