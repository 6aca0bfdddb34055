import { createChat, openScreenshot } from '../../test/synthetic-screenshot';
import { createFakeFiles } from '../../test/fakes/files';
import { createContentReader } from './content-reader';

const chat = createChat({ height: 6000 });
const start = { top: 0, bottom: 1000 };
const end = { top: 5000, bottom: 6000 };
const onTextNear = row => chat.lines.find(line => line.top > row).top + 10;

function setUp() {
  const files = createFakeFiles();
  const image = openScreenshot(chat, (jpeg, rows) => files.addTemporary(`${rows.top}.jpg`, jpeg));
  const render = jest.spyOn(image, 'render');
  const reader = createContentReader(image, files);
  return {
    files,
    render,
    reader,
    rendered: () => render.mock.calls.map(([{ rows }]) => rows.top),
    snapsNear: row => reader.snap(onTextNear(row), 'top') !== onTextNear(row),
  };
}

test('reading makes those rows snap, and leaves far ones and no files', async () => {
  const { reader, files, snapsNear } = setUp();
  expect(snapsNear(500)).toBe(false);
  await reader.read(start);
  expect([snapsNear(500), snapsNear(5500)]).toEqual([true, false]);
  expect(files.temporary.size).toBe(0);
});

test('reading more changes no answer about the rows already asked for', async () => {
  const { reader } = setUp();
  const view = { top: 2500, bottom: 3500 };
  const answers = () => [
    reader.blockAt(view.top),
    reader.blockAt(view.bottom),
    reader.likelyBlock(view, []),
  ];
  await reader.read(view);
  const before = answers();
  await reader.read(chat.all);
  expect(before).not.toContain(null);
  expect(answers()).toEqual(before);
});

test('the latest request goes first, and each piece is read once', async () => {
  const { reader, rendered } = setUp();
  await Promise.all([reader.read(start), reader.read(start), reader.read(end)]);
  await reader.read(end);
  expect(rendered()[1]).toBeGreaterThan(end.top);
  expect(new Set(rendered()).size).toBe(rendered().length);
});

test('a piece that fails to render or decode costs only its own rows, until the next read', async () => {
  const { reader, files, render, snapsNear } = setUp();
  render.mockRejectedValueOnce(new Error('Out of memory'));
  jest.spyOn(files, 'read').mockResolvedValueOnce(new Uint8Array(3));
  await reader.read(start);
  expect([snapsNear(500), snapsNear(1500)]).toEqual([false, true]);
  await reader.read(start);
  expect([snapsNear(250), snapsNear(500)]).toEqual([true, true]);
  expect(files.temporary.size).toBe(0);
});

test('a piece that keeps failing is tried ever less often, but never given up', async () => {
  const { reader, files, rendered, snapsNear } = setUp();
  const readOften = async () => {
    for (let n = 0; n < 20; n++) await reader.read(start);
  };
  const read = jest.spyOn(files, 'read').mockRejectedValue(new Error('Out of memory'));
  await readOften();
  expect(rendered().filter(top => top === 0)).toHaveLength(5);
  read.mockRestore();
  await readOften();
  expect(snapsNear(500)).toBe(true);
});

test('stopping settles every read, starts no more work and leaves no files', async () => {
  const { reader, files, rendered } = setUp();
  const reads = [reader.read(start), reader.read(end)];
  reader.stop();
  await Promise.all([...reads, reader.read(chat.all)]);
  expect(rendered()).toHaveLength(1);
  expect(files.temporary.size).toBe(0);
});
