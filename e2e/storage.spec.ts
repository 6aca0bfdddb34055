import { button, expect, expectAccessibleInBothThemes, restart, test } from './support';
import { expectTasks, field, installWithTasks, openTask, restartOnTasks } from './task-support';

test('a write that fails is shown, and goes through once there is room', async ({
  page,
  phone,
}) => {
  await installWithTasks(page, [{ ocrText: 'Water bill' }]);
  await openTask(page, 'Water bill');
  await phone.setFault('storageWrites', true);
  await field(page, 'Note').fill('Pay by card');
  await expect(page.getByRole('alert')).toContainText("Your latest changes aren't saved yet.");
  await expectAccessibleInBothThemes(page);

  await phone.setFault('storageWrites', false);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await restartOnTasks(page);
  await openTask(page, 'Water bill');
  await expect(field(page, 'Note')).toHaveValue('Pay by card');
});

test('the user is told of damage and what was recovered, and of a newer store', async ({
  page,
}) => {
  await installWithTasks(page, [{ ocrText: 'Water bill' }]);
  await page.evaluate(() => localStorage.setItem('tearoff/tasks/0', '[{"id":"seed-0","tit'));
  await restartOnTasks(page);
  await expect(page.getByRole('alert')).toContainText(/was set aside.*Recovered 1 task/);
  await expectTasks(page, ['Water bill']);
  await button(page, 'OK').click();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.evaluate(() => localStorage.setItem('tearoff/format', '2'));
  await restart(page);
  await expect(page.getByText('Update Tearoff')).toBeVisible();
  await expectAccessibleInBothThemes(page);
});
