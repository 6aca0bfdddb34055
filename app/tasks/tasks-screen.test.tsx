import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { aTask } from '../../test/a-task';
import { createFakeDevice } from '../../test/fake-device';
import { launch, settle } from '../../test/launch';
import { renderApp } from '../../test/render-app';

// Every render of a card passes through its swipe wrapper.
const mockRendered: string[] = [];
jest.mock('@/components/tasks/swipe-actions', () => ({
  SwipeActions(props) {
    mockRendered.push(props.children.props.testID);
    return jest.requireActual('@/components/tasks/swipe-actions').SwipeActions(props);
  },
}));

// The list's batching timer would otherwise fire between two steps.
jest.useFakeTimers();

const rows = () =>
  screen.getAllByTestId(/^task-/).map(row => row.props.testID.slice('task-'.length));

async function fire(...event: Parameters<typeof fireEvent>) {
  fireEvent(...event);
  await act(settle);
}

const perform = (title: string, actionName: string) =>
  fire(screen.getByLabelText(title), 'accessibilityAction', { nativeEvent: { actionName } });

beforeEach(async () => {
  const device = createFakeDevice();
  const app = await launch(device);
  app.settings.update({ onboarded: true });
  app.tasks.put(
    ['Rent', 'Parcel', 'Tickets'].map((id, sortIndex) => aTask({ id, sortIndex, ocrText: id })),
  );
  await app.stop();
  await renderApp(device);
  await fire(screen.getByTestId('tab-tasks'), 'press');
  mockRendered.length = 0;
});

it("a screen reader's actions reorder, finish and delete, and no untouched row renders", async () => {
  await perform('Tickets', 'top');
  expect(rows()).toEqual(['Tickets', 'Rent', 'Parcel']);
  await perform('Tickets', 'toggle');
  expect(rows()).toEqual(['Rent', 'Parcel']);
  await perform('Rent', 'delete');
  await fire(screen.getByText('Delete'), 'press');
  expect(rows()).toEqual(['Parcel']);
  expect(mockRendered).toEqual(['task-Tickets']);
});

it("the list doesn't scroll during a swipe, or it would take the touch", async () => {
  const { props: row } = screen.UNSAFE_getAllByType(SwipeRow)[0];
  act(() => row.swipeGestureBegan());
  expect(screen.getByTestId('tasks-list')).toHaveProp('scrollEnabled', false);

  row.onRowClose();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByTestId('tasks-list')).toHaveProp('scrollEnabled', true);
});

it('iOS alone needs a field to select a part of the text', async () => {
  await fire(screen.getByLabelText('Rent'), 'press');
  expect(screen.getByTestId('recognized-text')).toHaveProp('selectable', true);
  const offer = screen.queryByText('Select text');
  expect(offer !== null).toBe(Platform.OS === 'ios');
  if (!offer) return;
  await fire(offer, 'press');
  expect(screen.getByLabelText('Recognized text')).toHaveDisplayValue('Rent');
});
