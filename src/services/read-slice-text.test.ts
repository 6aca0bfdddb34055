import { createFakeFiles } from '../../test/fakes/files';
import { createChat, createScreenshot, openScreenshot } from '../../test/synthetic-screenshot';
import { readSliceText } from './read-slice-text';

const SLICE = 'file:///slice.jpg';

/** The recognizer reads each line that is whole in the rows it is given. */
function setUp(shot, wording = index => `Line ${index}`) {
  const files = createFakeFiles();
  const rowsByUri = new Map([[SLICE, shot.all]]);
  const image = openScreenshot(shot, (jpeg, rows) => {
    const uri = files.addTemporary(`${rowsByUri.size}.jpg`, jpeg);
    rowsByUri.set(uri, rows);
    return uri;
  });
  // This recognizer needs no pixels, and encoding whole strips is slow.
  const { render } = image;
  image.render = request => render({ size: { width: 1, height: 1 }, ...request });
  const text = shot.lines.map((_, index) => wording(index));
  const recognize = jest.fn(async uri => {
    const { top, bottom } = rowsByUri.get(uri);
    return text.filter((_, n) => shot.lines[n].top >= top && shot.lines[n].bottom <= bottom);
  });
  const open = jest.fn(async () => ({ outcome: 'opened', image }));
  return {
    text,
    files,
    open,
    recognize,
    close: jest.spyOn(image, 'close'),
    strips: () => recognize.mock.calls.map(([uri]) => rowsByUri.get(uri)),
    read: () =>
      readSliceText({ files, images: { open }, recognizer: { recognize } }, SLICE, shot.size),
  };
}

/** Two columns of text, each with its lines beside the other's gaps. */
function withoutGaps() {
  const shot = createScreenshot({ width: 600, height: 2600 });
  for (let y = 0; shot.px(y + 30) < 2600; y += 21) {
    shot.paragraph(y, 1, 16, 170);
    shot.paragraph(y + 10, 1, 200, 170);
  }
  return shot;
}

test('a short slice goes straight to the recognizer', async () => {
  const { read, text, open } = setUp(createChat({ height: 1200 }));
  expect(await read()).toEqual(text);
  expect(open).not.toHaveBeenCalled();
});

test.each([1201, 2410, 4000])(
  'a slice %i px tall is cut at gaps, into no slivers',
  async height => {
    const { read, text, strips, files, close } = setUp(createChat({ width: 600, height }));
    expect(await read()).toEqual(text);
    const heights = strips().map(({ top, bottom }) => bottom - top);
    expect(heights.filter(rows => rows < 400 || rows > 1200)).toEqual([]);
    expect(heights.reduce((sum, rows) => sum + rows)).toBe(height);
    expect(files.temporary.size).toBe(0);
    expect(close).toHaveBeenCalled();
  },
);

test('where there is no gap, no line is lost or doubled', async () => {
  const { read, text } = setUp(withoutGaps());
  expect(await read()).toEqual(text);
});

test.each([
  ['at a gap', () => createChat({ width: 600, height: 2000 })],
  ['in an overlap', withoutGaps],
])('lines that truly repeat are all kept %s', async (_, draw) => {
  const { read, text } = setUp(draw(), () => 'Paid');
  expect(await read()).toEqual(text);
});

test('a strip that fails fails the whole, and everything is released', async () => {
  const { read, recognize, files, close } = setUp(createChat({ width: 600, height: 2000 }));
  recognize.mockResolvedValueOnce(['First']).mockRejectedValueOnce(new Error('err'));
  await expect(read()).rejects.toThrow('err');
  expect(files.temporary.size).toBe(0);
  expect(close).toHaveBeenCalled();
});

test('a slice that cannot be opened is a failure, not an empty text', async () => {
  const { read, open } = setUp(createScreenshot());
  open.mockResolvedValueOnce({ outcome: 'unreadable' });
  await expect(read()).rejects.toThrow('The slice is unreadable.');
});
