import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeText, pressControl } from '../../../test/interactions';
import { renderPlaceEditor, saveAndClose } from '../../../test/placeEditor';
import { getCurrentRoute } from '../../../test/renderApp';
import { buildNamedPosition, toPosition } from '../../../test/routeFixture';
import { updatePlace } from '../../services/places';

const MUNICH = { lat: 48.137, lon: 11.575 };
const CALAIS = { name: 'Calais', lat: 50.9513, lon: 1.8587, leftAt: '2024-08-04T10:20:00.000Z' };
const RECORDED_ROUTE = [buildNamedPosition('A', 0), 5, 10, buildNamedPosition('B', 15)];

describe('fields', () => {
  test('saves coordinates typed with a decimal comma and a Unicode minus', async () => {
    const { getStoredPlaces } = await renderPlaceEditor();
    await changeText('Name', 'Vík');
    await changeText('Latitude', '63,42');
    await changeText('Longitude', '−19,01');

    await saveAndClose();

    expect(await getStoredPlaces()).toMatchObject([{ name: 'Vík', lat: 63.42, lon: -19.01 }]);
  });

  test.each(['Latitude', 'Longitude'])('a pair pasted into %s fills both fields', async (label) => {
    await renderPlaceEditor();

    await changeText(label, '48.137, 11.575');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.137');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('11.575');
  });

  test('an invalid latitude shows its error and keeps what was typed', async () => {
    await renderPlaceEditor({ position: MUNICH });
    await changeText('Latitude', '200');

    await pressControl('Save');

    expect(await screen.findByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('200');
  });

  test('saving without a position says how to set one', async () => {
    await renderPlaceEditor();

    await pressControl('Save');

    expect(await screen.findByText('Search or tap the map first.')).toBeOnTheScreen();
  });

  test('a kind sets its default symbol', async () => {
    const { getStoredPlaces } = await renderPlaceEditor({ position: MUNICH });

    await pressControl('Overnight', 'radio');
    await saveAndClose();

    expect(await getStoredPlaces()).toMatchObject([{ kind: 'overnight', symbol: 'bed' }]);
  });

  test('a kind does not replace a chosen symbol', async () => {
    const items = [{ ...CALAIS, symbol: 'tent' }];
    const { getStoredPlaces } = await renderPlaceEditor({ items, editedIndex: 0 });

    await pressControl('Overnight', 'radio');
    await saveAndClose();

    expect(await getStoredPlaces()).toMatchObject([{ kind: 'overnight', symbol: 'tent' }]);
  });

  test('"My location" sets the rounded position', async () => {
    const { device } = await renderPlaceEditor();
    device.location.position = { lat: 48.1371549, lon: 11.5 };

    await pressControl('My location');

    await waitFor(() => expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.137155'));
  });
});

describe('times', () => {
  test('the date picker opens at the departure from the previous place', async () => {
    await renderPlaceEditor({ items: [CALAIS] });

    await pressControl(/^Arrival date/);

    expect(screen.getByLabelText('Picked date')).toHaveDisplayValue('2024-08-04');
  });

  test('a picked date means noon at the place', async () => {
    const { getStoredPlaces } = await renderPlaceEditor({ position: { lat: 35.68, lon: 139.77 } });
    await pressControl(/^Arrival date/);

    await changeText('Picked date', '2024-08-03');
    await saveAndClose();

    expect(await getStoredPlaces()).toMatchObject([{ arrivedAt: '2024-08-03T03:00:00.000Z' }]);
  });

  test('moving the pin into another time zone keeps the clock time and says so', async () => {
    const { device } = await renderPlaceEditor({ items: [CALAIS], editedIndex: 0 });

    await act(async () => device.map.getView().onPress?.({ lat: 51.1279, lon: 1.3134 }, null));

    expect(screen.getByLabelText('Departure time, 12:20')).toBeOnTheScreen();
    expect(screen.getByText(/another time zone.*London time/)).toBeOnTheScreen();
  });
});

describe('position in the route', () => {
  test('a place on the recorded line splits its leg', async () => {
    const position = toPosition(7, 0.5);
    const { describeRoute } = await renderPlaceEditor({ items: RECORDED_ROUTE, position });
    expect(screen.getByRole('radio', { name: 'After A' })).toBeChecked();

    await saveAndClose();

    expect(await describeRoute()).toEqual(['A', 5, 'Stop 3', 10, 'B']);
  });

  test('"At the end" overrides the proposal', async () => {
    const position = toPosition(7, 0.5);
    const { describeRoute } = await renderPlaceEditor({ items: RECORDED_ROUTE, position });

    await pressControl('At the end', 'radio');
    await saveAndClose();

    expect(await describeRoute()).toEqual(['A', 5, 10, 'B', 'Stop 3']);
  });

  test('places added one after another to a leg keep their sequence', async () => {
    const items = [buildNamedPosition('A', 0), buildNamedPosition('B', 15)];
    const { describeRoute } = await renderPlaceEditor({ items, insertIndex: 1, position: MUNICH });

    await pressControl('Save and add next');
    await screen.findByRole('radio', { name: 'After Stop 3' });
    await changeText('Name', 'Next');
    await changeText('Latitude', '47, 11');
    await saveAndClose();

    expect(await describeRoute()).toEqual(['A', 'Stop 3', 'Next', 'B']);
  });
});

describe('saving', () => {
  test.each(['Save', 'Save and add next'])('a double tap on %s stores one place', async (name) => {
    const { getStoredPlaces } = await renderPlaceEditor({ position: MUNICH });
    const button = screen.getByRole('button', { name });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitFor(async () => expect(await getStoredPlaces()).toHaveLength(1));
  });

  test('"Done" closes the empty form after "Save and add next"', async () => {
    await renderPlaceEditor({ position: MUNICH });
    await pressControl('Save and add next');

    await pressControl('Done');

    expect(getCurrentRoute()?.name).toBe('Tours');
  });

  test('a failed save says so and keeps the form', async () => {
    const { database } = await renderPlaceEditor({ position: MUNICH });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Save');

    expect(await screen.findByText(/Couldn’t save this place/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stop 1');
  });

  test('a concurrent change does not replace the values of the form', async () => {
    const editor = await renderPlaceEditor({ items: [CALAIS], editedIndex: 0 });

    await act(() => updatePlace(editor.database, editor.places[0]!.id, { name: 'Port' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Calais');
  });

  test('saving keeps a concurrent change to another field', async () => {
    const editor = await renderPlaceEditor({ items: [CALAIS], editedIndex: 0 });
    await changeText('Notes', 'Ferry');
    await act(() => updatePlace(editor.database, editor.places[0]!.id, { name: 'Port' }));

    await saveAndClose();

    expect(await editor.getStoredPlaces()).toMatchObject([{ name: 'Port', notes: 'Ferry' }]);
  });

  test('closing a changed form asks first', async () => {
    await renderPlaceEditor();
    await changeText('Name', 'Vík');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Undo restores a deleted place', async () => {
    const { describeRoute } = await renderPlaceEditor({ items: RECORDED_ROUTE, editedIndex: 0 });
    await pressControl('Delete place');
    await screen.findByText('Place deleted');
    expect(await describeRoute()).toEqual([5, 10, 'B']);

    await pressControl('Undo');

    await waitFor(async () => expect(await describeRoute()).toEqual(['A', 5, 10, 'B']));
  });
});
