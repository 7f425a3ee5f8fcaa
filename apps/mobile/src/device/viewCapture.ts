import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../services/viewCapture';

export const viewCapture: ViewCapture = {
  async capturePng(view) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
