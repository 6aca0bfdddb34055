import type { Page } from '@playwright/test';
import type { Task } from '../src/domain/task';
import { thumbnailOf } from '../src/domain/thumbnail';
import { KEY_PREFIX } from '../src/stores/persistence/keys';
import { aTask } from '../test/a-task';
import {
  button,
  drawScreenshot,
  expect,
  goToTab,
  install,
  openSlicer,
  phoneOf,
  restart,
  slicerReady,
} from './support';

async function filesOf(page: Page, task: Task) {
  const { sliceWidth: width, sliceHeight: height } = task;
  const lines = task.ocrText?.split('\n').map((text, index) => ({ text, row: 40 + index * 90 }));
  const draw = (rows: number) => drawScreenshot(page, { width, height: rows, lines });
  const { rows } = thumbnailOf({ top: 0, bottom: height }, width);
  return [
    { name: task.sliceUri, url: await draw(height) },
    { name: task.thumbUri!, url: await draw(rows.bottom) },
  ];
}

/** Opens Tasks on a phone that already holds these, in this order, with ids seed-0, seed-1, ... */
export async function installWithTasks(page: Page, seeds: Partial<Task>[]) {
  await install(page);
  const tasks = seeds.map((seed, index) =>
    aTask({ id: `seed-${index}`, sortIndex: index, capturedAt: Date.now(), ...seed }),
  );
  const files = await Promise.all(tasks.map(task => filesOf(page, task)));
  await phoneOf(page).addSliceFiles(files.flat());
  await page.evaluate(
    ([key, json]) => localStorage.setItem(key!, json!),
    [`${KEY_PREFIX}tasks/0`, JSON.stringify(tasks)],
  );
  await restartOnTasks(page);
}

export async function restartOnTasks(page: Page) {
  await restart(page);
  await goToTab(page, 'tasks');
}

export const taskRows = (page: Page) => page.getByTestId(/^task-/).filter({ visible: true });

export const taskRow = (page: Page, title: string) => taskRows(page).filter({ hasText: title });

export const field = (page: Page, name: 'Title' | 'Note') =>
  page.getByRole('textbox', { name, exact: true });

export async function expectTasks(page: Page, titles: string[]) {
  await expect(taskRows(page)).toHaveCount(titles.length);
  await expect(taskRows(page)).toContainText(titles);
}

export async function openTask(page: Page, title: string) {
  await taskRow(page, title).click();
  await field(page, 'Title').waitFor();
}

/** Saves a band of a screenshot in Candidates, which ends on Task Detail. */
export async function sliceCandidate(page: Page, assetId: string) {
  await goToTab(page, 'candidates');
  await openSlicer(page, assetId);
  await saveSlice(page);
}

export async function saveSlice(page: Page) {
  await slicerReady(page);
  await button(page, 'Save slice').click();
  await field(page, 'Title').waitFor();
}
