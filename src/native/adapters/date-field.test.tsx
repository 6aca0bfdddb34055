import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { isIos, onAndroid, phone } from '../../../test/doubles';
import { DateField } from './date-field';

const field = (mode, onChange = () => {}) => (
  <DateField
    mode={mode}
    label="Due"
    value={new Date(2027, 4, 12, 14, 30)}
    onChange={onChange}
    renderButton={open => <Button title="12 May" onPress={open} />}
  />
);

function openDialog() {
  fireEvent.press(screen.getByRole('button'));
  return phone.shell.dateDialogs.at(-1);
}

test.each([
  ['date', new Date(2028, 0, 31, 14, 30)],
  ['time', new Date(2027, 4, 12, 9, 5)],
])('the %s field changes only its own part', (mode, expected) => {
  const onChange = jest.fn();
  render(field(mode, onChange));
  const picker = isIos ? screen.getByLabelText('Due').props : openDialog();
  picker.onValueChange({}, new Date(2028, 0, 31, 9, 5));

  expect(picker.mode).toBe(mode);
  expect(onChange.mock.calls).toEqual([[expected]]);
});

onAndroid('the dialog', () => {
  test('opens on a press only, not on a render', () => {
    render(field('date'));
    openDialog();
    screen.rerender(field('date'));

    expect(phone.shell.dateDialogs).toHaveLength(1);
  });

  test("says so when it can't open", () => {
    render(field('time'));
    openDialog().onError(new Error('No activity'));

    expect(phone.shell.toasts).toEqual(["The time picker didn't open."]);
  });
});
