import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from './IconButton';
import { MutedText } from './MutedText';
import { SPACING } from './theme/tokens';

export function StepHeader({ title, subtitle, actions, onBack, onShowProjects }) {
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <MutedText numberOfLines={1}>{subtitle}</MutedText>
      </View>
      {actions}
      <IconButton icon="home-outline" label="Projects" onPress={onShowProjects} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingLeft: SPACING.sm },
});
