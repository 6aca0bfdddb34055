// Boots the real entry point, with its real adapters, over doubles of the native libraries.
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { aPicture, isIos, phone } from './doubles';

configure({ asyncUtilTimeout: 120_000 });
// Native calls answer in their own time, so the test waits for what it sees and not for act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [, provideRoot] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
const PhoneRoot = provideRoot();

const TITLE = 'Invoice due 12 May';
const BILL = aPicture({
  lines: [
    { text: TITLE, top: 560, bottom: 610 },
    { text: '$84.20', top: 625, bottom: 675 },
  ],
});
const SNAPSHOT = `${isIos ? 'groups/group.app.tearoff' : 'document'}/widget/snapshot.json`;

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const widgetSnapshot = () => JSON.parse(phone.disk.text(SNAPSHOT));

test("a screenshot becomes a task, which the widget's link opens after a restart", async () => {
  const assetId = phone.photoRoll.add({ picture: BILL });
  render(<PhoneRoot />);
  await press('Allow photo access');
  expect(phone.shell.splashIsHidden).toBe(true);

  fireEvent.press(await screen.findByTestId(`candidate-${assetId}`));
  await waitFor(() => expect(screen.getByTestId('slicer-image')).not.toBeBusy());
  await press('Save slice');

  await screen.findByDisplayValue(TITLE);
  await waitFor(() => expect(widgetSnapshot().title).toBe(TITLE));
  await waitFor(() => expect([...phone.store.values.values()].join()).toContain(TITLE));
  expect(phone.disk.paths('document/slices')).toHaveLength(2);
  expect(phone.imaging.saves).toContainEqual({ format: 'jpeg', compress: 0.85 });
  await waitFor(() =>
    expect([phone.imaging.held.size, phone.disk.paths('cache')]).toEqual([0, []]),
  );

  screen.unmount();
  phone.shell.launchUrl = `tearoff://task/${widgetSnapshot().taskId}`;
  render(<PhoneRoot />);

  expect(await screen.findByDisplayValue(TITLE)).toBeOnTheScreen();
  expect(phone.photoRoll.prompts).toEqual(['access']);
});
