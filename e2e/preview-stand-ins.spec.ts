import type { Page } from '@playwright/test';
import {
  addManyScreenshots,
  addScreenshot,
  answerSystem,
  BROKEN_IMAGE,
  drawScreenshot,
  expect,
  expectAccessible,
  launch,
  restart,
  test,
} from './support';

const openOutcome = (page: Page, assetId: string) =>
  page.evaluate(async id => {
    const { images, photos } = window.device!;
    return (await images.open(photos.uriOf(id))).outcome;
  }, assetId);

/** Renders rows of a screenshot into the slices folder, where the app's sweep leaves them alone. */
function render(page: Page, assetId: string, top: number, bottom: number, width?: number) {
  const size = width ? { width, height: bottom - top } : undefined;
  return page.evaluate(
    async ([id, request]) => {
      const { images, photos, files } = window.device!;
      const opened = await images.open(photos.uriOf(id));
      if (opened.outcome !== 'opened') throw new Error(opened.outcome);
      await files.slices.keep((await opened.image.render(request)).uri, id);
      await opened.image.close();
      return files.slices.uriOf(id);
    },
    [assetId, { rows: { top, bottom }, size, quality: 0.85 }] as const,
  );
}

const recognize = (page: Page, uri: string) =>
  page.evaluate(file => window.device!.recognizer.recognize(file), uri);

test('the library pages through thousands, and loses a deleted cursor', async ({ page, phone }) => {
  await launch(page);
  await phone.setPhotoAccess('full');
  const ids = await addManyScreenshots(page, 7000);
  const list = (cursor: string | null) =>
    page.evaluate(from => window.device!.photos.listScreenshots(0, from), cursor);

  const listed: string[] = [];
  for (let next = await list(null); next !== 'cursorLost'; next = await list(next.nextCursor)) {
    listed.push(...next.assets.map(asset => asset.assetId));
    if (!next.nextCursor) break;
  }
  expect(listed).toEqual(ids);

  await phone.removeScreenshots([ids[5]!]);
  expect(await list(ids[5]!)).toBe('cursorLost');
});

test('an image opens only while it is whole, shared and within reach', async ({ page, phone }) => {
  await launch(page);
  const id = await addScreenshot(page);
  const [broken] = await phone.addScreenshots([{ url: BROKEN_IMAGE }]);
  await phone.setPhotoAccess('limited', [broken!]);
  expect(await openOutcome(page, broken!)).toBe('unreadable');
  expect(await openOutcome(page, id)).toBe('unavailable');

  await phone.setPhotoAccess('full');
  await phone.setCloudOnly([id]);
  expect(await openOutcome(page, id)).toBe('opened');
  await phone.setOnline(false);
  expect(await openOutcome(page, id)).toBe('unavailable');
});

test('a very long image is cropped to the row, also when it is narrowed', async ({
  page,
  phone,
}) => {
  await launch(page);
  await phone.setPhotoAccess('full');
  const blocks = [38_999, 39_004, 39_100].map(top => ({ top, bottom: top + 1, color: '#000' }));
  const id = await addScreenshot(page, { width: 1440, height: 40_000, blocks });

  for (const width of [undefined, 100]) {
    const markedRows = await page.evaluate(
      async uri => {
        const context = new OffscreenCanvas(1, 100).getContext('2d')!;
        context.drawImage(await createImageBitmap(await (await fetch(uri)).blob()), 0, 0);
        const { data } = context.getImageData(0, 0, 1, 100);
        return [...Array(100).keys()].filter(row => data[row * 4]! < 245);
      },
      await render(page, id, 39_000, 39_100, width),
    );
    expect(markedRows).toEqual([4]);
  }
});

test('slice files keep their own bytes through removals and a restart', async ({ page, phone }) => {
  await launch(page);
  const red = await drawScreenshot(page, { height: 60, background: 'red' });
  const blue = await drawScreenshot(page, { height: 90, background: 'blue' });
  await phone.addSliceFiles([
    { name: 'a', url: red },
    { name: 'b', url: blue },
    { name: 'c', url: red },
  ]);
  await phone.addSliceFiles([{ name: 'd', url: blue }]);
  await restart(page);
  await phone.removeSliceFile('a');
  expect(await phone.readSlice('b')).toBe(blue);

  await restart(page);
  expect((await phone.sliceFiles()).sort()).toEqual(['b', 'c', 'd']);
  expect([await phone.readSlice('c'), await phone.readSlice('d')]).toEqual([red, blue]);
});

test('text is read on any background, and none in a photo', async ({ page, phone }) => {
  await launch(page, { samples: true });
  await phone.setPhotoAccess('full');
  const read = async (name: string, top: number, bottom: number) => {
    const [id] = await phone.addScreenshots([{ url: `/samples/${name}.webp` }]);
    return recognize(page, await render(page, id!, top, bottom));
  };

  expect(await read('water-bill', 310, 840)).toEqual([
    'Invoice due 12 May',
    '$84.20',
    'Reference NW-20481',
    'example.com/pay',
  ]);
  expect(await read('parcel-chat', 1700, 1980)).toEqual([
    'Sure, it is on my way',
    'You are the best',
  ]);
  expect(await read('plumber-chat', 1985, 2270)).toEqual([
    'theo.brandt@example.com',
    'Will do, thanks',
  ]);
  expect(await read('sunset', 0, 2532)).toEqual([]);

  const lines = [{ text: 'Book the ferry', row: 100 }];
  const clear = await addScreenshot(page, { background: 'transparent', lines });
  expect(await recognize(page, await render(page, clear, 0, 300))).toEqual(['Book the ferry']);
});

test('the delete prompt works by keyboard, and spares protected photos', async ({
  page,
  phone,
}) => {
  await launch(page);
  await phone.setPhotoAccess('full');
  const ids = await addManyScreenshots(page, 2);
  await phone.protectScreenshots([ids[0]!]);
  const answer = async (...keys: string[]) => {
    const outcome = page.evaluate(assetIds => window.device!.photos.deleteAssets(assetIds), ids);
    await expect(page.getByTestId('system-deny')).toBeFocused();
    for (const key of keys) await page.keyboard.press(key);
    return outcome;
  };

  expect(await answer('Escape')).toBe('cancelled');
  expect(await phone.screenshotIds()).toEqual(ids);
  expect(await answer('Tab', 'Enter')).toBe('failed');
  expect(await phone.screenshotIds()).toEqual([ids[0]]);
  expect(await phone.deleteRequests()).toEqual([ids, ids]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the system's dialogs are accessible in ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await launch(page);
    const ids = await addManyScreenshots(page, 2);
    const check = async (title: string, answer: 'allow' | 'limit') => {
      await page.locator('dialog').getByRole('heading', { name: title }).waitFor();
      await expectAccessible(page, 'dialog');
      await answerSystem(page, answer);
    };

    const access = page.evaluate(() => window.device!.photos.requestAccess());
    await check('photo library', 'limit');
    await page.getByTestId(`system-photo-${ids[0]}`).check();
    await check('Select photos', 'allow');
    expect(await access).toBe('limited');

    await page.evaluate(() => window.device!.system.openSettings());
    await check('System settings', 'allow');

    const uri = await render(page, ids[0]!, 0, 100);
    await page.evaluate(file => void window.device!.system.share(file, 'image/jpeg'), uri);
    await Promise.all([page.waitForEvent('download'), check('Share', 'allow')]);
    expect(await phone.shared()).toMatchObject([{ name: ids[0], mimeType: 'image/jpeg' }]);

    const outcome = page.evaluate(assetIds => window.device!.photos.deleteAssets(assetIds), ids);
    await check('delete this photo', 'allow');
    expect(await outcome).toBe('finished');
    expect(await phone.screenshotIds()).toEqual([ids[1]]);
  });
}
