import { createFakeDevice } from '../../test/fake-device';
import { launch, settle } from '../../test/launch';

const UNKNOWN = { width: 0, height: 0 };

async function setUp() {
  const device = createFakeDevice();
  const app = await launch(device);
  const add = (size = { width: 1440, height: 30_000 }) =>
    device.photos.uriOf(device.photos.add(size).assetId);

  const decodeImage = device.images.open;
  /** How many images were open as each decode began. */
  const decodes = [];
  const renderedRows = [];
  device.images.open = async uri => {
    decodes.push(device.images.opened.size);
    const result = await decodeImage(uri);
    if (result.outcome !== 'opened') return result;
    const { render } = result.image;
    result.image.render = request => (renderedRows.push(request.rows.top), render(request));
    return result;
  };
  return { device, app, add, decodes, renderedRows, open: app.imageOpener.open };
}

test('screens that show one image share a decode, until the last lets go', async () => {
  const { device, add, open, decodes } = await setUp();
  const uri = add();
  const viewer = open(uri, UNKNOWN);
  await viewer.opening;
  viewer.release();
  const slicer = open(uri, UNKNOWN);
  await settle();
  expect(decodes).toHaveLength(1);
  expect(device.images.opened.size).toBe(1);

  slicer.release();
  await settle();
  expect(device.images.opened.size).toBe(0);
});

test('an image is freed before the next is decoded', async () => {
  const { add, open, decodes } = await setUp();
  const first = open(add(), UNKNOWN);
  await first.opening;
  first.release();
  await open(add(), UNKNOWN).opening;
  expect(decodes).toEqual([0, 0]);
});

test('an abandoned download holds nothing up, and is freed when it arrives', async () => {
  const { device, add, open } = await setUp();
  const decode = device.images.open;
  let arrive;
  jest
    .spyOn(device.images, 'open')
    .mockImplementationOnce(uri => new Promise(resolve => (arrive = () => resolve(decode(uri)))));
  const abandoned = open(add(), UNKNOWN);
  await settle();
  abandoned.release();

  expect((await open(add(), UNKNOWN).opening).outcome).toBe('opened');
  arrive();
  await settle();
  expect(device.images.opened.size).toBe(1);
});

test('an oversized image is refused, undecoded if its size was reported', async () => {
  const { device, add, open, decodes } = await setUp();
  const size = { width: 1440, height: 70_000 };
  expect((await open(add(size), size).opening).outcome).toBe('tooLarge');
  expect(decodes).toEqual([]);
  expect((await open(add(size), UNKNOWN).opening).outcome).toBe('tooLarge');
  expect(device.images.opened.size).toBe(0);
});

test('opening again after a failure tries again', async () => {
  const { device, add, open } = await setUp();
  const uri = add();
  jest.spyOn(device.images, 'open').mockResolvedValueOnce({ outcome: 'unavailable' });
  expect((await open(uri, UNKNOWN).opening).outcome).toBe('unavailable');
  expect((await open(uri, UNKNOWN).opening).outcome).toBe('opened');
});

test('leaving at any moment leaves no image open and no temporary file', async () => {
  const { device, add, open, renderedRows } = await setUp();
  const uri = add();
  for (let moment = 0; moment < 30; moment++) {
    const hold = open(uri, UNKNOWN);
    const { picture } = await hold.opening;
    picture.tiles.want('sharp', [0, 1, 2]);
    picture.tiles.want('rough', [0, 1, 2]);
    void picture.content.read({ top: 0, bottom: 2000 });
    for (let tick = 0; tick < moment; tick++) await Promise.resolve();
    hold.release();
    await settle();
    expect([device.images.opened.size, device.files.temporary.size]).toEqual([0, 0]);
  }
  expect(renderedRows).toContain(4096);
});

test('tiles that were scrolled past are never made', async () => {
  const { add, open } = await setUp();
  const { tiles } = (await open(add(), UNKNOWN).opening).picture;
  tiles.want('sharp', [0, 1, 2]);
  tiles.want('sharp', [13, 14]);
  await settle();
  expect(Object.keys(tiles.made.getState().sharp)).toEqual(['0', '13', '14']);
});

test('a save goes ahead of tiles and analysis, and outlasts the screen', async () => {
  const { app, device, add, open, renderedRows } = await setUp();
  const hold = open(add(), UNKNOWN);
  const { picture } = await hold.opening;
  const band = { top: 29_000, bottom: 29_600 };
  const saving = picture.withSource(image =>
    app.saveSlice({ image, band, source: null, markOriginal: false }),
  );
  picture.tiles.want('sharp', [0, 1]);
  void picture.content.read({ top: 0, bottom: 2000 });
  hold.release();

  expect(await saving).toMatchObject({ sliceWidth: 1440, sliceHeight: 600 });
  expect(renderedRows.slice(0, 2)).toEqual([29_000, 29_000]);
  await settle();
  expect([device.images.opened.size, device.files.temporary.size]).toEqual([0, 0]);
});

test('a decode that began at the tap is the one that the screen gets', async () => {
  const { device, app, add, open, decodes } = await setUp();
  const [abandoned, wanted] = [add(), add()];
  app.imageOpener.prepare(abandoned, UNKNOWN);
  await settle();
  app.imageOpener.prepare(wanted, UNKNOWN);

  expect(await open(wanted, UNKNOWN).opening).toMatchObject({ outcome: 'opened' });
  expect(decodes).toEqual([0, 0]);
  expect(device.images.opened.size).toBe(1);
});
