import {
  clampNumber,
  createQuantity,
  parseDecimal,
  type UnitDefinition,
} from '@flight-logger/core';
import { z } from 'zod';

const NO_UNIT: UnitDefinition = { symbol: '', size: 1 };
const FRACTION_DIGIT_COUNT = 2;

/** Returns the initial text of a number field, in the pilot's unit. */
export function formatDecimalText(value: number | null, unit = NO_UNIT): string {
  return value === null ? '' : String(Number((value / unit.size).toFixed(FRACTION_DIGIT_COUNT)));
}

/**
 * Returns the schema of a number field typed in the pilot's unit, with the bounds of the contract's
 * boundsSchema. Its output is in the stored unit, or null for empty text.
 */
export function createDecimalTextSchema(
  boundsSchema: z.ZodNumber,
  unit = NO_UNIT,
): z.ZodType<number | null, string> {
  const minimum = boundsSchema.minValue ?? -Infinity;
  const maximum = boundsSchema.maxValue ?? Infinity;
  const minimumText = formatDecimalText(minimum, unit);
  const maximumText = formatDecimalText(maximum, unit);
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const value = parseDecimal(text);
    if (value === undefined) {
      context.addIssue('Enter a number such as 12.5, without a thousands separator.');
      return z.NEVER;
    }
    if (value < Number(minimumText) || value > Number(maximumText)) {
      const { text: maximumLabel } = createQuantity(maximumText, unit.symbol);
      context.addIssue(`Enter a number from ${minimumText} to ${maximumLabel}.`);
      return z.NEVER;
    }
    // The bounds that the pilot sees are rounded, so they can lie just outside the stored ones.
    return clampNumber(value * unit.size, minimum, maximum);
  });
}
