import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import {
  createPhone,
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  waitForTextRemoval,
} from '../../../../../test/support/app';
import { createLogbookWriter } from '../../../../../test/support/logbook';
import { createPilot } from '../../../../../test/support/pilots';

async function openLogbook(addRecords) {
  const { pilot, phone } = await launchApp();
  await act(async () =>
    addRecords?.(createLogbookWriter(phone.services, phone.account.data), phone),
  );
  await openTab('Logbook');
  return { pilot, phone };
}

function addTwoYears({ addFlight }) {
  addFlight('2024-08-10', { siteName: 'Planfait' });
  addFlight('2025-05-02', { siteName: 'Saint-André' });
  addFlight('2025-05-03', { siteName: 'Semnoz' });
}

async function enterManualFlight() {
  await pressButton('Add flights');
  await pressButton('Enter by hand');
  await enterText('Date', '2019-07-14');
  await enterText('Airtime minutes', '45');
  await enterText(/^Distance \(km/, '12,5');
}

test('offers a retry when the first download of the logbook fails', async () => {
  const pilot = await createPilot(await getServer());
  const phone = await createPhone();
  phone.services.network.setOnline(false);
  phone.runtime.session.signIn(pilot.email, pilot.tokens);
  renderApp(phone);

  await openTab('Logbook');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('heads each month with its totals', async () => {
  await openLogbook(addTwoYears);

  expect(await screen.findByText('2 flights · 2 h 00')).toBeOnTheScreen();
});

test('marks a duplicate that does not count', async () => {
  await openLogbook(({ addFlight }) => [addFlight('2025-05-02'), addFlight('2025-05-02')]);

  expect(await screen.findAllByText(/^Not in totals/)).toHaveLength(1);
});

test('combines the search text with a filter', async () => {
  await openLogbook(addTwoYears);
  await pressButton('Search flights');

  await enterText('Search takeoffs, notes, wings', 'ai');
  await pressButton('Year: All');
  await pressButton('2025');

  expect(await screen.findByLabelText('Found: 1 flight')).toBeOnTheScreen();
  expect(screen.getByText('Saint-André')).toBeOnTheScreen();
});

test('charts an earlier year by month', async () => {
  await openLogbook(addTwoYears);
  await pressButton('Stats', 'radio');

  await pressButton('Previous year');

  expect(
    await screen.findByLabelText(/^Hours by month.* May 0, Jun 0, Jul 0, Aug 1/),
  ).toBeOnTheScreen();
});

test('a personal best opens its flight', async () => {
  await openLogbook((_writer, phone) => phone.saveFlight());
  await pressButton('Stats', 'radio');

  await pressButton(/Free distance/);

  expect(await screen.findByText('Free distance best')).toBeOnTheScreen();
});

test('a first flight sums up most of its bests in one tag', async () => {
  await openLogbook((_writer, phone) => phone.saveFlight());
  await pressButton('Stats', 'radio');

  await pressButton(/Free distance/);

  expect(await screen.findByText(/^\d more bests$/)).toBeOnTheScreen();
});

test('deleting the flight locks its badge again', async () => {
  const { phone } = await openLogbook(({ addFlight }) => addFlight('2025-05-02'));
  const { flights } = phone.account.data;
  await pressButton('Badges', 'radio');
  await screen.findByLabelText(/^First flight: Earned/);

  act(() => flights.delete(flights.getAll()[0].id));

  expect(await screen.findByLabelText(/^First flight: Locked/)).toBeOnTheScreen();
});

test('a manual flight reaches a second phone', async () => {
  const { pilot, phone } = await openLogbook();
  await enterManualFlight();

  await pressButton('Save');

  await screen.findByLabelText('Free distance: 12.5 km');
  await act(() => phone.account.synchronize());
  expect((await createPhone(pilot)).account.data.flights.getAll()).toMatchObject([
    { source: 'manual', localDate: '2019-07-14', durationMs: 2_700_000, freeDistanceM: 12_500 },
  ]);
});

test('edits the distance of a manual flight', async () => {
  await openLogbook(addTwoYears);
  await pressButton(/Semnoz/);
  await pressButton(/^Edit/);

  await enterText(/^Distance \(km/, '33');
  await pressButton('Save');

  expect(await screen.findByLabelText('Free distance: 33.0 km')).toBeOnTheScreen();
});

test('does not ask about an overlap again when the times of a manual flight are unchanged', async () => {
  await openLogbook(({ addFlight }) => {
    addFlight('2025-05-02', { siteName: 'Semnoz' });
    addFlight('2025-05-02');
  });
  await pressButton(/Semnoz/);
  await pressButton(/^Edit/);

  await enterText(/^Distance \(km/, '33');
  await pressButton('Save');

  expect(await screen.findByLabelText('Free distance: 33.0 km')).toBeOnTheScreen();
});

test('consecutive manual flights do not overlap', async () => {
  await openLogbook();
  await enterManualFlight();
  await pressButton('Save and add another');
  await screen.findByText('1 flight saved.');

  await enterText('Airtime minutes', '15');
  await pressButton('Save and add another');
  await screen.findByText('2 flights saved.');
  await pressButton('Close');

  expect(await screen.findByText('2 flights · 1 h 00')).toBeOnTheScreen();
});

test('asks before saving a manual flight that overlaps another', async () => {
  await openLogbook();
  await enterManualFlight();
  await pressButton('Save and add another');
  await screen.findByText('1 flight saved.');

  await enterText('Takeoff time', '12:30');
  await enterText('Airtime minutes', '15');
  await pressButton('Save');

  expect(await screen.findByText(/already have a flight from 12:00 to 12:45/)).toBeOnTheScreen();
});

test('a wing added inside the form becomes the wing of the flight', async () => {
  await openLogbook();
  await enterManualFlight();

  await pressButton('Add a wing');
  await enterText('Model', 'Delta 4');
  await pressButton('Save wing');

  await waitForTextRemoval('New wing');
  expect(screen.getByLabelText('Wing: Delta 4')).toBeOnTheScreen();
});

test('the distance unit applies to the totals', async () => {
  await openLogbook(addTwoYears);
  await openTab('Profile');
  await pressButton(/Settings/);

  await pressButton('mi', 'radio');

  expect(await screen.findByLabelText('Distance: 12.4 mi', { hidden: true })).toBeOnTheScreen();
});

test('a manual flight starts with the default visibility', async () => {
  await openLogbook(({ data }) => data.settings.update({ defaultVisibility: 'friends' }));

  await enterManualFlight();

  expect(screen.getByRole('radio', { name: 'Friends' })).toBeChecked();
});
