import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, launchApp, openTab, pressButton } from '../../../../../test/support/app';
import { createLogbookWriter } from '../../../../../test/support/logbook';

async function openProfile(addRecords) {
  const { phone } = await launchApp();
  phone.services.clock.setTime(new Date(2026, 4, 2, 12).getTime());
  await act(async () => addRecords?.(createLogbookWriter(phone.services, phone.account.data)));
  await openTab('Profile');
}

async function openEquipment(addRecords) {
  await openProfile(addRecords);
  await pressButton(/Equipment/);
}

function addOverdueReserve({ addItem }) {
  addItem('reserve', { model: 'SQR 120', repackDueAt: '2026-04-01', repackIntervalMonths: 12 });
}

test('adds a wing with its earlier use', async () => {
  await openEquipment();
  await pressButton('Add equipment');

  await enterText('Model', 'Delta 4');
  await enterText('Earlier hours', '12,5');
  await enterText('Earlier flights', '20');
  await pressButton('Save');

  expect(await screen.findByText('12 h 30 · 20 flights')).toBeOnTheScreen();
});

test('adds a reserve after invalid text in a field of another kind', async () => {
  await openEquipment();
  await pressButton('Add equipment');
  await enterText('Model', 'SQR 120');
  await enterText(/^Trim speed/, 'fast');

  await pressButton('Kind: Wing');
  await pressButton('Reserve');
  await pressButton('Next repack due: set date');
  await enterText('Next repack due', '2026-09-01');
  await pressButton('Save');

  expect(await screen.findByText('Repack due 1 Sep 2026')).toBeOnTheScreen();
});

test('a retired wing keeps its hours', async () => {
  await openEquipment(({ addItem, addFlight }) =>
    addFlight('2026-05-01', { equipmentId: addItem('wing', { model: 'Delta 4' }) }),
  );
  await pressButton(/Delta 4/);

  fireEvent(await screen.findByLabelText('Retired'), 'valueChange', true);
  await pressButton('Save');

  expect(await screen.findByText('Wing · 1 h 00 · 1 flight')).toBeOnTheScreen();
});

test('deletes an item that no flight names', async () => {
  await openEquipment(addOverdueReserve);
  await pressButton(/SQR 120/);

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(await screen.findByText('No equipment yet')).toBeOnTheScreen();
});

test('warns of an overdue reserve', async () => {
  await openProfile(addOverdueReserve);

  expect(await screen.findByText('Reserve repack overdue: SQR 120.')).toBeOnTheScreen();
});

test('"Repacked today" sets the due date one interval ahead', async () => {
  await openEquipment(addOverdueReserve);

  await pressButton('Repacked today');

  expect(await screen.findByText('Repack due 2 May 2027')).toBeOnTheScreen();
});

test('"Undo repack" restores the due date', async () => {
  await openEquipment(addOverdueReserve);
  await pressButton('Repacked today');

  await pressButton('Undo repack');

  expect(await screen.findByText('Repack overdue since 1 Apr 2026')).toBeOnTheScreen();
});
