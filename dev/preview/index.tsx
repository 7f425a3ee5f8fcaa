import { registerRootComponent } from 'expo';

import { createPreviewApp } from './previewApp';
import { PreviewPage } from './PreviewPage';

const isAppFrame = new URLSearchParams(location.search).has('frame');
const content = isAppFrame ? createPreviewApp() : <PreviewPage />;

registerRootComponent(() => content);
