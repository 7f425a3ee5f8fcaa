import { latSchema, lonSchema } from '@flight-logger/contract';
import { z } from 'zod';

const boxSchema = z
  .tuple([lonSchema, latSchema, lonSchema, latSchema])
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine((box) => box.west < box.east && box.south < box.north, 'expected west,south,east,north');
export type CoverageBox = z.infer<typeof boxSchema>;

export const mapSettingsSchema = z.object({
  BASEMAP_ARCHIVE: z.string().optional(),
  TERRAIN_ARCHIVE: z.string().optional(),
  TERRAIN_COVERAGE: z
    .string()
    .transform((text) => text.split(';').map((box) => box.split(',').map(parseFloat)))
    .pipe(z.array(boxSchema))
    .optional(),
  MAP_ASSET_DIRECTORY: z.string().optional(),
});
export type MapSettings = z.infer<typeof mapSettingsSchema>;
