import { useState } from 'react';

import { controlsByGroup } from '../controls';

interface ControlPanelProps {
  /** Returns the window that runs the app. */
  getAppWindow: () => Window | null | undefined;
}

export function ControlPanel({ getAppWindow }: ControlPanelProps) {
  const [status, setStatus] = useState('');

  async function runLabeledControl(name: string, label: string) {
    setStatus(`${label}…`);
    try {
      await getAppWindow()?.runControl(name);
      setStatus(`${label}: done`);
    } catch (error) {
      setStatus(`${label}: ${String(error)}`);
    }
  }

  return (
    <aside className="control-panel" aria-label="Preview controls">
      <h1>Wendlog preview</h1>
      <p>These controls stand in for the phone. They are not part of the app.</p>
      {[...controlsByGroup].map(([group, controls]) => (
        <section key={group}>
          <h2>{group}</h2>
          {Object.entries(controls).map(
            ([name, { label }]) =>
              label && (
                <button key={name} onClick={() => void runLabeledControl(name, label)}>
                  {label}
                </button>
              ),
          )}
        </section>
      ))}
      <output>{status}</output>
    </aside>
  );
}
