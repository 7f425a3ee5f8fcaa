import { z } from 'zod';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 10_000;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });

/** Text that a pilot types. Forms show the message. PostgreSQL cannot store a NUL character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}
