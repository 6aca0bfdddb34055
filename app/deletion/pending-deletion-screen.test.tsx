import { act, fireEvent, screen } from '@testing-library/react-native';
import { slice } from '../../test/launch';
import { launchWithMarked } from '../../test/marked-originals';
import { renderApp } from '../../test/render-app';

// A wait then counts turns, and so can't run out on a busy machine.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

it('offers no Delete, and says neither saved nor unsaved, until the slices are checked', async () => {
  const { app, device, shots } = await launchWithMarked(2);
  await slice(app, shots[0]!);
  await app.stop();
  let fail = (_: Error) => {};
  const slowFolder = new Promise<string[]>((_, reject) => (fail = reject));
  const names = jest.spyOn(device.files.slices, 'names').mockReturnValue(slowFolder);
  const deleteAll = () => screen.queryByRole('button', { name: 'Delete all' });

  await renderApp(device);
  fireEvent.press(await screen.findByTestId('tab-deletion'));
  expect(await screen.findAllByText('Checking…')).toHaveLength(2);
  expect(deleteAll()).toBeDisabled();

  await act(async () => fail(new Error('I/O error')));
  await screen.findByText("Couldn't check your saved slices.");
  expect(deleteAll()).toBeNull();
  expect(screen.queryByText(/Nothing saved|slice saved/)).toBeNull();

  names.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));
  await screen.findByText('1 has nothing saved.');
  expect(screen.getByTestId('pending-1')).toHaveTextContent(/1 slice saved/);
  expect(deleteAll()).toBeEnabled();
});
