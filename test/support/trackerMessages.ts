import { formatInstant, SECOND_MS } from '@flight-logger/core';

interface MessageOptions {
  timeMs: number;
  lat?: number;
  altM?: number;
}

interface InReachOptions extends MessageOptions {
  /** ExtendedData values by name. */
  fields?: Record<string, string>;
}

function buildPlacemark({ timeMs, lat = 46.51, altM = 2140, fields }: InReachOptions): string {
  const values = { Velocity: '28.0 km/h', 'In Emergency': 'False', ...fields };
  const dataElements = Object.entries(values).map(
    ([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`,
  );
  return `<Placemark>
    <TimeStamp><when>${formatInstant(timeMs)}</when></TimeStamp>
    <ExtendedData>${dataElements.join('')}</ExtendedData>
    <Point><coordinates>7.92,${lat},${altM}</coordinates></Point>
  </Placemark>`;
}

export function buildInReachFeed(messages: InReachOptions[]): string {
  const placemarks = messages.map(buildPlacemark).join('');
  return `<kml><Document><Folder>${placemarks}</Folder></Document></kml>`;
}

/** Lists the messages as SPOT does: newest first, and a single one without an array. */
export function buildSpotFeed(messages: (MessageOptions & { messageType?: string })[]): string {
  const items = messages.map(({ timeMs, lat = 46.51, altM = 2140, messageType = 'TRACK' }) => ({
    unixTime: Math.floor(timeMs / SECOND_MS),
    latitude: lat,
    longitude: 7.92,
    altitude: altM,
    messageType,
  }));
  const message = items.length === 1 ? items[0] : items.reverse();
  return JSON.stringify({ response: { feedMessageResponse: { messages: { message } } } });
}

export function buildSpotError(code: string): string {
  return JSON.stringify({ response: { errors: { error: { code } } } });
}

interface AprsOptions {
  timeMs: number;
  address: string;
  /** The default is a paraglider with a FANET address. */
  flags?: string;
  groundState?: string;
}

/** Builds a beacon at 46.5° N 7.75° E, 5,000 ft and 20 kt. */
export function buildAprsLine({ timeMs, address, flags = '1E', groundState }: AprsOptions): string {
  const time = formatInstant(timeMs).slice(11, 19).replaceAll(':', '');
  const position = '4630.00N/00745.00Eg090/020/A=005000';
  const suffix = groundState ? ` FNT7${groundState}` : '';
  return `FNT${address}>OGNFNT,qAS,Station:/${time}h${position} id${flags}${address}${suffix}\r\n`;
}
