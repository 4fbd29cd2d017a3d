// The rules for text that users type. Each validator takes normalized text, and returns a message
// or null.

export const MAX_PROJECT_NAME_LENGTH = 80;
const MAX_AXIS_TITLE_LENGTH = 60;
const MAX_AXIS_UNIT_LENGTH = 20;
const MAX_SERIES_LABEL_LENGTH = 40;

/** Returns `text` on one line, trimmed and composed, without unpaired surrogates. */
export function normalizeText(text) {
  return text
    .replace(/\r\n|[\p{Cc}\u2028\u2029]/gu, ' ')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, units =>
      units.length === 2 ? units : '',
    )
    .normalize('NFC')
    .trim();
}

/** Counts code points, so that an emoji is one character. */
function validateLength(text, maxLength) {
  return [...text].length > maxLength ? `Use at most ${maxLength} characters` : null;
}

export const validateAxisTitle = title => validateLength(title, MAX_AXIS_TITLE_LENGTH);
export const validateAxisUnit = unit => validateLength(unit, MAX_AXIS_UNIT_LENGTH);

export function validateProjectName(name) {
  return name ? validateLength(name, MAX_PROJECT_NAME_LENGTH) : 'Enter a name';
}

export function validateSeriesLabel(label, otherLabels) {
  if (otherLabels.includes(label)) {
    return 'Another series already has this name';
  }
  return label ? validateLength(label, MAX_SERIES_LABEL_LENGTH) : 'Enter a name';
}
