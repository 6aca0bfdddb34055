import { readFile } from 'node:fs/promises';
import {
  addScreenshot,
  answer,
  answerSystem,
  button,
  daysAgo,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  install,
  restart,
  test,
} from './support';
import { expectTasks, installWithTasks, restartOnTasks } from './task-support';

async function importBackup(page, name, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import backup').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/zip', buffer });
}

test('the import window is kept, and photo access and the version are shown', async ({
  page,
  phone,
}) => {
  await install(page);
  const old = await addScreenshot(page, { takenAt: daysAgo(45) });
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Summaries' })).not.toBeChecked();
  await expect(page.getByText(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await phone.setPhotoAccess('limited', [old]);
  await expect(button(page, /^Photo access/)).toContainText('Limited');
  await page.getByRole('radio', { name: '90 days' }).click();
  await restart(page);
  await expect(page.getByTestId(`candidate-${old}`)).toBeVisible();
});

test('export, "Delete all app data" and import bring back the same tasks and bytes', async ({
  page,
  phone,
}) => {
  const readFiles = async () => {
    const names = (await phone.sliceFiles()).sort();
    return Promise.all(
      names.map(async name => [name, (await phone.readSlice(name)).split(',')[1]]),
    );
  };
  await installWithTasks(page, [{ ocrText: 'Water bill' }, { ocrText: 'Pickup code' }]);
  const photo = await addScreenshot(page);
  const files = await readFiles();

  await button(page, 'Settings').click();
  await button(page, 'Export backup').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    answerSystem(page, 'allow'),
  ]);

  await button(page, 'Delete all app data').click();
  await expect(page.getByRole('dialog')).toContainText(
    /2 tasks, 2 slices.*photos and calendar events stay/,
  );
  await expectAccessibleInBothThemes(page);
  await answer(page, 'Delete everything');
  await expect(page.getByTestId(`candidate-${photo}`)).toBeVisible();
  await expect.poll(phone.widget).toMatchObject({ title: 'All clear' });
  expect([...(await phone.sliceFiles()), ...(await phone.temporaryFiles())]).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Water bill');
  await goToTab(page, 'tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();

  await button(page, 'Settings').click();
  await importBackup(page, 'notes.zip', Buffer.from('Not a backup'));
  await expect(page.getByText("“notes.zip” isn't a zip file")).toBeVisible();
  await importBackup(page, download.suggestedFilename(), await readFile(await download.path()));
  await expect(page.getByText('Added 2 tasks.')).toBeVisible();

  await restartOnTasks(page);
  await expectTasks(page, ['Water bill', 'Pickup code']);
  expect(await readFiles()).toEqual(files);
});
