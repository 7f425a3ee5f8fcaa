const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Formats with thousands separators and a typographic minus. A rounded zero has no sign. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  const [integerDigits, fractionDigits] = digits.split('.');
  const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
  const fraction = fractionDigits ? `.${fractionDigits}` : '';
  return `${sign}${integerDigits.replace(THOUSANDS_BOUNDARY, ',')}${fraction}`;
}

export function formatSignedNumber(value: number, fractionDigitCount = 0): string {
  const sign = Number(value.toFixed(fractionDigitCount)) > 0 ? '+' : '';
  return sign + formatNumber(value, fractionDigitCount);
}

/**
 * Parses a typed number with a decimal point or a decimal comma. Returns undefined for anything
 * else, and for "1,500", whose comma may be either a decimal or a thousands separator.
 */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text.replace(/\s/g, '').replace(MINUS_SIGN, '-');
  if (!DECIMAL_NUMBER.test(normalizedText) || AMBIGUOUS_NUMBER.test(normalizedText)) {
    return undefined;
  }
  const value = Number(normalizedText.replace(',', '.'));
  return Number.isFinite(value) ? value : undefined;
}
