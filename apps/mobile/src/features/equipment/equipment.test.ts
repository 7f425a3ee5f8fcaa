import { expect, test } from 'vitest';

import { createOfflinePilot } from '../../../../../test/support/logbook';
import { getLastUsedEquipment, getWingPerformance, suggestEquipment } from './equipment';

test('defaults to the equipment of the newest flight that names a wing', () => {
  const { data, addItem, addFlight } = createOfflinePilot();
  const [oldWingId, equipmentId] = [addItem('wing'), addItem('wing')];
  const [, harnessId] = [addItem('harness'), addItem('harness')];
  addFlight('2026-05-02', { equipmentId, harnessId });
  addFlight('2026-05-01', { equipmentId: oldWingId });
  addFlight('2026-05-03');

  expect(getLastUsedEquipment(data)).toEqual({
    equipmentId,
    harnessId,
    reserveId: null,
    motorId: null,
  });
});

test('replaces retired equipment with the only item of its kind', () => {
  const { data, addItem, addFlight } = createOfflinePilot();
  addFlight('2026-05-02', {
    equipmentId: addItem('wing', { retired: true }),
    reserveId: addItem('reserve', { retired: true }),
  });
  const expected = { equipmentId: addItem('wing'), reserveId: addItem('reserve') };

  expect(getLastUsedEquipment(data)).toMatchObject(expected);
});

test.each([
  ['para', false],
  ['paramotor', true],
])('for a %s wing, the only motor is a default: %s', (wingClass, isDefault) => {
  const { data, addItem } = createOfflinePilot();
  addItem('wing', { wingClass });
  const motorId = addItem('motor');

  expect(getLastUsedEquipment(data).motorId).toBe(isDefault ? motorId : null);
});

test('suggests the last-used harness for a file that names the last-used wing', () => {
  const { data, addItem, addFlight } = createOfflinePilot();
  const lastUsed = {
    equipmentId: addItem('wing', { model: 'Delta 4' }),
    harnessId: addItem('harness'),
  };
  addFlight('2026-05-02', lastUsed);

  expect(suggestEquipment(data, 'OZONE Delta 4')).toMatchObject(lastUsed);
});

test('suggests only the wing for a file that names an earlier wing', () => {
  const { data, addItem, addFlight } = createOfflinePilot();
  const equipmentId = addItem('wing', { model: 'Alpha 6' });
  addFlight('2026-05-02', { equipmentId: addItem('wing'), harnessId: addItem('harness') });

  expect(suggestEquipment(data, 'Advance Alpha 6')).toEqual({ equipmentId });
});

test("a new wing has the performance of the pilot's class", () => {
  const { data, addItem } = createOfflinePilot();
  data.profile.update({ wingClass: 'hang' });

  const wing = data.equipment.get(addItem('wing'));

  expect(wing).toMatchObject({ wingClass: 'hang', trimSpeedKmh: 45, sinkRateMps: 1.1 });
});

test("a wing's own performance replaces that of its class", () => {
  const { data, addItem } = createOfflinePilot();

  const performance = getWingPerformance(data, addItem('wing', { trimSpeedKmh: 41 }));

  expect(performance).toEqual({ trimSpeedKmh: 41, sinkRateMps: 1.2 });
});
