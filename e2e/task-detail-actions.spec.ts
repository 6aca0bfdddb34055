import {
  addScreenshot,
  answerSystem,
  button,
  expect,
  expectAccessibleInBothThemes,
  install,
  openSlicer,
  test,
} from './support';
import { installWithTasks, openTask, restartOnTasks } from './task-support';

const TUESDAY = new Date(2027, 4, 4, 9, 41);

test.beforeEach(({ page }) => page.clock.install({ time: TUESDAY }));

test('three taps turn a tile into a dated task', async ({ page }) => {
  await install(page);
  const id = await addScreenshot(page, { lines: [{ text: 'Invoice due 12 May', row: 900 }] });

  await openSlicer(page, id);
  await button(page, 'Save slice').click();
  await button(page, 'Set Wed, May 12').click();

  await expect(button(page, 'Due Wed, May 12')).toBeVisible();
  await restartOnTasks(page);
  await expect(button(page, 'Invoice due 12 May, due May 12')).toBeVisible();
});

test('"tomorrow" counts from the screenshot, and is only offered', async ({ page }) => {
  const capturedAt = new Date(2027, 4, 3, 18).getTime();
  await installWithTasks(page, [{ ocrText: 'Dentist tomorrow at 2:30 PM', capturedAt }]);
  await openTask(page, 'Dentist');
  await expect(button(page, 'Set Tue, May 4, 2:30 PM')).toBeVisible();
  await expect(button(page, 'Clear due date')).toHaveCount(0);

  await button(page, 'Add to Calendar').click();
  await answerSystem(page, 'allow');
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-05-04');
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('14:30');
});

test('each kind of detail has its action', async ({ page, phone }) => {
  const ocrText = [
    'Invoice due 12 May',
    'Total $1,084.20',
    'Reference NW-20481',
    'Pay at example.com/pay',
    'or at 418 Alder Street',
    'Call (415) 555-0132',
    'Write to billing@example.com',
    'Next reading on 20 June',
    'javascript:alert(1) <b>file:///etc/hosts</b>',
  ].join('\n');
  await installWithTasks(page, [{ ocrText, capturedAt: TUESDAY.getTime() }]);
  await openTask(page, 'Invoice');

  await button(page, /^Copy \$1,084\.20/).click();
  await expect.poll(phone.clipboard).toBe('1084.20');
  await button(page, 'Copy NW-20481, Reference').press('Enter');
  await expect(page.getByRole('status')).toHaveText('Copied NW-20481');
  expect(await phone.clipboard()).toBe('NW-20481');

  await button(page, 'Show all 7 details').click();
  await expectAccessibleInBothThemes(page);
  for (const action of [/^Open example/, /^Show on a map/, /^Call/, /^Write to/]) {
    await button(page, action).click();
  }
  expect(await phone.openedLinks()).toEqual([
    'https://example.com/pay',
    'geo:0,0?q=418%20Alder%20Street',
    'tel:+14155550132',
    'mailto:billing@example.com',
  ]);
  const text = page.getByTestId('recognized-text');
  await expect(text).toHaveText(ocrText);
  await expect(text.getByRole('link')).toHaveText(['example.com/pay', 'billing@example.com']);

  await button(page, /^Make due Sun, Jun 20/).click();
  await expect(button(page, 'Due Sun, Jun 20')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Set Wed, May 12')).toBeVisible();
});
