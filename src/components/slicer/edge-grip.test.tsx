import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { layOut } from '@/domain/picture-layout';
import { createBandEditor } from './band-editor';
import { EdgeGrip } from './edge-grip';

test('a screen reader moves an edge by rows, and the band from block to block', async () => {
  const size = { width: 1170, height: 5000 };
  const content = { read: async () => {}, blockAt: () => ({ top: 2000, bottom: 2300 }) };
  const editor = createBandEditor({ size, content }, { haptic() {} });
  editor.choose({ top: 1200, bottom: 1800 });
  const slicing = { editor, shown: makeMutable(editor.state.getState().band) };
  const layout = layOut(size, { width: 390, height: 600 }, 44);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<EdgeGrip edge="top" slicing={slicing} layout={layout} />);

  const grip = screen.getByRole('adjustable', { name: 'Top edge' });
  const perform = actionName =>
    fireEvent(grip, 'accessibilityAction', { nativeEvent: { actionName } });

  for (const [action, row] of [
    ['increment', 1210],
    ['pageDown', 1310],
    ['decrement', 1300],
    ['pageUp', 1200],
  ]) {
    perform(action);
    expect(grip).toHaveAccessibilityValue({ now: row });
  }

  perform('nextBlock');
  await waitFor(() => expect(announce).toHaveBeenCalledWith('Block from row 2000 to 2300'));
  expect(grip).toHaveAccessibilityValue({ text: 'Row 2000 of 5000' });
  perform('previousBlock');
  await waitFor(() => expect(announce).toHaveBeenCalledWith('No more blocks'));
});
