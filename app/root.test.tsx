import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../test/fake-device';
import { settle } from '../test/launch';
import { renderApp } from '../test/render-app';

jest.useFakeTimers();

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
  await act(settle);
}

test('the first launch explains itself, and asks for access only on a tap', async () => {
  const device = createFakeDevice();
  device.photos.level = 'undetermined';
  await renderApp(device);
  expect(screen.getByText(/needs photo access to find your screenshots/)).toBeOnTheScreen();
  expect(device.photos.level).toBe('undetermined');
  expect(device.photos.changes.listeners.size).toBe(0);

  await press('Allow photo access');
  expect(screen.getByTestId('tab-candidates')).toBeOnTheScreen();
});

test('a store from a newer version is refused and left untouched', async () => {
  const device = createFakeDevice();
  device.storage.values.set('tearoff/format', '2').set('tearoff/tasks/0', '{"new":"shape"}');
  await renderApp(device);
  expect(screen.getByText('Update Tearoff')).toBeOnTheScreen();
  expect(device.writes.log).toEqual([]);
  expect(device.widget.snapshot).toBeNull();
});

test('a store that cannot be opened says why, writes nothing and can be tried again', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp(device);
  expect(screen.getByText('Database is locked.')).toBeOnTheScreen();
  expect(device.writes.log).toEqual([]);

  await press('Try again');
  expect(screen.getByTestId('tab-candidates')).toBeOnTheScreen();
});

test('a render error gives a recovery screen, which restarts the app', async () => {
  const device = createFakeDevice();
  await renderApp(device);
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  // React can't draw an object as text.
  device.appVersion = {};
  await press('Settings');
  logged.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Restart Tearoff');
  expect(screen.getByTestId('tab-candidates')).toBeOnTheScreen();
});

test('a build without a summary service says so in Settings', async () => {
  await renderApp(createFakeDevice());
  await press('Settings');
  expect(screen.getByRole('switch', { name: 'Summaries' })).toBeDisabled();
  expect(screen.getByText('Not available in this version')).toBeOnTheScreen();
});
