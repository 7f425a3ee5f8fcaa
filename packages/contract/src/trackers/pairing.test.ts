import { expect, test } from 'vitest';

import { parseDeviceId, trackerPairingSchema } from './pairing';

const FEED_ID = '0aB1cD2eF3gH4iJ5kL6mN7oP8qR9sT0uV';

test.each([
  ['inreach', 'https://share.garmin.com/Anna42', 'Anna42'],
  ['inreach', 'share.garmin.com/share/Anna42/', 'Anna42'],
  ['inreach', 'https://eur.inreach.garmin.com/Feed/Share/Anna42?d1=2026-05-02', 'Anna42'],
  ['inreach', 'https://eur-share.explore.garmin.com/Anna42', 'Anna42'],
  ['inreach', 'Follow me at https://share.garmin.com/Anna42', 'Anna42'],
  ['inreach', 'Anna42', 'Anna42'],
  ['spot', FEED_ID, FEED_ID],
  ['spot', `https://share.findmespot.com/shared/faces/viewspots.jsp?glId=${FEED_ID}`, FEED_ID],
  ['spot', `https://api.findmespot.com/public/feed/${FEED_ID}/message.xml`, FEED_ID],
  ['ogn', '11:a2f3', '11A2F3'],
  ['ogn', 'FNT11A2F3', '11A2F3'],
  ['ogn', 'FLR 11A2F3', '11A2F3'],
  ['ogn', 'ogn11a2f3', 'OGN11A2F3'],
  ['tracker', 'TRK-0042', 'TRK-0042'],
])('parses the %s identifier %s', (type, text, expectedId) => {
  expect(parseDeviceId(type, text)).toBe(expectedId);
});

test.each([
  ['inreach', 'https://live.garmin.com/Anna42'],
  ['inreach', 'https://pilots.example/Anna42'],
  ['inreach', 'https://share.garmin.com/../Anna42'],
  ['spot', 'https://maps.findmespot.com/s/AB12'],
  ['ogn', '11A2F'],
  ['tracker', ''],
])('rejects the %s identifier "%s"', (type, deviceId) => {
  const { error } = trackerPairingSchema.safeParse({ type, deviceId });

  expect(error.issues).toMatchObject([{ path: ['deviceId'] }]);
});
