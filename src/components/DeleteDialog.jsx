import { Dialog } from './Dialog';

export function DeleteDialog({ name, message, onCancel, onDelete }) {
  return (
    <Dialog
      title={`Delete “${name}”?`}
      message={message}
      onDismiss={onCancel}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { label: 'Delete', isDestructive: true, onPress: onDelete },
      ]}
    />
  );
}
