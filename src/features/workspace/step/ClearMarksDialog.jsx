import { Dialog } from '../../../components/Dialog';
import { MutedText } from '../../../components/MutedText';

/** Offers "Keep them" only with `onKeep`: marks cannot be carried over to a different image. */
export function ClearMarksDialog({ title, onCancel, onClear, onKeep }) {
  return (
    <Dialog
      title={title}
      message="Changing this will clear anchors and points."
      onDismiss={onCancel}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { label: 'Clear', isDestructive: true, onPress: onClear },
        ...(onKeep ? [{ label: 'Keep them', onPress: onKeep }] : []),
      ]}
    >
      {onKeep && (
        <MutedText variant="body">Or keep them, and they move with the picture.</MutedText>
      )}
    </Dialog>
  );
}
