import { renderHookAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { externalFiles, useIncomingFileUrls } from './externalFiles';

jest.mock('expo-file-system', () => ({
  File: function MockFile(uri) {
    return { uri, name: uri.split('/').at(-1) };
  },
}));

function startActivity(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  return renderHookAsync(useIncomingFileUrls);
}

test('receives the file of a second Android activity in the same process', async () => {
  const firstActivity = await startActivity('content://files/first.igc');
  await firstActivity.unmountAsync();

  await startActivity('content://files/second.igc');

  expect(externalFiles.incoming.getState().file.name).toBe('second.igc');
});
