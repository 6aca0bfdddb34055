import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { notify, PillButton, Spoken, ToastHost } from '.';

test('a button tells Android outright that it is enabled again, and what it is called', () => {
  render(<PillButton title="Dismiss" disabled />);
  screen.rerender(<PillButton title="Dismiss" />);
  expect(screen.getByRole('button').props).toMatchObject({
    accessibilityLabel: 'Dismiss',
    accessibilityState: { disabled: false },
  });
});

test('a change is read out, and an alert also when it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  render(<Spoken text="1 selected" />);
  screen.rerender(<Spoken text="2 selected" />);
  render(<Spoken alert text="Not saved" />);
  expect(announce.mock.calls).toEqual([['2 selected'], ['Not saved']]);
});

test("Undo keeps a touch that the toast's swipe asks for", () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => notify('Dismissed', { title: 'Undo', onPress() {} }));
  expect(screen.getByRole('button').props.onResponderTerminationRequest()).toBe(false);
});

test("a notice isn't hidden by the timer of the one before", () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => notify('Copied'));
  act(() => {
    notify('Saved');
    jest.advanceTimersByTime(3000);
  });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

let tappedRow = 0;

test.each([
  ['Clear', { timestamp: 1250, pageX: 105 }, ['Set']],
  ['Clear', { timestamp: 1450 }, ['Set', 'Clear']],
  ['Clear', { timestamp: 1250, pageX: 150 }, ['Set', 'Clear']],
  ['Clear', { timestamp: 1250, pageX: undefined }, ['Set', 'Clear']],
  ['Set', { timestamp: 1250 }, ['Set', 'Set']],
])('after a tap on Set, one on %s with %j presses %j', (title, second, pressed) => {
  const presses = [];
  const named = name => <PillButton title={name} onPress={() => presses.push(name)} />;
  // Each case taps somewhere else, or it would continue the last one's double tap.
  const first = { timestamp: 1000, pageX: 100, pageY: (tappedRow += 100) };

  render(named('Set'));
  fireEvent.press(screen.getByRole('button'), { nativeEvent: first });
  screen.rerender(named(title));
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { ...first, ...second } });
  expect(presses).toEqual(pressed);
});
