import { useState, type CSSProperties, type ReactNode } from 'react';

import { DeviceControls } from './DeviceControls';
import { GpsControls } from './GpsControls';
import type { PreviewHandle } from './previewApp';

const PAGE_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  gap: 32,
  justifyContent: 'center',
  padding: 24,
  overflow: 'auto',
  font: '15px system-ui',
  background: '#dfe5ec',
};
const FRAME_STYLE: CSSProperties = {
  flex: 'none',
  maxHeight: '92vh',
  border: '10px solid #10202f',
  borderRadius: 36,
};
const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };
const CONTROLS_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  gap: 10,
  width: 280,
};

/** The app in a phone-sized frame, with controls for its simulated device. */
export function PreviewPage(): ReactNode {
  const [handle, setHandle] = useState<PreviewHandle>();
  const [isLandscape, setIsLandscape] = useState(false);
  const frameUrl = new URL(location.href);
  frameUrl.searchParams.set('frame', 'app');
  return (
    <div style={PAGE_STYLE}>
      <iframe
        title="Phone"
        src={frameUrl.href}
        style={{ ...FRAME_STYLE, ...(isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE) }}
        onLoad={(event) => setHandle(event.currentTarget.contentWindow?.preview)}
      />
      {handle && (
        <aside style={CONTROLS_STYLE}>
          <h2>Simulated phone</h2>
          <DeviceControls fakes={handle.fakes} />
          <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
          <h2>Simulated GPS</h2>
          <GpsControls sensors={handle.fakes} />
        </aside>
      )}
    </div>
  );
}
