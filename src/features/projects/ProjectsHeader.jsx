import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import appIcon from '../../../assets/icon.png';
import { IconButton } from '../../components/IconButton';
import { CONTENT_COLUMN_STYLE, RADIUS, SPACING } from '../../components/theme/tokens';
import { AboutDialog } from './AboutDialog';

const ICON_SIZE_DP = 36;

export function ProjectsHeader() {
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  return (
    <View style={styles.header}>
      <Image source={appIcon} accessibilityIgnoresInvertColors style={styles.icon} />
      <Text variant="display" role="heading" style={styles.title}>
        Curvelift
      </Text>
      <IconButton icon="information-outline" label="About" onPress={() => setIsAboutOpen(true)} />
      {isAboutOpen && <AboutDialog onDismiss={() => setIsAboutOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  icon: { width: ICON_SIZE_DP, height: ICON_SIZE_DP, borderRadius: RADIUS.sm },
  title: { flex: 1 },
});
