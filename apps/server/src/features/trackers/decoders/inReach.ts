import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { parsePosition, type TrackerMessage } from '../message';
import { ProviderError } from '../providerError';

// This event marks a waypoint that the pilot has shared, not the position of the device.
const REFERENCE_POINT_EVENT = 'Reference Point message received.';
const LIST_TAG_NAMES = new Set(['Folder', 'Placemark', 'Data']);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  isArray: (tagName) => LIST_TAG_NAMES.has(tagName),
});

/** The parser returns an element without children as an empty string. */
function allowEmptyElement<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.preprocess((element) => (element === '' ? {} : element), schema);
}

const folderSchema = allowEmptyElement(z.object({ Placemark: z.array(z.unknown()).default([]) }));
const feedSchema = z.object({
  kml: z.object({
    Document: allowEmptyElement(z.object({ Folder: z.array(folderSchema).default([]) })),
  }),
});

const placemarkSchema = z.object({
  TimeStamp: z.object({ when: z.iso.datetime({ offset: true }) }),
  Point: z.object({ coordinates: z.string() }).catch({ coordinates: '' }),
  ExtendedData: z.object({
    Data: z.array(z.object({ name: z.string(), value: z.string().catch('') })),
  }),
});

function parsePlacemarks(text: string): unknown[] {
  try {
    const { kml } = feedSchema.parse(parser.parse(text, true));
    return kml.Document.Folder.flatMap((folder) => folder.Placemark);
  } catch {
    // The parser's own message quotes the feed, which holds positions.
    throw new ProviderError('feed_unreadable', 'Response is not a KML document');
  }
}

/** Returns undefined for a waypoint, and for the line that joins the points. */
function decodePlacemark(element: unknown): TrackerMessage | undefined {
  const placemark = placemarkSchema.safeParse(element).data;
  const fields = new Map(placemark?.ExtendedData.Data.map(({ name, value }) => [name, value]));
  if (!placemark || fields.get('Event') === REFERENCE_POINT_EVENT) {
    return undefined;
  }
  const [lon, lat, altM] = placemark.Point.coordinates.split(',').map(parseFloat);
  const speedKmh = parseFloat(fields.get('Velocity') ?? '');
  const hasFix = fields.get('Valid GPS Fix') !== 'False';
  return {
    timeMs: Date.parse(placemark.TimeStamp.when),
    position: hasFix ? parsePosition({ lat, lon, altM, speedKmh }) : null,
    status: fields.get('In Emergency') === 'True' ? 'emergency' : 'normal',
  };
}

/** Decodes a MapShare KML feed. Throws ProviderError if text is anything else. */
export function decodeInReachFeed(text: string): TrackerMessage[] {
  if (text.trim() === '') {
    return [];
  }
  return parsePlacemarks(text).flatMap((element) => decodePlacemark(element) ?? []);
}
