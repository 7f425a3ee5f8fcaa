export const PASCALS_PER_HECTOPASCAL = 100;

const DECIMAL_PATTERN = /^ *[+-]?(\d{1,9}(\.\d*)?|\.\d+) *$/;

/** Returns the field's value times scale, or undefined if it is missing or not a decimal number. */
export function parseDecimalField(field: string | undefined, scale = 1): number | undefined {
  return field !== undefined && DECIMAL_PATTERN.test(field) ? Number(field) * scale : undefined;
}
