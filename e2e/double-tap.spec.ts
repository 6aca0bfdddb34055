import { addScreenshot, button, expect, goToTab, openSlicer, test } from './support';
import { doubleClickInto } from './support/gestures';
import { expectTasks, installWithTasks } from './task-support';

test('the second half of a double tap presses nothing that the first put there', async ({
  page,
  phone,
}) => {
  await installWithTasks(page, [{ title: 'Rent' }, { title: 'Parcel' }]);
  await doubleClickInto(button(page, 'Mark done: Rent'), () => expectTasks(page, ['Parcel']));
  await expect(page.getByRole('status')).toContainText('Finished “Rent”');

  await phone.holdRecognition(true);
  await goToTab(page, 'candidates');
  await openSlicer(page, await addScreenshot(page));
  await doubleClickInto(button(page, 'Save slice'), () => button(page, 'Mark done').waitFor());
  await button(page, 'Back').click();
  await goToTab(page, 'tasks');
  await expectTasks(page, ['Screenshot task', 'Parcel']);
});
