import { useState, type CSSProperties, type ReactNode } from 'react';
import { useStore } from 'zustand';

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
  width: 390,
  height: 844,
  maxHeight: '92vh',
  border: '10px solid #10202f',
  borderRadius: 36,
};

function Controls({ fakes }: PreviewHandle): ReactNode {
  const { isOnline } = useStore(fakes.network.status);
  return (
    <aside style={{ width: 280 }}>
      <h2>Simulated phone</h2>
      <label>
        <input
          type="checkbox"
          checked={isOnline}
          onChange={() => fakes.network.setOnline(!isOnline)}
        />{' '}
        Network
      </label>
    </aside>
  );
}

/** The app in a phone-sized frame, with controls for its simulated device. */
export function PreviewPage(): ReactNode {
  const [handle, setHandle] = useState<PreviewHandle>();
  const frameUrl = new URL(location.href);
  frameUrl.searchParams.set('frame', 'app');
  return (
    <div style={PAGE_STYLE}>
      <iframe
        title="Phone"
        src={frameUrl.href}
        style={FRAME_STYLE}
        onLoad={(event) => setHandle(event.currentTarget.contentWindow?.preview)}
      />
      {handle && <Controls {...handle} />}
    </div>
  );
}
