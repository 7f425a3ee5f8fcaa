import type { View } from 'react-native';

import type { Bytes } from './fileStore';

export interface ViewCapture {
  /** Draws a mounted view at the screen's pixel density. The view needs collapsable={false}. */
  capturePng(view: View): Promise<Bytes>;
}
