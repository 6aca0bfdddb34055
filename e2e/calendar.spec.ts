import {
  answer,
  answerSystem,
  button,
  expect,
  expectAccessibleInBothThemes,
  test,
} from './support';
import { installWithTasks, openTask, restartOnTasks } from './task-support';

const BILL = 'Water bill\nAmount $84.20';

async function startAddingBill(page) {
  await installWithTasks(page, [{ ocrText: BILL }]);
  await openTask(page, 'Water bill');
  await button(page, 'Add to Calendar').click();
}

test.use({ timezoneId: 'Pacific/Auckland' });
test.beforeEach(({ page }) => page.clock.install({ time: '2027-05-04T09:41+12:00' }));

test('check 8: an event at 10:00 tomorrow is in the calendar, until it is removed', async ({
  page,
  phone,
}) => {
  await startAddingBill(page);
  await answerSystem(page, 'allow');

  const sheet = page.getByRole('dialog', { name: 'Add to Calendar' });
  await expect(sheet).toContainText('“Personal” calendar');
  await sheet.getByLabel('Event title').fill(' ');
  await button(page, 'Add event').click();
  await expect(sheet).toContainText('Give the event a title.');
  await expectAccessibleInBothThemes(page);

  await sheet.getByLabel('Event title').fill('Pay <b>water</b>');
  await sheet.getByLabel('Date', { exact: true }).fill('2027-05-03');
  await expect(sheet).toContainText('no alert will come');
  await sheet.getByLabel('Date', { exact: true }).fill('2027-05-05');
  await sheet.getByLabel('Time', { exact: true }).fill('10:00');
  await phone.setFault('calendar', true);
  await button(page, 'Add event').click();
  await expect(sheet).toContainText("Couldn't add the event.");
  await phone.setFault('calendar', false);
  await answer(page, 'Add event');

  expect(await phone.calendarEvents()).toMatchObject([
    {
      title: 'Pay <b>water</b>',
      start: '2027-05-04T22:00:00.000Z',
      end: '2027-05-04T22:30:00.000Z',
      allDay: false,
      notes: BILL,
    },
  ]);

  await restartOnTasks(page);
  await openTask(page, 'Water bill');
  await expect(page.getByText(/Tomorrow, 10:00\sAM/)).toBeVisible();
  await expect(button(page, 'Add to Calendar')).toHaveCount(0);
  await button(page, 'Remove from Calendar').click();
  await expect(button(page, 'Add to Calendar')).toBeVisible();
  expect(await phone.calendarEvents()).toEqual([]);
});

test('a due day makes an all-day event, in the calendar chosen in Settings', async ({
  page,
  phone,
}) => {
  await installWithTasks(page, [{ ocrText: BILL, dueAt: '2027-05-12' }]);
  await button(page, 'Settings').click();
  await button(page, /^Default calendar/).click();
  await answerSystem(page, 'allow');
  await page.getByRole('radio', { name: 'Work' }).click();
  await expect(button(page, /^Default calendar/)).toContainText('Work');

  await restartOnTasks(page);
  await openTask(page, 'Water bill');
  await button(page, 'Add to Calendar').click();
  await expect(page.getByRole('dialog')).toContainText('“Work” calendar');
  await expect(page.getByRole('switch', { name: 'All day' })).toBeChecked();
  await answer(page, 'Add event');
  expect(await phone.calendarEvents()).toMatchObject([
    { allDay: true, start: '2027-05-11T12:00:00.000Z', calendarId: 'work' },
  ]);

  await test.step('one deleted in the calendar is offered again', async () => {
    await phone.leaveApp();
    await phone.removeCalendarEvent((await phone.calendarEvents())[0].id);
    await phone.returnToApp();
    await expect(button(page, 'Add to Calendar')).toContainText("can't be found");
  });
});

test('denied access leads to Settings, and having no calendar is explained', async ({
  page,
  phone,
}) => {
  await startAddingBill(page);
  await answerSystem(page, 'deny');
  await expect(page.getByRole('dialog', { name: 'Calendar access is off' })).toBeVisible();
  await answer(page, 'Open Settings');
  await answerSystem(page, 'allow');

  await phone.setCalendarAccess('granted');
  await phone.setCalendars([]);
  await button(page, 'Add to Calendar').click();
  await expect(page.getByRole('dialog', { name: 'No calendar to add to' })).toBeVisible();
});
