import { useRef } from 'react';

import { ControlPanel } from './ControlPanel';

/** The iframe gives the app a phone-sized window, so its dimensions and overlays are a phone's. */
export function PhoneFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <main className="stage">
      <iframe
        ref={frameRef}
        className="phone"
        name="phone"
        title="Wendlog"
        src={window.location.pathname}
      />
      <ControlPanel getAppWindow={() => frameRef.current?.contentWindow} />
    </main>
  );
}
