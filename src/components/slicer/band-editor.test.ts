import { startingBand } from '@/domain/band';
import { createBandEditor } from './band-editor';

const size = { width: 1170, height: 2532 };
const blocks = [
  { top: 200, bottom: 400 },
  { top: 1000, bottom: 1300 },
  { top: 2100, bottom: 2300 },
];
const firstScreen = () => ({ top: 0, bottom: 1700 });

/** An editor whose analysis finishes only when the test says so. */
function setUp() {
  let finishReading;
  const reading = new Promise(resolve => (finishReading = resolve));
  const content = {
    read: () => reading,
    snap: row => Math.round(row / 100) * 100,
    blockAt: row => blocks.find(block => row >= block.top && row < block.bottom) ?? null,
    likelyBlock: (view, taken) =>
      blocks.findLast(it => it.top >= view.top && it.bottom <= view.bottom && !taken.includes(it)),
  };
  const haptic = jest.fn();
  const editor = createBandEditor({ size, content }, { haptic });
  return { editor, haptic, finishReading, band: () => editor.state.getState().band };
}

test('the band opens on the likeliest block, and moves to a free one for another slice', async () => {
  const { editor, band, finishReading } = setUp();
  finishReading();
  await editor.suggest(firstScreen, []);
  expect(editor.commit({ suggestNext: true })).toEqual(blocks[2]);
  await editor.suggest(firstScreen, [blocks[2]]);
  expect(editor.commit({ suggestNext: false })).toEqual(blocks[1]);
  await editor.suggest(firstScreen, blocks.slice(1));
  expect(band()).toEqual(blocks[1]);
});

test.each([
  ['a finger on it', editor => editor.hold('move')],
  ['a save, which may yet fail', editor => editor.commit({ suggestNext: true })],
  ['focus on a grip', editor => editor.touchEdge('top')],
  ['a nudge there and back', editor => [1, -1].forEach(rows => editor.nudge(rows))],
])('late analysis never moves the band after %s', async (_, touch) => {
  const { editor, band, finishReading } = setUp();
  const suggesting = editor.suggest(firstScreen, []);
  touch(editor);
  finishReading();
  await suggesting;
  expect(band()).toEqual(startingBand(size));
});

test('someone who scrolls before the analysis is ready gets a block where they are', async () => {
  const { editor, band, finishReading } = setUp();
  let view = firstScreen();
  const suggesting = editor.suggest(() => view, []);
  view = { top: 100, bottom: 1800 };
  finishReading();
  await suggesting;
  expect(band()).toEqual(blocks[1]);
});

test('only the edge that was dragged snaps, with one tick', async () => {
  const { editor, band, haptic, finishReading } = setUp();
  const { top } = band();
  finishReading();
  await editor.endDrag({ top, bottom: 1234 });
  expect(band()).toEqual({ top, bottom: 1200 });
  await editor.endDrag({ top, bottom: 1500 });
  expect(haptic.mock.calls).toEqual([['tick']]);
});

test.each([
  ['a nudge', editor => editor.nudge(1), 1235],
  ['a new drag', editor => editor.hold('top'), 1234],
  ['a save', editor => editor.commit({ suggestNext: false }), 1234],
])('a snap that is still waiting gives way to %s', async (_, interrupt, bottom) => {
  const { editor, band, finishReading } = setUp();
  const snapping = editor.endDrag({ top: 500, bottom: 1234 });
  interrupt(editor);
  finishReading();
  await snapping;
  expect(band()).toEqual({ top: 500, bottom });
});

test('stepping visits each block in turn, and stops at the last', async () => {
  const { editor, band, finishReading } = setUp();
  finishReading();
  await editor.takeBlockAt(300);
  expect(await editor.takeBlockBeyond('top')).toBeNull();
  expect(await editor.takeBlockBeyond('bottom')).toBe(blocks[1]);
  expect(await editor.takeBlockBeyond('bottom')).toBe(blocks[2]);
  expect(await editor.takeBlockBeyond('bottom')).toBeNull();
  await editor.takeBlockBeyond('top');
  expect(band()).toEqual(blocks[1]);
});
