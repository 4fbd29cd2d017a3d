// Reads a number as people type it. Text with two plausible readings is refused, never guessed.

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
const SUPERSCRIPT_EQUIVALENTS = '0123456789+-';
const MAX_PLAIN_TEXT_LENGTH = 8;
const FULL_WIDTH_OFFSET = 0xfee0;

const PLAIN_DECIMAL = /^-?\d+(\.\d+)?$/;
const THOUSANDS_WITH_POINT = /^-?[1-9]\d{0,2}\.\d{3}$/;
const THOUSANDS_WITH_COMMA = /^[1-9]\d{0,2},\d{3}$/;

// Each captures the integer digits and the fraction digits, with their group separators.
const DECIMAL_PATTERNS = [
  /^(\d*)(?:[.,](\d*|(?:\d{3} )+\d{1,3}))?$/, // 1234.5, 0,000 001
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d*))?$/, // 1 234,5
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/, // 1,234.5, 1,00,000
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,5
];

const E_NOTATION = /^(.+?) ?e ?([+-]?\d+)$/i;
const POWER_OF_TEN = /^(?:(.+?) ?[×x*·⋅] ?)?10 ?(?:\^|\*\*) ?(?:([+-]?\d+)|\(([+-]?\d+)\))$/i;
const FRACTION = /^(.+?) ?\/ ?(.+)$/;

const NOT_A_NUMBER = { refusal: 'not a number', message: 'Not a number. Try 2.5, -40 or 1e-3' };

function convertSuperscripts(superscripts) {
  return `^${[...superscripts].map(sign => SUPERSCRIPT_EQUIVALENTS[SUPERSCRIPTS.indexOf(sign)]).join('')}`;
}

function normalizeCharacters(text) {
  return (
    text
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[！-～]/g, sign => String.fromCharCode(sign.charCodeAt(0) - FULL_WIDTH_OFFSET))
      // Both Arabic-Indic digit ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => digit.charCodeAt(0) % 16)
      .replace(new RegExp(`[${SUPERSCRIPTS}]+`, 'g'), convertSuperscripts)
      .replace(/[\u2010-\u2014\u2212]/g, '-')
      .replace(/\u066b/g, '.')
      .replace(/[\u066c\u2018\u2019]/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Splits `unsignedText` into the texts of significand × 10^exponent / denominator. */
function splitTerms(unsignedText) {
  const power = POWER_OF_TEN.exec(unsignedText);
  if (power) {
    return { significand: power[1] ?? '1', exponent: power[2] ?? power[3], denominator: '1' };
  }
  const eNotation = E_NOTATION.exec(unsignedText);
  if (eNotation) {
    return { significand: eNotation[1], exponent: eNotation[2], denominator: '1' };
  }
  const fraction = FRACTION.exec(unsignedText);
  if (fraction) {
    return { significand: fraction[1], exponent: '0', denominator: fraction[2] };
  }
  return { significand: unsignedText, exponent: '0', denominator: '1' };
}

/** Returns `decimalText` × 10^`exponent`, correctly rounded, or NaN if the text is malformed. */
function parseDecimal(decimalText, exponent = '0') {
  const match = DECIMAL_PATTERNS.map(pattern => pattern.exec(decimalText)).find(Boolean);
  if (!match) {
    return NaN;
  }
  const [integer, fraction] = [match[1], match[2] ?? ''].map(digits => digits.replace(/\D/g, ''));
  return Number(`${integer}.${fraction}e${exponent}`);
}

/** Returns text that reads back as `value`: "4e12" rather than twelve zeros. */
export function formatExactValue(value) {
  const plainText = String(value);
  const exponentText = value.toExponential().replace('+', '');
  return plainText.length > Math.max(MAX_PLAIN_TEXT_LENGTH, exponentText.length)
    ? exponentText
    : plainText;
}

/**
 * Returns { value, echo } or { refusal, message }. `echo` shows how the text was read ("= 0.001"),
 * and is null for a plain decimal.
 */
export function parseNumber(text) {
  const normalized = normalizeCharacters(text);
  const [, sign, unsignedText] = /^([+-]?) ?(.*)$/.exec(normalized);
  const { significand, exponent, denominator } = splitTerms(unsignedText);
  const magnitude = parseDecimal(significand, exponent) / parseDecimal(denominator);
  const hasUnderflowed = magnitude === 0 && /[1-9]/.test(significand);
  if (!Number.isFinite(magnitude) || hasUnderflowed) {
    return NOT_A_NUMBER;
  }
  if (THOUSANDS_WITH_COMMA.test(significand) || THOUSANDS_WITH_COMMA.test(denominator)) {
    return {
      refusal: 'ambiguous',
      message: `The comma is ambiguous. Type ${normalized.replace(/,/g, '')} or ${normalized.replace(/,/g, '.')}`,
    };
  }
  const value = sign === '-' && magnitude !== 0 ? -magnitude : magnitude;
  const isPlain = PLAIN_DECIMAL.test(text.trim()) && !THOUSANDS_WITH_POINT.test(normalized);
  return { value, echo: isPlain ? null : `= ${formatExactValue(value)}` };
}
