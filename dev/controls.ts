interface Control {
  /** The button's text in the control panel. A control without one is for Playwright only. */
  label?: string;
  /** The panel passes no argument. The argument and the result must be serialisable. */
  run(argument?: unknown): unknown;
}

export const controlsByGroup = new Map<string, Record<string, Control>>();

/** Adds controls to the panel and to `runControl`. Call it at the top level of a module. */
export function registerControls(group: string, controls: Record<string, Control>): void {
  controlsByGroup.set(group, { ...controlsByGroup.get(group), ...controls });
}

export async function runControl(name: string, argument?: unknown): Promise<unknown> {
  const control = [...controlsByGroup.values()].find((controls) => name in controls)?.[name];
  if (!control) throw new Error(`No control is registered under the name "${name}".`);
  return control.run(argument);
}

declare global {
  interface Window {
    /** Set in the window that runs the app. */
    runControl: typeof runControl;
  }
}
