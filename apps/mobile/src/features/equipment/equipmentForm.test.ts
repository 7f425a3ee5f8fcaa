import { getDefaultEquipmentFields } from '@flight-logger/contract';
import { expect, test } from 'vitest';

import { createEquipmentFormSchema, getEquipmentFormValues } from './equipmentForm';

const UNITS = { distance: 'mi', altitude: 'ft', speed: 'mph', vario: 'fpm' };
const WING = { ...getDefaultEquipmentFields('wing'), model: 'Delta 4' };

function parseForm(values, fields = WING) {
  return createEquipmentFormSchema(UNITS).safeParse({
    ...getEquipmentFormValues(fields, UNITS),
    ...values,
  });
}

test("converts performance from the pilot's units", () => {
  const { data } = parseForm({ trimSpeedKmh: '25', sinkRateMps: '200' });

  expect(data).toMatchObject({
    trimSpeedKmh: expect.closeTo(40.23),
    sinkRateMps: expect.closeTo(1.016),
  });
});

test('accepts a decimal comma', () => {
  expect(parseForm({ priorHours: '12,5' }).data.priorHours).toBe(12.5);
});

test('default performance follows a change of class', () => {
  expect(parseForm({ wingClass: 'hang' }).data).toMatchObject({
    trimSpeedKmh: 45,
    sinkRateMps: 1.1,
  });
});

test('a stored value at its limit survives the unit conversion', () => {
  expect(parseForm({}, { ...WING, trimSpeedKmh: 150 }).data.trimSpeedKmh).toBe(150);
});

test('keeps only the values of the chosen kind', () => {
  expect(parseForm({ kind: 'reserve' }).data).toMatchObject({
    wingClass: null,
    trimSpeedKmh: null,
    repackIntervalMonths: 6,
  });
});

test.each([
  [{ priorHours: '1,500' }, 'Enter a number such as 12.5, without a thousands separator.'],
  [{ priorFlightCount: '2.5' }, 'Enter a whole number.'],
  [{ trimSpeedKmh: '5' }, 'Enter a number from 12.43 to 93.21 mph.'],
  [{ model: '' }, 'Enter the model.'],
])('rejects %j', (values, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: Object.keys(values), message }]);
});
