import { act, fireEvent, screen } from '@testing-library/react-native';

// A `findBy` query yields to the event loop before it resolves, so a render can replace its element,
// and `fireEvent` ignores an unmounted element. Each function therefore queries again as it fires.

/** Waits for the control, presses it, and flushes the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export async function changeText(label: string, text: string) {
  await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
