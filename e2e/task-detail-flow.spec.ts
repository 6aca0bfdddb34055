import type { Page } from '@playwright/test';
import {
  addScreenshot,
  answer,
  answerSystem,
  button,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  install,
  test,
} from './support';
import {
  expectTasks,
  installWithTasks,
  openTask,
  saveSlice,
  sliceCandidate,
  taskRows,
} from './task-support';

const RESTORE = 'Delete and restore original';

async function startDeleting(page: Page) {
  await button(page, 'Delete').click();
  await page.getByText('Delete this task?').waitFor();
}

test('"Slice again" and "Next screenshot" go on without piling up screens', async ({
  page,
  phone,
}) => {
  await install(page);
  await phone.holdRecognition(true);
  const ids = [await addScreenshot(page), await addScreenshot(page)];
  await sliceCandidate(page, ids[1]);
  await expect(button(page, 'Next screenshot')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Slice again').click();
  await saveSlice(page);
  await button(page, 'Next screenshot').click();
  await saveSlice(page);
  await expect(button(page, 'Slice again')).toBeVisible();
  await expect(button(page, 'Next screenshot')).toHaveCount(0);

  await button(page, 'Back').click();
  await addScreenshot(page);
  await goToTab(page, 'tasks');
  await expect(taskRows(page)).toHaveCount(3);
  await taskRows(page).first().click();
  await expect(button(page, 'Slice again')).toBeVisible();
  await phone.removeScreenshots(ids);
  await expect(button(page, 'Slice again')).toHaveCount(0);
  await expect(button(page, 'Next screenshot')).toHaveCount(0);
});

test('deleting the last open slice of a pending original offers to restore it', async ({
  page,
  phone,
}) => {
  await install(page);
  await phone.holdRecognition(true);
  const id = await addScreenshot(page);
  await sliceCandidate(page, id);
  await button(page, 'Slice again').click();
  await saveSlice(page);
  await startDeleting(page);
  await expect(button(page, RESTORE)).toHaveCount(0);
  await answer(page, 'Delete');

  await goToTab(page, 'tasks');
  await openTask(page, 'Screenshot task');
  await button(page, 'Mark done').click();
  await startDeleting(page);
  await expect(button(page, RESTORE)).toHaveCount(0);
  await answer(page, 'Cancel');

  await button(page, 'Reopen').click();
  await startDeleting(page);
  await expectAccessibleInBothThemes(page);
  await answer(page, RESTORE);
  await expect(page.getByText('No tasks yet.')).toBeVisible();
  await expect.poll(phone.sliceFiles).toEqual([]);
  await button(page, 'Go to Candidates').click();
  await expect(page.getByTestId(`candidate-${id}`)).toBeVisible();
});

test('the confirm says when the slice is the only copy', async ({ page, phone }) => {
  await install(page);
  const id = await addScreenshot(page);
  await sliceCandidate(page, id);
  await phone.removeScreenshots([id]);
  await startDeleting(page);
  await expect(page.getByRole('dialog')).toContainText('this slice is the only copy');
  await expect(button(page, RESTORE)).toHaveCount(0);
});

test("deleting asks about the task's event, which never blocks it", async ({ page, phone }) => {
  await installWithTasks(page, [
    { title: 'Kept' },
    { title: 'Removed' },
    { title: 'Stuck' },
    { title: 'Vanished', calendarEventId: 'deleted-in-the-calendar' },
  ]);
  for (const title of ['Kept', 'Removed', 'Stuck']) {
    await openTask(page, title);
    await button(page, 'Add to Calendar').click();
    if (title === 'Kept') await answerSystem(page, 'allow');
    await answer(page, 'Add event');
    await button(page, 'Back').click();
  }
  async function deleteTask(title: string, choice?: string) {
    await openTask(page, title);
    await startDeleting(page);
    await answer(page, 'Delete');
    if (choice) await answer(page, choice);
  }

  await deleteTask('Kept', 'Cancel');
  await button(page, 'Back').click();
  await deleteTask('Kept', 'Keep event');
  await deleteTask('Removed', 'Remove event');
  await deleteTask('Vanished');
  await expectTasks(page, ['Stuck']);
  await expect(page.getByText('still in your calendar')).toHaveCount(0);

  await phone.setFault('calendar', true);
  await deleteTask('Stuck', 'Remove event');
  await expect(page.getByRole('status')).toContainText('its event is still in your calendar');
  await expect(page.getByText('No tasks yet.')).toBeVisible();
  expect((await phone.calendarEvents()).map(event => event.title).sort()).toEqual([
    'Kept',
    'Stuck',
  ]);
});
