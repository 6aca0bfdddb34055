import type { Locator, Page } from '@playwright/test';
import {
  addScreenshot,
  answer,
  button,
  expect,
  expectAccessibleInBothThemes,
  install,
  test,
  touchDrag,
} from './support';
import {
  expectTasks,
  field,
  installWithTasks,
  openTask,
  restartOnTasks,
  sliceCandidate,
} from './task-support';

const BILL = 'Water bill\nPay at example.com/pay';

const recognizedText = (page: Page) => page.getByTestId('recognized-text');
const boxOf = async (target: Locator) => (await target.boundingBox())!;

async function spreadFingers(target: Locator) {
  const { x, y, width, height } = await boxOf(target);
  const session = await target.page().context().newCDPSession(target.page());
  const fingers = (reach: number) =>
    [-reach, reach].map((dx, id) => ({ id, x: x + width / 2 + dx, y: y + height / 2 }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let reach = 40; reach <= 130; reach += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(reach),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the title and note are saved as typed, within their limits', async ({ page }) => {
  await installWithTasks(page, [{ ocrText: BILL }]);
  await openTask(page, 'Water bill');
  const [title, note] = [field(page, 'Title'), field(page, 'Note')];

  await title.fill(`${'t'.repeat(117)}👩‍👩‍👧`);
  await expect(title).toHaveValue('t'.repeat(117));
  await expect(page.getByText('117 of 120')).toBeVisible();
  await note.fill(`${'n'.repeat(1999)}😀`);
  await expect(note).toHaveValue('n'.repeat(1999));

  await title.clear();
  await expect(title).toHaveValue('');
  await title.press('Enter');
  await expect(title).toHaveValue('Water bill');

  await note.fill('By card\nnot cash');
  await title.clear();
  await title.pressSequentially('Pay the water');
  await restartOnTasks(page);
  await openTask(page, 'Pay the water');
  await expect(note).toHaveValue('By card\nnot cash');

  await title.clear();
  await restartOnTasks(page);
  await expectTasks(page, ['Water bill']);
});

test('recognition shows its states, and leaves a title in use alone', async ({ page, phone }) => {
  await install(page);
  await phone.setFault('recognition', true);
  await sliceCandidate(
    page,
    await addScreenshot(page, { lines: [{ text: 'Book the ferry', row: 900 }] }),
  );
  const title = field(page, 'Title');
  await expect(page.getByText('Text recognition failed')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await phone.setFault('recognition', false);
  await phone.holdRecognition(true);
  await button(page, 'Retry').click();
  await expect(page.getByText('Recognizing text…')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await title.focus();
  await phone.holdRecognition(false);
  await expect(recognizedText(page)).toHaveText('Book the ferry');
  await expect(title).toHaveValue(/^Screenshot task/);
  await title.blur();
  await expect(title).toHaveValue('Book the ferry');

  await title.fill('Ferry');
  await phone.setFault('recognition', true);
  await button(page, 'Recognize text').click();
  await expect(page.getByText('The earlier text is kept.')).toBeVisible();
  await expect(recognizedText(page)).toHaveText('Book the ferry');
  await phone.setFault('recognition', false);
  await button(page, 'Retry').click();
  await expect(button(page, 'Recognize text')).toBeEnabled();
  await expect(title).toHaveValue('Ferry');
});

test('a due date is set with or without a time, and cleared', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 4, 4, 9, 41) });
  await installWithTasks(page, [{ title: 'Rent' }]);
  await openTask(page, 'Rent');
  await expect(page.getByText('No text found')).toBeVisible();
  await expect(button(page, 'Recognize text')).toBeVisible();
  const due = button(page, /^(Due|Overdue)/);

  await due.click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await answer(page, 'Close');
  await expect(due).toContainText('None');
  await due.click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await answer(page, 'Save');
  await expect(due).toHaveAccessibleName('Due Tomorrow');

  await due.press('Enter');
  await page.getByLabel('Date', { exact: true }).fill('2027-05-01');
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByLabel('Time', { exact: true }).fill('14:30');
  await expectAccessibleInBothThemes(page);
  await answer(page, 'Save');
  await expect(due).toContainText('Overdue');
  await restartOnTasks(page);
  await openTask(page, 'Rent');
  await expect(due).toHaveAccessibleName('Overdue Sat, May 1, 2:30 PM');
  await expectAccessibleInBothThemes(page);

  await button(page, 'Clear due date').click();
  await button(page, 'Undo').click();
  await expect(due).toContainText('May 1');
  await button(page, 'Clear due date').click();
  await restartOnTasks(page);
  await openTask(page, 'Rent');
  await expect(due).toContainText('None');
});

test('the text is copied, a link opened, the task finished and its slice shared', async ({
  page,
  phone,
}) => {
  await installWithTasks(page, [{ ocrText: BILL }]);
  await openTask(page, 'Water bill');
  await expect(recognizedText(page)).toHaveCSS('user-select', 'text');
  await button(page, 'Copy').click();
  await expect.poll(phone.clipboard).toBe(BILL);
  await page.getByRole('link', { name: 'example.com/pay' }).click();
  expect(await phone.openedLinks()).toEqual(['https://example.com/pay']);

  await button(page, 'Mark done').click();
  await restartOnTasks(page);
  await page.getByRole('radio', { name: 'Done' }).click();
  await openTask(page, 'Water bill');
  await button(page, 'Reopen').click();
  await restartOnTasks(page);
  await openTask(page, 'Water bill');

  await button(page, 'Share').click();
  const url = await phone.readSlice('seed-0.jpg');
  const bytesOf = (dataUrl: string) => dataUrl.split(',')[1];
  expect((await phone.shared()).map(file => bytesOf(file.url))).toEqual([bytesOf(url)]);
});

test('the slice zooms in place, and a tall one shows its top', async ({ page }) => {
  const lines = Array.from({ length: 90 }, (_, index) => `Step ${index + 1} of the recipe`);
  await installWithTasks(page, [
    { ocrText: BILL, sliceHeight: 600 },
    { title: 'Recipe', ocrText: lines.join('\n'), sliceHeight: 9000 },
  ]);
  await openTask(page, 'Water bill');
  const slice = page.getByTestId('slice-image');
  const frame = button(page, 'See the whole slice');
  const atRest = await boxOf(slice);
  await spreadFingers(frame);
  await expect.poll(async () => (await boxOf(slice)).width).toBeGreaterThan(atRest.width * 1.5);
  await button(page, 'Reset zoom').waitFor();
  const { x } = await boxOf(slice);
  await touchDrag(frame, { dx: 80 });
  await expect.poll(async () => (await boxOf(slice)).x).toBeGreaterThan(x + 30);
  await button(page, 'Reset zoom').click();
  await expect.poll(() => boxOf(slice)).toEqual(atRest);

  await button(page, 'Back').click();
  await openTask(page, 'Recipe');
  await expect(slice.locator('img')).toHaveJSProperty('naturalHeight', 585);
  const folded = await boxOf(recognizedText(page));
  await button(page, 'Show all text').click();
  expect((await boxOf(recognizedText(page))).height).toBeGreaterThan(folded.height * 5);

  await frame.click();
  const whole = page.getByTestId('whole-slice');
  await expect.poll(async () => (await boxOf(whole)).height).toBeCloseTo(3000, -1);
  await expect(button(page, 'Zoom in')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Back').click();
  await expect(field(page, 'Title')).toHaveValue('Recipe');
});

test('a task whose file is missing still opens, with its text', async ({ page, phone }) => {
  await installWithTasks(page, [{ ocrText: BILL }]);
  await phone.removeSliceFile('seed-0.jpg');
  await phone.removeSliceFile('seed-0.thumb.jpg');
  await restartOnTasks(page);
  await openTask(page, 'Water bill');
  await expect(page.getByText("The slice's picture is missing")).toBeVisible();
  await expect(recognizedText(page)).toHaveText(BILL);
  await expect(button(page, /^(Share|Recognize text)$/)).toHaveCount(0);
  await expectAccessibleInBothThemes(page);

  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(page.getByText('No tasks yet.')).toBeVisible();
});
