import type { Page } from '@playwright/test';
import { newScreenshot, withStatus } from '@/domain/screenshot';
import { sliceFileName } from '@/domain/slice-files';
import { newTask } from '@/domain/task';
import { KEY_PREFIX } from '@/stores/persistence/keys';
import { drawScreenshot, goToTab, install, launch, phoneOf } from './support';

export interface MarkedOriginal {
  daysOld?: number;
  /** The titles of the tasks sliced from it. */
  slices?: string[];
  image?: { url: string; width: number; height: number };
}

export const row = (page: Page, assetId: string) => page.getByTestId(`pending-${assetId}`);
export const rows = (page: Page) => page.getByTestId(/^pending-/).filter({ visible: true });
export const note = (page: Page) => page.getByTestId('deletion-note').filter({ visible: true });
export const toast = (page: Page) => page.getByRole('status');

/** Opens Pending Deletion on a phone that lists these originals, in this order. Gives their ids. */
export async function openWithMarked<const Originals extends readonly MarkedOriginal[]>(
  page: Page,
  originals: Originals,
) {
  const phone = phoneOf(page);
  await launch(page);
  // An app that is still starting would recover the files below as tasks of their own.
  await page.getByText('Allow photo access').waitFor();
  const size = { width: 390, height: 844 };
  const plain = { ...size, url: await drawScreenshot(page, size) };
  const now = Date.now();
  const files = originals.map(({ daysOld = 0, image = plain }, index) => {
    const createdAt = now - daysOld * 86_400_000 - index;
    return {
      ...image,
      createdAt,
      takenAt: new Date(createdAt).toISOString(),
      fileName: `${index}.png`,
    };
  });
  const ids = await phone.addScreenshots(files);

  const shots = files.map(({ url: _url, takenAt: _takenAt, ...file }, index) =>
    withStatus(newScreenshot({ ...file, assetId: ids[index]! }, now), 'pendingDeletion', now),
  );
  const tasks = shots.flatMap(({ assetId, fileName, width, height }, index) =>
    (originals[index]!.slices ?? []).map((title, order) => {
      const id = `${assetId}-${order}`;
      const tenth = Math.round(height / 10);
      const task = newTask({
        id,
        title,
        sourceAssetId: assetId,
        sourceFileName: fileName,
        sliceUri: sliceFileName(id),
        thumbUri: null,
        sliceTop: (2 + order * 2) * tenth,
        sliceBottom: (3 + order * 2) * tenth,
        sliceWidth: width,
        sliceHeight: tenth,
        sortIndex: index,
        capturedAt: now,
        createdAt: now,
      });
      return { ...task, ocrState: 'done', ocrText: title };
    }),
  );
  await phone.addSliceFiles(tasks.map(task => ({ name: task.sliceUri, url: plain.url })));
  await page.evaluate(values => void Object.assign(localStorage, values), {
    [`${KEY_PREFIX}screenshots/0`]: JSON.stringify(shots),
    [`${KEY_PREFIX}tasks/0`]: JSON.stringify(tasks),
  });

  await install(page);
  await goToTab(page, 'deletion');
  return ids as { -readonly [Index in keyof Originals]: string };
}
