import {
  competitionFieldsSchema,
  wingClassSchema,
  type CompetitionFields,
} from '@flight-logger/contract';
import { parseDecimal } from '@flight-logger/core';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { getPhoneDate } from '../../ui/dates';

function parseOptionalCount(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

/** Converts the typed text, then applies the contract's rules. */
export const competitionFormSchema = z
  .object({
    ...competitionFieldsSchema.shape,
    bestFlightCount: z.string().transform(parseOptionalCount),
  })
  .pipe(competitionFieldsSchema);

type FormValues = z.input<typeof competitionFormSchema>;
export type CompetitionFormControl = Control<FormValues, unknown, CompetitionFields>;

export function getInitialValues(
  competition: CompetitionFields | undefined,
  today: string,
): FormValues {
  if (competition) {
    const fields = competitionFieldsSchema.parse(competition);
    return { ...fields, bestFlightCount: String(fields.bestFlightCount ?? '') };
  }
  return {
    kind: 'league',
    name: '',
    rules: '',
    scoring: 'distance',
    startsAt: today,
    endsAt: getPhoneDate(addMonths(parseISO(today), 1).getTime()),
    bestFlightCount: '',
    wingClasses: wingClassSchema.options,
  };
}
