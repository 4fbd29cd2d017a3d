import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { TextField } from '../../components/TextField';
import { normalizeText, validateProjectName } from '../workspace/textRules';

export function RenameDialog({ currentName, onCancel, onRename }) {
  const [name, setName] = useState(currentName);
  const error = validateProjectName(name);

  function submitName() {
    if (!error) {
      onRename(name);
    }
  }

  return (
    <Dialog
      title="Rename plot"
      // A stray tap beside the dialog must not discard typed text.
      dismissable={name === currentName}
      onDismiss={onCancel}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { label: 'Save', disabled: Boolean(error), onPress: submitName },
      ]}
    >
      {/* Uncontrolled: a value that passes through Paper's portal arrives late and moves the caret. */}
      <TextField
        label="Name"
        defaultValue={currentName}
        autoFocus
        selectTextOnFocus
        hasError={Boolean(error)}
        onChangeText={text => setName(normalizeText(text))}
        onSubmitEditing={submitName}
      />
      <ErrorText message={error} />
    </Dialog>
  );
}
