import { act, render, screen } from '@testing-library/react-native';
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
