import { StyleSheet, View } from 'react-native';
import { Menu, Modal, Text } from 'react-native-paper';
import { ModalHost } from './ModalHost';
import { SPACING } from './theme/tokens';

/** A menu at the bottom of the screen, within a thumb's reach. Each item is { label, icon, onPress }. */
export function ActionSheet({ title, items, onDismiss }) {
  const renderSheet = surfaceStyle => (
    <Modal
      visible
      style={styles.wrapper}
      contentContainerStyle={surfaceStyle}
      onDismiss={onDismiss}
    >
      <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View role="menu" style={styles.menu}>
        {items.map(({ label, icon, onPress }) => (
          <Menu.Item
            key={label}
            title={label}
            accessibilityLabel={label}
            leadingIcon={icon}
            style={styles.item}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </View>
    </Modal>
  );
  return <ModalHost renderModal={renderSheet} />;
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', paddingBottom: SPACING.lg },
  menu: { paddingBottom: SPACING.sm },
  title: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  item: { maxWidth: '100%' },
});
