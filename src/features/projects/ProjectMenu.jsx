import { useState } from 'react';
import { Menu } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { createStylesHook } from '../../components/theme/createStylesHook';
import { RADIUS } from '../../components/theme/tokens';
import { PROJECT_ACTIONS } from './projectActions';

export function ProjectMenu({ projectName, onAction }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const button = (
    <IconButton
      icon="dots-vertical"
      label={`Menu for ${projectName}`}
      onPress={() => setIsOpen(true)}
    />
  );
  if (!isOpen) {
    return button;
  }
  return (
    <Menu visible anchor={button} contentStyle={styles.menu} onDismiss={() => setIsOpen(false)}>
      {PROJECT_ACTIONS.map(({ type, label, icon }) => (
        <Menu.Item
          key={type}
          title={label}
          accessibilityLabel={label}
          leadingIcon={icon}
          onPress={() => {
            setIsOpen(false);
            onAction(type);
          }}
        />
      ))}
    </Menu>
  );
}

const useStyles = createStylesHook(colors => ({
  menu: { borderWidth: 1, borderColor: colors.divider, borderRadius: RADIUS.md },
}));
