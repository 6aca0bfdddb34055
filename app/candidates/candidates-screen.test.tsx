import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, RefreshControl } from 'react-native';
import { createFakeDevice } from '../../test/fake-device';
import { addAged } from '../../test/importing';
import { settle } from '../../test/launch';
import { renderApp } from '../../test/render-app';

// With time standing still, no change event ends in a scan.
jest.useFakeTimers();

let device;
beforeEach(() => {
  device = createFakeDevice();
});

const tileOf = shot => screen.queryByTestId(`candidate-${shot.assetId}`);
const refreshControl = () => screen.UNSAFE_getByType(RefreshControl);

async function pullToRefresh() {
  fireEvent(refreshControl(), 'refresh');
  expect(refreshControl().props.refreshing).toBe(true);
  await act(settle);
  expect(refreshControl().props.refreshing).toBe(false);
}

test('pulling down imports again, from the empty state and from the grid', async () => {
  await renderApp(device);
  for (const age of [2, 1]) {
    const [shot] = addAged(device, age);
    expect(tileOf(shot)).toBeNull();
    await pullToRefresh();
    expect(tileOf(shot)).toBeOnTheScreen();
  }

  jest.spyOn(device.photos, 'listScreenshots').mockRejectedValue(new Error('The library is busy'));
  await pullToRefresh();
  expect(screen.getByText(/The library is busy/)).toBeOnTheScreen();
});

test('the first page shows at once, with a word that more is coming', async () => {
  const [first] = addAged(device, 1, 2);
  jest
    .spyOn(device.photos, 'listScreenshots')
    .mockResolvedValueOnce({ assets: [first], nextCursor: first.assetId })
    .mockReturnValue(new Promise(() => {}));
  await renderApp(device);
  expect(tileOf(first)).toBeOnTheScreen();
  expect(screen.getByText('1 to review · finding more…')).toBeOnTheScreen();
});

test('with 7,000 screenshots, a scan that finds nothing new renders no tile', async () => {
  const shots = addAged(device, ...Array.from({ length: 7000 }, (_, index) => index / 250));
  // A tile asks for its picture's address each time it renders.
  const uriOf = jest.spyOn(device.photos, 'uriOf');
  await renderApp(device);
  expect(uriOf).toHaveBeenCalledWith(shots[0].assetId);

  uriOf.mockClear();
  device.writes.log.length = 0;
  device.clock.time += 60_000;
  await pullToRefresh();
  device.returnToApp();
  await act(settle);
  expect(uriOf).not.toHaveBeenCalled();
  expect(device.writes.log).toEqual([]);
});

test("a screen reader has the menu's choices as actions on the tile", async () => {
  const [first, second] = addAged(device, 0, 1);
  await renderApp(device);
  expect(tileOf(first)).toHaveAccessibleName(/^Screenshot, Today, 0?9:41, New$/);
  const actions = tileOf(first).props.accessibilityActions;
  expect(actions.map(action => action.label)).toEqual(['Dismiss', 'Mark for deletion']);

  const perform = (shot, { name }) =>
    act(async () =>
      fireEvent(tileOf(shot), 'accessibilityAction', { nativeEvent: { actionName: name } }),
    );
  await perform(first, actions[0]);
  expect(screen.getByText('1 screenshot dismissed')).toBeOnTheScreen();
  await perform(second, actions[1]);
  expect(screen.getByText('1 screenshot marked for deletion')).toBeOnTheScreen();
  expect([tileOf(first), tileOf(second)]).toEqual([null, null]);
});

test('a long press is felt', async () => {
  const shot = device.photos.add();
  const haptic = jest.spyOn(device.system, 'haptic');
  await renderApp(device);
  fireEvent(tileOf(shot), 'longPress');
  await act(settle);
  expect(haptic).toHaveBeenCalledWith('press');
});

test('a very long screenshot of unknown size fills its tile without a huge bitmap', async () => {
  device.photos.add({ width: 0, height: 0 });
  await renderApp(device);
  const image = () => screen.UNSAFE_getByType(Image).props;
  const tileWidth = image().style.width;

  act(() => image().onLoad({ source: { width: 1170, height: 60_000 } }));
  const { width, height, transform } = image().style;
  expect(PixelRatio.getPixelSizeForLayoutSize(height)).toBe(4096);
  expect(width * transform[0].scale).toBeCloseTo(tileWidth);
  expect(image()).toMatchObject({ contentFit: 'contain', cachePolicy: 'memory' });
});

test('a picker that fails says why', async () => {
  jest.spyOn(device.pickers, 'pickImage').mockRejectedValue(new Error('The file is in iCloud'));
  await renderApp(device);
  fireEvent.press(screen.getByRole('button', { name: 'Add image' }));
  await act(settle);
  expect(screen.getByText("Couldn't add the image. The file is in iCloud.")).toBeOnTheScreen();
});
