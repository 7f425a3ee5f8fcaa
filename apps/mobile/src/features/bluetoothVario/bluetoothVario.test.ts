import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS, parseIgc } from '@flight-logger/core';
import { describe, expect, test, vi } from 'vitest';

import { SIMULATED_HEADSET, SIMULATED_VARIO } from '../../../../../dev/fakes/fakeBluetooth';
import { createStraightTrack } from '../../../../../dev/simulator';
import { startRecordingPhone } from '../../../../../test/support/recordingPhone';
import { getFlightReadings } from '../flightComputer/flightReadings';
import { describeLink } from './linkDescription';

const GPS_TRACK = createStraightTrack({ durationMs: 3 * MINUTE_MS, speedKmh: 36 });
const BAROMETER_TRACK = GPS_TRACK.map((point) => ({ ...point, baroAltM: 900 }));

async function startPairedPhone(device = SIMULATED_VARIO) {
  const phone = await startRecordingPhone();
  phone.runtime.bluetoothVario.pairing.setState({ device });
  await setImmediate();
  return phone;
}

function getAltimeter({ runtime, recording }) {
  return getFlightReadings(runtime, recording).altimeter;
}

function getDescription({ runtime, services }) {
  return describeLink(runtime.bluetoothVario.link, services.clock.getTimeMs());
}

/** Flies level with the vario off for the second minute. Returns each second's reading and tone. */
async function flyWithDropout(phone, track) {
  phone.runtime.recorder.preferences.setState({ soundMode: 'climbAndSink' });
  const samples = [];
  for (const [index, point] of track.entries()) {
    phone.services.bluetooth.setVarioOn(index < 60 || index >= 120);
    await phone.playTrack([point]);
    samples.push({ ...getAltimeter(phone), tone: phone.services.varioAudio.tone });
  }
  return samples;
}

async function readPressureAltitudesM({ services, recording }) {
  const text = new TextDecoder().decode(await services.fileStore.readBytes(recording.file.path));
  return new Set(parseIgc(text).points.map(({ baroAltM }) => baroAltM));
}

describe.each([
  ['barometer', BAROMETER_TRACK],
  ['gps', GPS_TRACK],
])('with %s as the fallback, a dropout', (fallbackSource, track) => {
  test('changes the source and changes it back', async () => {
    const samples = await flyWithDropout(await startPairedPhone(), track);

    expect([59, 65, 130].map((index) => samples[index].source)).toEqual([
      'bluetooth',
      fallbackSource,
      'bluetooth',
    ]);
  });

  test('does not change the altitude', async () => {
    const samples = await flyWithDropout(await startPairedPhone(), track);

    expect(new Set(samples.slice(10).map(({ altitudeM }) => Math.round(altitudeM)))).toEqual(
      new Set([950]),
    );
  });

  test('plays no tone', async () => {
    const samples = await flyWithDropout(await startPairedPhone(), track);

    expect(samples.filter(({ tone }) => tone)).toEqual([]);
  });
});

describe('readings', () => {
  test('a climb that only the vario measures plays the climb tone', async () => {
    const phone = await startPairedPhone();
    phone.runtime.recorder.preferences.setState({ soundMode: 'climb' });
    await phone.playTrack(GPS_TRACK.slice(0, 30));

    for (let tenthCount = 1; tenthCount <= 30; tenthCount++) {
      phone.services.clock.advanceTime(100);
      phone.services.bluetooth.emitAltitude(950 + 0.2 * tenthCount);
    }

    expect(phone.services.varioAudio.tone).toMatchObject({ kind: 'climb' });
  });

  test('a sentence with a bad checksum gives no reading', async () => {
    const phone = await startPairedPhone();

    phone.services.bluetooth.emitText('$LK8EX1,90000,99999,9999,99,1064,*00\r\n');

    expect(getAltimeter(phone)).toBeUndefined();
    expect(getDescription(phone)).toMatch(/no readings/);
  });

  test("the file has the vario's pressure altitude if the phone has no barometer", async () => {
    const phone = await startPairedPhone();

    await phone.playTrack(GPS_TRACK);

    expect(await readPressureAltitudesM(phone)).toEqual(new Set([975]));
  });

  test('the file never mixes two pressure sensors', async () => {
    const phone = await startPairedPhone();

    await flyWithDropout(phone, BAROMETER_TRACK);

    expect(await readPressureAltitudesM(phone)).toEqual(new Set([900]));
  });
});

describe('connection', () => {
  test('returns when Bluetooth is turned on again', async () => {
    const { services } = await startPairedPhone();
    services.bluetooth.setState('off');

    services.bluetooth.setState('on');

    expect(services.bluetooth.isConnected).toBe(true);
  });

  test('returns with a recording that resumes after a restart', async () => {
    const phone = await startPairedPhone();

    phone.restart();
    await phone.playTrack(GPS_TRACK.slice(0, 20));

    expect(getAltimeter(phone).source).toBe('bluetooth');
  });

  test('is attempted at most three times in 5 s', async () => {
    const phone = await startRecordingPhone();
    phone.services.bluetooth.shouldRejectConnections = true;

    phone.runtime.bluetoothVario.pairing.setState({ device: SIMULATED_VARIO });
    await phone.playTrack(GPS_TRACK.slice(0, 3));

    expect(phone.services.bluetooth.connectCount).toBe(3);
  });

  test('is retried by later fixes after repeated failures', async () => {
    const phone = await startRecordingPhone();
    phone.services.bluetooth.shouldRejectConnections = true;
    phone.runtime.bluetoothVario.pairing.setState({ device: SIMULATED_VARIO });
    await setImmediate();

    phone.services.bluetooth.shouldRejectConnections = false;
    await phone.playTrack(GPS_TRACK.slice(0, 10));

    expect(getDescription(phone)).toBe('Connected · battery 64%');
  });

  test('is replaced after 15 s without a packet', async () => {
    const phone = await startPairedPhone();
    phone.services.bluetooth.emitText = () => {};

    await phone.playTrack(GPS_TRACK.slice(0, 20));

    expect(phone.services.bluetooth.connectCount).toBe(2);
  });

  test('is not retried with a device that is not a vario', async () => {
    const phone = await startPairedPhone(SIMULATED_HEADSET);

    await phone.playTrack(GPS_TRACK);

    expect(phone.services.bluetooth.connectCount).toBe(1);
    expect(getDescription(phone)).toMatch(/not a vario/);
  });

  test('ends with the recording', async () => {
    const phone = await startPairedPhone();
    await phone.playTrack(GPS_TRACK);

    await phone.stopRecording();

    expect(phone.services.bluetooth.isConnected).toBe(false);
  });

  test('requests no permission if nothing is paired', async () => {
    const phone = await startRecordingPhone();
    const requestAccess = vi.spyOn(phone.services.bluetooth, 'requestAccess');

    phone.restart();

    expect(requestAccess).not.toHaveBeenCalled();
  });
});
