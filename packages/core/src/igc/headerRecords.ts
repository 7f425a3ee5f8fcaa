import { z } from 'zod';

const MAX_TEXT_LENGTH = 100;
// GPS flight recorders did not exist before the 1980s.
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 80;

const DATE_RECORD = /^H[FOP]DTE(?:DATE)?[:\s]*(\d\d)(\d\d)(\d\d)(?!\d)/i;
// The subject code may be followed by a long name and a colon: HFGTYGLIDERTYPE:Name or HFGTYName.
const TEXT_RECORD = /^H[FOP]([A-Z]{3})(?:[^:]*:)?(.*)/;
const PLACEHOLDER_TEXT = /^(|-+|\?+|n\/a|nil|nkn|none|not set|null|unknown)$/i;
const ELLIPSOID_DATUM = /\bELL/i;

const dateSchema = z.iso.date();
const textSchema = z
  .string()
  .trim()
  .transform((text) => (PLACEHOLDER_TEXT.test(text) ? undefined : text.slice(0, MAX_TEXT_LENGTH)))
  .optional();

const headerSchema = z.object({
  /** The UTC date of the first fix, YYYY-MM-DD. */
  date: dateSchema,
  pilotName: textSchema,
  gliderType: textSchema,
  site: textSchema,
  recorderType: textSchema,
  /** The datum in the file. Parsed points are always above mean sea level. */
  gpsAltitudeDatum: z.enum(['geoid', 'ellipsoid']),
});

export type IgcHeader = z.infer<typeof headerSchema>;

/** Returns the UTC midnight that an HFDTE record names, or undefined if it is not a valid one. */
export function parseDateRecord(record: string): number | undefined {
  const match = DATE_RECORD.exec(record);
  if (!match) {
    return undefined;
  }
  const [, day, month, year] = match;
  const century = Number(year) >= FIRST_TWO_DIGIT_YEAR_OF_1900S ? '19' : '20';
  const date = `${century}${year}-${month}-${day}`;
  return z.regexes.date.test(date) ? Date.parse(date) : undefined;
}

/** Stores the text of an H record under its three-letter subject code. Ignores other records. */
export function addTextRecord(textBySubject: Map<string, string>, record: string): void {
  const match = TEXT_RECORD.exec(record);
  if (match) {
    textBySubject.set(match[1], match[2]);
  }
}

/** Returns the header's gliderType from the start of a file, without parsing its fixes. */
export function findGliderType(text: string): string | undefined {
  const textBySubject = new Map<string, string>();
  for (const [record] of text.matchAll(/H[FOP]GTY.*/g)) {
    addTextRecord(textBySubject, record);
  }
  return textSchema.parse(textBySubject.get('GTY'));
}

export function createHeader(date: string, textBySubject: Map<string, string>): IgcHeader {
  return headerSchema.parse({
    date,
    pilotName: textBySubject.get('PLT'),
    gliderType: textBySubject.get('GTY'),
    site: textBySubject.get('SIT'),
    recorderType: textBySubject.get('FTY'),
    gpsAltitudeDatum: ELLIPSOID_DATUM.test(textBySubject.get('ALG') ?? '') ? 'ellipsoid' : 'geoid',
  });
}
