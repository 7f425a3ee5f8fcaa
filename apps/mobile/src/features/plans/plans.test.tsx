import { parseXctsk, writeCompressedXctskQr, writeXctskFile } from '@flight-logger/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createExternalFile } from '../../../../../dev/fakes/fakeExternalFiles';
import { FakeQrScanner } from '../../../../../dev/fakes/FakeQrScanner';
import { playTrack } from '../../../../../dev/fakes/playTrack';
import { createStraightTrack } from '../../../../../dev/simulator';
import {
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
  waitForTextRemoval,
} from '../../../../../test/support/app';
import { createPilot } from '../../../../../test/support/pilots';
import {
  createPlan,
  PLAN_DETAILS,
  RACE_TASK,
  STRAIGHT_TASK,
} from '../../../../../test/support/plans';
import { createSite } from '../../../../../test/support/sites';

async function tapMap({ lat, lon }) {
  fireEvent(await screen.findByLabelText('Task map'), 'press', {
    position: { lat, lon },
    features: [],
  });
}

async function drawTask() {
  const { phone } = await launchApp();
  await pressButton('Plan');
  for (const turnpoint of STRAIGHT_TASK.turnpoints) {
    await tapMap(turnpoint);
  }
  return phone;
}

async function savePlan(phone) {
  await pressButton('Save plan');
  await pressButton('Save');
  await screen.findByText('Fly this plan');
  return phone.account.data.plans.getAll()[0];
}

async function launchWithPlan(task = STRAIGHT_TASK) {
  const { phone } = await launchApp();
  act(
    () => void phone.account.data.plans.createPlan({ ...PLAN_DETAILS, date: '2199-01-01' }, task),
  );
  return phone;
}

describe('planner', () => {
  test('optimises again as a radius is typed', async () => {
    await drawTask();
    await pressButton(/Point C/);

    await enterText('Radius (m)', '2000');

    expect(screen.getByText('18.0 km optimised')).toBeOnTheScreen();
  });

  test('keeps the previous radius when the typed one passes the limit', async () => {
    await drawTask();
    await pressButton(/Point C/);

    await enterText('Radius (m)', '2000');
    await enterText('Radius (m)', '20000');

    expect(screen.getByText('Enter 100 to 10000 m.')).toBeOnTheScreen();
    expect(screen.getByText('19.6 km optimised')).toBeOnTheScreen();
  });

  test('moves the selected turnpoint to a tap', async () => {
    await drawTask();
    await pressButton(/Point A/);

    await tapMap(STRAIGHT_TASK.turnpoints[1]);

    expect(screen.getByText('9.6 km optimised')).toBeOnTheScreen();
  });

  test('undoes a typed name in one step', async () => {
    await drawTask();
    await pressButton(/Point B/);
    await enterText('Turnpoint 2 name', 'R');
    await enterText('Turnpoint 2 name', 'Ridge');

    await pressButton('Undo');

    expect(screen.getByText('Point B')).toBeOnTheScreen();
  });

  test('does not save a triangle with two turnpoints', async () => {
    await drawTask();
    await pressButton('Triangle', 'radio');

    await pressButton(/Point B/);
    await pressButton('Remove turnpoint');

    expect(screen.getByRole('button', { name: 'Save plan' })).toBeDisabled();
  });

  test('adds a takeoff as a turnpoint', async () => {
    const { pilot } = await launchApp();
    await createSite(pilot, { name: 'Planfait', lat: 45.85, lon: 6.22 });
    await pressButton('Plan');

    await pressButton('Choose from takeoffs');
    await pressButton(/Planfait/);

    expect(await screen.findByLabelText('Turnpoint 1: Planfait')).toBeOnTheScreen();
  });

  test('does not publish after the pilot backs out of publishing', async () => {
    const phone = await drawTask();
    await pressButton('Publish route');
    await pressButton('Back');

    expect((await savePlan(phone)).published).toBe(false);
  });

  test('publishes a route', async () => {
    await drawTask();

    await pressButton('Publish route');
    await pressButton('Save and publish');
    await screen.findByText('Fly this plan');

    expect(screen.getByLabelText('Publish as a route')).toBeChecked();
  });
});

describe('plans and routes', () => {
  test('keeps a change from another device to a field that the pilot did not edit', async () => {
    const phone = await launchWithPlan();
    const { plans } = phone.account.data;
    await pressButton(/Sunday/);
    await pressButton('Edit plan');
    await pressButton('Goal', 'radio');

    act(() => plans.update(plans.getAll()[0].id, { name: 'Monday' }));

    expect(await savePlan(phone)).toMatchObject({ name: 'Monday', type: 'goal' });
  });

  test('deletes a plan', async () => {
    const phone = await launchWithPlan();
    await pressButton(/Sunday/);

    await pressButton('Delete plan');
    await pressButton('Delete');
    await screen.findByText('No flights yet');

    expect(phone.account.data.plans.getAll()).toEqual([]);
  });

  test("copies another pilot's route as a private plan", async () => {
    await createPlan(await createPilot(await getServer()), { name: 'Classic', published: true });
    const { phone } = await launchApp();
    await openTab('Explore');
    await pressButton('Routes', 'radio');
    await pressButton(/Classic/);

    await pressButton('Copy as a plan');
    await screen.findByText('Fly this plan');

    expect(phone.account.data.plans.getAll()).toMatchObject([
      { ...STRAIGHT_TASK, name: 'Classic', published: false },
    ]);
  });
});

describe('XCTrack tasks', () => {
  async function openImport(views) {
    const { phone } = await launchApp(views);
    await pressButton('Plan');
    await pressButton('Import a task');
    return phone;
  }

  test('saves a scanned race unchanged', async () => {
    const phone = await openImport();

    await enterText('Scanned text', writeCompressedXctskQr(RACE_TASK));

    expect(await savePlan(phone)).toMatchObject(RACE_TASK);
  });

  test("loads today's race in place of the loaded plan", async () => {
    const phone = await openImport();
    const { pilotId, data } = phone.account;
    const navigation = phone.runtime.taskNavigation.getPilotNavigation(pilotId);
    act(() => navigation.loadPlan(data.plans.createPlan(PLAN_DETAILS, STRAIGHT_TASK)));
    await enterText('Scanned text', writeCompressedXctskQr(RACE_TASK));

    await savePlan(phone);

    expect(navigation.store.getState().loadedTask.task).toEqual(RACE_TASK);
  });

  test('postpones every gate with the first', async () => {
    const phone = await openImport();
    // Colombia is at UTC-5 all year.
    const turnpoints = RACE_TASK.turnpoints.map((turnpoint) => ({
      ...turnpoint,
      lat: turnpoint.lat - 41,
      lon: -76,
    }));
    const race = { ...RACE_TASK.race, gateTimes: ['17:00:00Z', '17:15:00Z'] };
    await enterText('Scanned text', writeCompressedXctskQr({ ...RACE_TASK, turnpoints, race }));

    await enterText('Start gate', '12:20');

    expect((await savePlan(phone)).race.gateTimes).toEqual(['17:20:00Z', '17:35:00Z']);
  });

  test('explains a QR code that is not a task', async () => {
    await openImport();

    await enterText('Scanned text', 'Lunch menu');

    expect(await screen.findByText(/not an XCTrack task/)).toBeOnTheScreen();
  });

  test('imports a file when the camera is denied', async () => {
    const qrScanner = new FakeQrScanner();
    qrScanner.isPermissionGranted = false;
    const phone = await openImport({ qrScanner });
    await screen.findByText('No access to the camera');
    phone.services.externalFiles.selectedFiles = [
      createExternalFile('Task 3.xctsk', writeXctskFile(RACE_TASK)),
    ];

    await pressButton('Open an .xctsk file');

    expect(await savePlan(phone)).toMatchObject({ ...RACE_TASK, name: 'Task 3' });
  });

  test('shares a plan as a file', async () => {
    const { services } = await launchWithPlan(RACE_TASK);
    await pressButton(/Sunday/);
    await pressButton('Share task');

    await pressButton('Share .xctsk file');

    const bytes = await services.fileStore.readBytes(services.system.sharedFiles[0].path);
    expect(parseXctsk(new TextDecoder().decode(bytes))).toEqual(RACE_TASK);
  });
});

describe('flight computer', () => {
  /** Loads the task while standing at its first turnpoint, and stops the clock at 10:45:00 UTC. */
  async function loadAtTakeoff(task) {
    const { services } = await launchWithPlan(task);
    const nowMs = Date.parse('2026-05-02T10:45:00Z');
    await pressButton('Record');
    await pressButton('Task');
    await pressButton(/Sunday/);
    const start = { ...task.turnpoints[0], altM: 950 };
    const points = createStraightTrack({
      start,
      startMs: nowMs - 5000,
      durationMs: 5000,
      speedKmh: 0,
    });
    await act(() => playTrack(services, points));
    jest.spyOn(services.clock, 'getTimeMs').mockReturnValue(nowMs + 500);
  }

  test('counts down to the start gate before takeoff', async () => {
    await loadAtTakeoff(RACE_TASK);

    expect(await screen.findByLabelText('Start opens in: 0:15:00')).toBeOnTheScreen();
  });

  test('shows the remaining distance before the start gate opens', async () => {
    await loadAtTakeoff(RACE_TASK);

    // The route runs straight south, over 0.15° of latitude.
    expect(await screen.findByLabelText('Remaining: 16.7 km')).toBeOnTheScreen();
  });

  test('shows the time until the deadline', async () => {
    await loadAtTakeoff({ ...RACE_TASK, race: { ...RACE_TASK.race, deadlineTime: '16:00:00Z' } });

    await pressButton('Task');

    expect(await screen.findByText('Deadline in 5 h 15')).toBeOnTheScreen();
  });

  test('steps to the next turnpoint', async () => {
    await loadAtTakeoff(STRAIGHT_TASK);

    await pressButton('Task');
    await pressButton('Next turnpoint');

    expect(await screen.findByLabelText('Next: Lake (3 of 3): 19.6 km')).toBeOnTheScreen();
  });

  test('unloads the plan', async () => {
    await loadAtTakeoff(STRAIGHT_TASK);
    await screen.findByLabelText('Remaining: 19.6 km');

    await pressButton('Task');
    await pressButton('Unload plan');
    await waitForTextRemoval('Remaining');

    const { sources } = screen.getByLabelText('Moving map').props;
    expect(sources.map(({ id }) => id)).not.toContain('task-cylinders');
  });
});

test("Near me moves a new pilot's empty planner to the phone's position", async () => {
  const { phone } = await launchApp();
  phone.services.location.access = 'denied';
  await pressButton('Plan');
  await screen.findByText('Start where you are.');
  Object.assign(phone.services.location, { access: 'granted', position: { lat: 44, lon: 6 } });

  await pressButton('Near me');

  await waitFor(() => {
    const { south, north } = screen.getByLabelText('Task map').props.camera.bounds;
    expect((south + north) / 2).toBeCloseTo(44);
  });
});
