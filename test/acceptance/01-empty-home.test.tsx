import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app';

test('a new account\'s Home says "No flights yet" and offers Record, Import and Plan', async () => {
  await launchApp();

  expect(await screen.findByText('No flights yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Plan' })).toBeVisible();
});
