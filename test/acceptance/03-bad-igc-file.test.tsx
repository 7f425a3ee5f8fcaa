import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { launchApp, pressButton } from '../support/app';
import { createIgcText } from '../support/importFiles';
import { pickImportFiles } from '../support/importScreen';

test('names the missing HFDTE header and saves nothing', async () => {
  const { phone } = await launchApp();
  const text = createIgcText().replace(/HFDTE.*\r\n/, '');

  await pickImportFiles(phone, createExternalFile('flight.igc', text));

  expect(await screen.findByText(/HFDTE header is missing/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await pressButton('Close');
  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
});
