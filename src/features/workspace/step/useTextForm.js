import { useEffect, useState } from 'react';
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
    getFieldProps: key => ({
      value: drafts[key]?.text ?? fields[key].value,
      hasError: Boolean(getError(key)),
      onChangeText(text) {
        const initialValue = drafts[key]?.initialValue ?? fields[key].value;
        setDrafts(previous => ({ ...previous, [key]: { text, initialValue } }));
      },
      onBlur() {
        if (!getError(key)) {
          setDrafts(previous => ({ ...previous, [key]: null }));
        }
      },
    }),
  };
}
