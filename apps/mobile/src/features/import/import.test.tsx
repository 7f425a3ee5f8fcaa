import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createExternalFile } from '../../../../../dev/fakes/fakeExternalFiles';
import {
  createPhone,
  enterText,
  getServer,
  launchApp,
  pressButton,
  renderApp,
} from '../../../../../test/support/app';
import {
  createIgcText,
  createSegmentedIgcText,
  createZipFile,
} from '../../../../../test/support/importFiles';
import { pickImportFiles } from '../../../../../test/support/importScreen';
import { createPilot, TEST_PASSWORD } from '../../../../../test/support/pilots';
import { addEquipment } from '../equipment/equipment';

// An Android content URI gives a name with no extension. The start is that of phone.saveFlight().
const FILE = createExternalFile('1042', createIgcText('2026-05-02T11:00:00Z', 'OZONE Delta 4'));

async function saveAndGetFlights(phone, label = 'Save') {
  await pressButton(label);
  await screen.findByLabelText(/^Total distance/);
  return phone.account.data.flights.getAll();
}

describe('one file', () => {
  test('saves the notes, the default visibility and the wing that the header names', async () => {
    const { phone } = await launchApp();
    const { data } = phone.account;
    const wing = await act(async () => {
      data.settings.update({ defaultVisibility: 'friends' });
      return addEquipment(phone.services, data, { kind: 'wing', make: 'Ozone', model: 'Delta 4' });
    });
    await pickImportFiles(phone, FILE);

    await enterText('Notes', 'Smooth air');

    expect(await saveAndGetFlights(phone)).toMatchObject([
      { source: 'igc', notes: 'Smooth air', visibility: 'friends', equipmentId: wing.id },
    ]);
  });

  test('shows the count and first line of skipped records', async () => {
    const { phone } = await launchApp();
    const text = createIgcText().replace(/B10000[23].*/g, 'B1000');

    await pickImportFiles(phone, createExternalFile('flight.igc', text));

    expect(
      await screen.findByText('Skipped 2 damaged records, starting on line 11.'),
    ).toBeOnTheScreen();
  });

  test('selects the flights and not the drive', async () => {
    const { phone } = await launchApp();

    await pickImportFiles(phone, createExternalFile('day.igc', createSegmentedIgcText()));

    const switches = await screen.findAllByLabelText(/^Include \d/);
    expect(switches.map(({ props }) => props.value)).toEqual([true, true, false]);
  });

  test('saves only the selected flights', async () => {
    const { phone } = await launchApp();
    await pickImportFiles(phone, createExternalFile('day.igc', createSegmentedIgcText()));

    fireEvent((await screen.findAllByLabelText(/^Include \d/))[1], 'valueChange', false);

    expect(await saveAndGetFlights(phone)).toMatchObject([{ startAt: '2026-05-02T10:00:00.000Z' }]);
  });

  test('can be saved after a full disk made the first save fail', async () => {
    const { phone } = await launchApp();
    await pickImportFiles(phone, FILE);
    phone.services.fileStore.isDiskFull = true;
    await pressButton('Save');
    await screen.findByText(/free storage/);

    phone.services.fileStore.isDiskFull = false;

    expect(await saveAndGetFlights(phone)).toHaveLength(1);
  });
});

describe('a duplicate', () => {
  async function saveDuplicate() {
    const { phone } = await launchApp();
    await act(() => phone.saveFlight());
    await pickImportFiles(phone, FILE);
    await pressButton('Save');
    await screen.findByText('Already in your logbook');
    return phone;
  }

  test('is saved after Keep both', async () => {
    const phone = await saveDuplicate();

    expect(await saveAndGetFlights(phone, 'Keep both')).toHaveLength(2);
  });

  test('is not saved after Cancel', async () => {
    const phone = await saveDuplicate();

    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(phone.account.data.flights.getAll()).toHaveLength(1);
  });
});

describe('a file from another app', () => {
  test('is previewed on a cold start', async () => {
    const phone = await createPhone(await createPilot(await getServer()));
    phone.services.externalFiles.incoming.setState({ file: FILE });

    renderApp(phone);

    expect(await screen.findByText('13:00 to 13:10')).toBeOnTheScreen();
  });

  test('is previewed while the import screen is already open', async () => {
    const { phone } = await launchApp();
    await pressButton('Import');

    act(() => phone.services.externalFiles.incoming.setState({ file: FILE }));

    expect(await screen.findByText('13:00 to 13:10')).toBeOnTheScreen();
  });

  test('is previewed after signing in', async () => {
    const pilot = await createPilot(await getServer());
    const phone = await createPhone();
    renderApp(phone);
    act(() => phone.services.externalFiles.incoming.setState({ file: FILE }));

    await enterText('Email', pilot.email);
    await enterText('Password', TEST_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText('13:00 to 13:10')).toBeOnTheScreen();
  });
});

describe('a ZIP', () => {
  const ZIP_FILE = createZipFile({
    'a.igc': createIgcText('2026-05-01T10:00:00Z'),
    'b.igc': createIgcText('2026-05-02T10:00:00Z'),
    'copy.igc': createIgcText('2026-05-02T10:00:00Z'),
    'empty.igc': '',
  });

  test('ends with a summary of imported, duplicate and failed files', async () => {
    const { phone } = await launchApp();
    await pickImportFiles(phone, ZIP_FILE);

    await pressButton('Import all');

    expect(await screen.findByLabelText('Imported: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Failed: 1')).toBeOnTheScreen();
    expect(await screen.findByText(/This file is empty/)).toBeOnTheScreen();
  });

  test('gives two glider names the same new wing if the pilot chooses it for both', async () => {
    const { phone } = await launchApp();
    const zip = createZipFile({
      'a.igc': createIgcText('2026-05-01T10:00:00Z', 'Ozone Delta 4'),
      'b.igc': createIgcText('2026-05-02T10:00:00Z', 'D4'),
    });
    await pickImportFiles(phone, zip);

    await pressButton(/^D4 \(1 file\)/);
    fireEvent.press((await screen.findAllByText('New wing: Ozone Delta 4')).at(-1));
    await pressButton('Import all');

    await screen.findByText('Import finished');
    const { flights, equipment } = phone.account.data;
    const models = flights.getAll().map(({ equipmentId }) => equipment.get(equipmentId).model);
    expect(models).toEqual(['Ozone Delta 4', 'Ozone Delta 4']);
  });

  test('keeps the screen on while it is being read', async () => {
    const { phone } = await launchApp();

    await pickImportFiles(phone, { ...ZIP_FILE, readRange: () => new Promise(() => {}) });

    await screen.findByText('Reading…');
    expect(phone.services.keepAwake.isEnabled).toBe(true);
  });

  test('shows the causes at once if none of its files can be read', async () => {
    const { phone } = await launchApp();

    await pickImportFiles(phone, createZipFile({ '2025.zip': '' }));

    expect(await screen.findByText(/ZIP inside a ZIP/)).toBeOnTheScreen();
  });

  test('announces a badge once', async () => {
    const { phone } = await launchApp();
    await pickImportFiles(phone, ZIP_FILE);

    await pressButton('Import all');

    expect(await screen.findAllByText(/First flight/)).toHaveLength(1);
  });
});
