import type { ViewCapture } from '../../apps/mobile/src/services/viewCapture';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export const fakeViewCapture: ViewCapture = {
  capturePng: async () => new Uint8Array(PNG_SIGNATURE),
};
