import { button, expect, test } from './support';
import { field, installWithTasks, openTask, restartOnTasks, taskRow } from './task-support';

const TEXT = 'Plumber\nThe boiler needs a new valve';

test('check 6: with summaries off, Summarize is disabled and says why', async ({ page }) => {
  await installWithTasks(page, [{ ocrText: TEXT }]);
  await openTask(page, 'Plumber');
  await expect(button(page, 'Summarize')).toBeDisabled();
  await expect(page.getByText('Summaries are off. Turn them on in Settings.')).toBeVisible();
});

test('check 7: offline, a summary fails with Retry and the task stays intact', async ({
  page,
  phone,
}) => {
  await installWithTasks(page, [{ ocrText: TEXT, note: 'Ring first' }, { ocrText: 'Short' }]);
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Summaries' }).click();
  await expect(
    page.getByText(/recognized text is sent to an outside summary service/),
  ).toBeVisible();

  await restartOnTasks(page);
  await openTask(page, 'Short');
  await expect(button(page, 'Summarize')).toBeDisabled();
  await expect(page.getByText(/at least 20 characters/)).toBeVisible();
  await button(page, 'Back').click();

  await phone.setOnline(false);
  await openTask(page, 'Plumber');
  await button(page, 'Summarize').click();
  await expect(page.getByText(/Summary failed/)).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('Ring first');

  await phone.setOnline(true);
  await button(page, 'Retry').click();
  await expect(page.getByText('Made from the recognized text.')).toBeVisible();
  await restartOnTasks(page);
  await expect(
    taskRow(page, 'Plumber').getByText(/^Plumber\sThe boiler needs a new valve$/),
  ).toBeVisible();
});
