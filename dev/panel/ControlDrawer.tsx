import { useState } from 'react';

import { ControlPanel } from './ControlPanel';

/** On a phone-sized window, the controls open from a handle at the right edge. */
export function ControlDrawer() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div className="control-drawer">
      <button
        className="drawer-handle"
        aria-label="Preview controls"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      {isOpen && <ControlPanel getAppWindow={() => window} />}
    </div>
  );
}
