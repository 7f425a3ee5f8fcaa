import type { TrackerErrorCode, TrackerType } from '@flight-logger/contract';

interface TrackerText {
  name: string;
  summary: string;
  setupSteps: string[];
  /** Absent for a type that needs no identifier. */
  field?: { label: string; placeholder: string };
  limitations: string;
}

export const TEXT_BY_TRACKER_TYPE: Record<TrackerType, TrackerText> = {
  inreach: {
    name: 'Garmin inReach',
    summary: 'By satellite, through MapShare',
    setupSteps: [
      'In your Garmin Explore account, turn on MapShare, without a password.',
      'Paste your MapShare link below.',
      'Start tracking on the inReach at takeoff, not before the drive up.',
    ],
    field: { label: 'MapShare link', placeholder: 'share.garmin.com/YourName' },
    limitations:
      'An SOS on the inReach also alerts your retrieve members. Messages can take 5 minutes or more to get here. Anyone who knows the link can follow you on Garmin’s site, whatever your settings here.',
  },
  spot: {
    name: 'SPOT',
    summary: 'By satellite, through your feed',
    setupSteps: [
      'In your SPOT account, create an XML feed, without a password.',
      'Paste its ID or its link below.',
      'Start tracking on the SPOT at takeoff, not before the drive up.',
    ],
    field: { label: 'Feed ID or link', placeholder: '' },
    limitations:
      'Help sends an SOS to your retrieve members, and Check-in tells them that you have landed safely. The SOS button goes to SPOT’s rescue service and may never show here. Messages can take 3 minutes or more to get here.',
  },
  ogn: {
    name: 'FANET or FLARM',
    summary: 'Through the Open Glider Network',
    setupSteps: [
      'Find the FANET or FLARM address in your instrument’s settings.',
      'Register it at ddb.glidernet.org, and allow both tracking and identification.',
      'Enter the address below. For an OGN tracker, put OGN in front of it.',
    ],
    field: { label: 'Address', placeholder: '11A2F3' },
    limitations:
      'Works only in range of a ground station. FANET’s “landed well”, “need a ride” and distress call reach your retrieve members. These positions are live only and never enter your logbook. Data from the Open Glider Network (ODbL).',
  },
  osmand: {
    name: 'Tracker app',
    summary: 'OsmAnd, Traccar Client and others',
    setupSteps: [
      'Tap Pair to get a server address and a secret token.',
      'Enter them in any app or device that supports the OsmAnd protocol.',
    ],
    limitations: 'The app or device needs its own data connection.',
  },
  tracker: {
    name: 'Other tracker',
    summary: 'A device that posts to this server',
    setupSteps: [
      'Enter the ID that your device sends.',
      'Tap Pair to get the server address for the device’s settings.',
    ],
    field: { label: 'Device ID', placeholder: 'TRK-0042' },
    limitations: 'The device needs its own data connection.',
  },
};

export const MESSAGE_BY_TRACKER_ERROR: Record<TrackerErrorCode, string> = {
  feed_not_found: 'This link was not found. Check that it is still shared, or pair the right one.',
  feed_protected: 'This link has a password or is not shared. Share it without a password.',
  feed_unreadable: 'Its messages could not be read. Check that it is shared without a password.',
  provider_unavailable: 'The tracker’s service is not answering. We keep trying.',
  provider_rate_limited: 'The tracker’s service has asked us to wait. Messages will arrive late.',
  ogn_not_registered:
    'Not shown to anyone. Register it at ddb.glidernet.org and allow tracking and identification. That takes about 30 minutes to apply.',
  ogn_privacy_flag: 'Not shown to anyone. Turn off stealth and no-track mode on the device.',
  future_dated: 'Its clock is ahead, so its positions are ignored. Set it to the correct UTC time.',
};
