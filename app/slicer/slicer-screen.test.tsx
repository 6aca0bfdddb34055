import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../test/fake-device';
import { settle } from '../../test/launch';
import { renderApp } from '../../test/render-app';

jest.useFakeTimers();

const markToggle = () => screen.getByRole('switch', { name: /^Mark original/ });

test('the choice to spare the original outlasts a failed load and its Retry', async () => {
  const device = createFakeDevice();
  const { assetId } = device.photos.add();
  let answer;
  device.images.open = () => new Promise(resolve => (answer = resolve));
  await renderApp(device);
  fireEvent.press(screen.getByTestId(`candidate-${assetId}`));
  await act(settle);

  fireEvent.press(markToggle());
  answer({ outcome: 'unavailable' });
  await act(settle);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await act(settle);
  expect(markToggle()).not.toBeChecked();
});
