import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { PROJECT_ACTIONS } from './projectActions';

export function ProjectMenu({ projectName, onAction }) {
  const [isOpen, setIsOpen] = useState(false);
  const items = PROJECT_ACTIONS.map(action => ({
    ...action,
    onPress: () => onAction(action.type),
  }));
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={`Menu for ${projectName}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={projectName} items={items} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
