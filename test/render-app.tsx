import { act, render } from '@testing-library/react-native';
import type { Device } from '@/native/device';
import { Root } from '../app/root';
import { settle } from './launch';

/** Renders the whole app on a device, and lets its launch finish. */
export async function renderApp(device: Device) {
  render(<Root device={device} />);
  // Once for opening the store, and once for the work that starts after the first screen.
  await act(settle);
  await act(settle);
}
