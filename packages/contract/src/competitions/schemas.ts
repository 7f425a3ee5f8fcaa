import { FLIGHT_RESULT_STATUSES, SCORING_METHODS } from '@flight-logger/core';
import { z } from 'zod';

import { sharedFlightSchema } from '../flights';
import { wingClassSchema } from '../profile';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../scalars';

/** Of competitions, of leaderboard rows and of an entry's flights. */
export const COMPETITION_PAGE_SIZE = 50;
export const MAX_ORGANISED_COMPETITION_COUNT = 100;
export const MAX_ENTRY_COUNT_PER_PILOT = 500;
const MAX_BEST_FLIGHT_COUNT = 100;
const MAX_EXCLUSION_REASON_LENGTH = 300;

const BEST_FLIGHT_COUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_BEST_FLIGHT_COUNT}.`;

export const competitionFieldsSchema = z
  .object({
    kind: z.enum(['league', 'event', 'challenge']),
    name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
    rules: createTextSchema(MAX_NOTES_LENGTH),
    scoring: z.enum(SCORING_METHODS),
    /** The first and the last day, compared with a flight's date at its takeoff. */
    startsAt: dateSchema,
    endsAt: dateSchema,
    /** Null counts every flight. */
    bestFlightCount: z
      .int(BEST_FLIGHT_COUNT_MESSAGE)
      .min(1, BEST_FLIGHT_COUNT_MESSAGE)
      .max(MAX_BEST_FLIGHT_COUNT, BEST_FLIGHT_COUNT_MESSAGE)
      .nullable(),
    wingClasses: z
      .array(wingClassSchema)
      .min(1, 'Choose at least one wing class.')
      .max(wingClassSchema.options.length)
      .overwrite((values) => wingClassSchema.options.filter((value) => values.includes(value))),
  })
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt, {
    path: ['endsAt'],
    message: 'The last day cannot be before the first.',
  });
export type CompetitionFields = z.infer<typeof competitionFieldsSchema>;

/** In metres, hours, flights or XC points, according to the competition's scoring. */
const scoreSchema = z.number();

export const leaderboardRowSchema = z.object({
  pilotId: idSchema,
  pilotName: z.string(),
  /** Equal scores share a rank, and the next rank is skipped: 1, 1, 3. */
  rank: z.int(),
  score: scoreSchema,
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export const competitionSchema = z.object({
  ...competitionFieldsSchema.shape,
  id: idSchema,
  /** Null if the organiser has deleted their account or is hidden from the caller. */
  organiserId: idSchema.nullable(),
  organiserName: z.string().nullable(),
  entryCount: z.int(),
  /** Null unless the caller has joined. */
  ownEntry: leaderboardRowSchema.pick({ rank: true, score: true }).nullable(),
});
export type Competition = z.infer<typeof competitionSchema>;

export const entryFlightSchema = z.object({
  flight: sharedFlightSchema.pick({ id: true, siteName: true, localDate: true, thumbnail: true }),
  status: z.enum(FLIGHT_RESULT_STATUSES),
  /** What the flight adds to the entry's score if it counts. */
  score: scoreSchema,
  exclusionReason: z.string().nullable(),
});
export type EntryFlight = z.infer<typeof entryFlightSchema>;

export const exclusionFieldsSchema = z.object({
  reason: createTextSchema(MAX_EXCLUSION_REASON_LENGTH).min(1, 'Tell the pilot why.'),
});
