import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { pressControl } from '../../test/interactions';
import { showUndoSnackbar } from '../stores/snackbarStore';
import { KitProvider } from './KitProvider';
import { Sheet } from './Sheet';
import { Text } from './Text';

function renderKit(children?: ReactNode) {
  render(
    <KitProvider>
      <Text>Screen content</Text>
      {children}
    </KitProvider>,
  );
}

async function renderSheet(onClose = jest.fn()) {
  renderKit(
    <Sheet isOpen title="Options" onClose={onClose}>
      <Text>Sheet content</Text>
    </Sheet>,
  );
  await screen.findByText('Sheet content');
}

test('an open sheet hides the screen from screen readers', async () => {
  await renderSheet();

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('the hardware back button closes an open sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderSheet(onClose);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a failed Undo is reported and offered again', async () => {
  renderKit();
  act(() => showUndoSnackbar('Tour deleted', () => Promise.reject(new Error('disk full'))));

  await pressControl('Undo');

  expect(await screen.findByText('Couldn’t undo that.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
