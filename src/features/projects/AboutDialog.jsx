import { Text } from 'react-native-paper';
import { version } from '../../../app.json';
import { Dialog } from '../../components/Dialog';
import { MutedText } from '../../components/MutedText';

export function AboutDialog({ onDismiss }) {
  return (
    <Dialog
      title="About Curvelift"
      message={`Version ${version}`}
      onDismiss={onDismiss}
      actions={[{ label: 'Close', onPress: onDismiss }]}
    >
      <Text variant="body">
        Curvelift works offline. Nothing leaves your phone unless you share it.
      </Text>
      <MutedText>
        Set in IBM Plex Sans and IBM Plex Mono, © IBM Corp., under the SIL Open Font License 1.1.
        Icons are Material Design Icons by Pictogrammers, under the Apache License 2.0.
      </MutedText>
    </Dialog>
  );
}
