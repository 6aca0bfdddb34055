import { answer, button, expect, mouseDrag, restart, test } from './support';
import { expectTasks, field, installWithTasks, openTask } from './task-support';

const TASKS = [{ ocrText: 'Task A' }, { ocrText: 'Task B' }];

test('check 11: the widget shows the task that is dragged to the top', async ({ page, phone }) => {
  await installWithTasks(page, TASKS);
  await expect.poll(phone.widget).toMatchObject({ title: 'Task A' });
  await mouseDrag(button(page, 'Move or delete: Task B'), { dy: -170 });
  await expect.poll(phone.widget).toMatchObject({ taskId: 'seed-1', title: 'Task B' });
  expect(await phone.widgetThumbnail()).toBe(await phone.readSlice('seed-1.thumb.jpg'));

  await openTask(page, 'Task B');
  await field(page, 'Title').fill('Renamed');
  await expect.poll(phone.widget).toMatchObject({ title: 'Renamed' });
});

test('check 12: deleting the last open task gives "All clear"', async ({ page, phone }) => {
  await installWithTasks(page, [TASKS[0], { ...TASKS[1], status: 'done' }]);
  await openTask(page, 'Task A');
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect
    .poll(phone.widget)
    .toMatchObject({ taskId: null, title: 'All clear', thumbUri: null });
});

test('a tap opens the task with Back leading to Tasks, from a cold start too', async ({
  page,
  phone,
}) => {
  async function expectTaskThenList(title) {
    await expect(field(page, 'Title')).toHaveValue(title);
    await button(page, 'Back').click();
    await expectTasks(page, ['Task A', 'Task B']);
  }

  await installWithTasks(page, TASKS);
  await button(page, 'Settings').click();
  await button(page, 'Delete all app data').click();
  await expect.poll(phone.widget).toMatchObject({ title: 'Task A' });
  await phone.tapWidget();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectTaskThenList('Task A');

  await restart(page, { link: 'tearoff://task/seed-1' });
  await expectTaskThenList('Task B');

  await restart(page, { link: 'tearoff://task/long-gone' });
  await expectTasks(page, ['Task A', 'Task B']);
});
