import { normalizeText } from '../workspace/textRules';

// File systems allow about 255 bytes, and a recipient may add a suffix.
const MAX_STEM_BYTE_COUNT = 200;
const FALLBACK_STEM = 'Plot';

const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|]/g;
// These would reverse how the rest of the name, extension included, is displayed.
const BIDIRECTIONAL_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const trimDotsAndSpaces = text => text.replace(/^[.\s]+|[.\s]+$/g, '');
const countUtf8Bytes = text => encodeURIComponent(text).replace(/%../g, '_').length;

/** Returns "<project name>.csv", changed only as far as a file system or a recipient requires. */
export function createFileName(projectName) {
  const safeName = normalizeText(projectName)
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .replace(FORBIDDEN_CHARACTERS, '-');
  const codePoints = [...trimDotsAndSpaces(safeName).replace(WINDOWS_DEVICE_NAME, '$1_')];
  while (countUtf8Bytes(codePoints.join('')) > MAX_STEM_BYTE_COUNT) {
    codePoints.pop();
  }
  return `${trimDotsAndSpaces(codePoints.join('')) || FALLBACK_STEM}.csv`;
}
