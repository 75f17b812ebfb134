import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and flushes the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function changeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
