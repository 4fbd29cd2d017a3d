import { useEffect, useState } from 'react';
import { TextField } from '../../../components/TextField';
import { normalizeText } from '../textRules';

/**
 * Text fields that save as they are typed. `fields` maps a key to { value, validate, save }. Invalid
 * text stays in its field with the reason, and the value saved is the one from before the typing began.
 */
export function useTextForm(fields) {
  // By key: { text, initialValue }, for the fields being edited or left invalid.
  const [drafts, setDrafts] = useState({});
  const editedKeys = Object.keys(fields).filter(key => drafts[key]);

  const getError = key =>
    drafts[key] ? fields[key].validate(normalizeText(drafts[key].text)) : null;

  // An effect, because an edit of one field can make another's text valid, as with duplicate labels.
  useEffect(() => {
    const getTargetValue = key =>
      getError(key) ? drafts[key].initialValue : normalizeText(drafts[key].text);
    const outdatedKey = editedKeys.find(
      key =>
        getTargetValue(key) !== fields[key].value && !fields[key].validate(getTargetValue(key)),
    );
    if (outdatedKey) {
      fields[outdatedKey].save(getTargetValue(outdatedKey));
    }
  });

  return {
    isValid: !editedKeys.some(getError),
    getError,
    /** The props of a `FormTextField`. They stay equal while another field is edited. */
    getFieldProps: key => ({
      fieldKey: key,
      value: drafts[key]?.text ?? fields[key].value,
      error: getError(key),
      setDrafts,
    }),
  };
}

export function FormTextField({ fieldKey, value, error, setDrafts, ...props }) {
  function handleChangeText(text) {
    setDrafts(drafts => ({
      ...drafts,
      [fieldKey]: { initialValue: value, ...drafts[fieldKey], text },
    }));
  }

  function handleBlur() {
    if (!error) {
      setDrafts(drafts => ({ ...drafts, [fieldKey]: null }));
    }
  }

  return (
    <TextField
      value={value}
      hasError={Boolean(error)}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...props}
    />
  );
}
