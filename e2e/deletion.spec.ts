import { note, openWithMarked, row, rows, toast } from './deletion-support';
import {
  addScreenshot,
  answerSystem,
  button,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  install,
  openSlicer,
  restart,
  test,
} from './support';

test('check 9: a save lists the original, and Restore returns it to Candidates', async ({
  page,
}) => {
  await install(page);
  const id = await addScreenshot(page, { lines: [{ text: 'Invoice due 12 May', row: 600 }] });
  await openSlicer(page, id);
  await expect(page.getByRole('switch', { name: /Mark original for deletion/ })).toBeChecked();
  await button(page, 'Save slice').click();
  await page.getByTestId('slice-image').waitFor();
  await button(page, 'Back').click();

  await goToTab(page, 'deletion');
  await expect(row(page, id)).toContainText('1 slice saved');
  await button(page, 'Restore').click();
  await expect(page.getByText('Nothing waiting to be deleted.')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await goToTab(page, 'candidates');
  await expect(page.getByTestId(`candidate-${id}`)).toBeVisible();
});

test('check 10: cancelling the system prompt leaves both listed', async ({ page, phone }) => {
  const ids = await openWithMarked(page, [{}, {}]);
  await button(page, 'Delete all').click();
  await answerSystem(page, 'deny');

  await expect(button(page, 'Delete all')).toBeEnabled();
  await expect(rows(page)).toHaveCount(2);
  await expect(toast(page)).toBeHidden();
  expect(await phone.screenshotIds()).toEqual(ids);

  await restart(page);
  await goToTab(page, 'deletion');
  await expect(rows(page)).toHaveCount(2);
});

test('rows say what the slice files prove, and Delete all keeps the slices', async ({
  page,
  phone,
}) => {
  const ids = await openWithMarked(page, [
    { slices: ['Water bill', 'Reference'] },
    { slices: ['Parcel code'] },
    { daysOld: 200 },
  ]);
  const [bill, parcel, old] = ids;
  const tab = page.getByTestId('tab-deletion');
  await expect(tab).toHaveAccessibleName('Pending Deletion, 3 waiting');
  await expect(row(page, bill)).toContainText(
    /2 slices saved.*Water bill · Reference.*Marked \w+day/,
  );
  await expect(row(page, parcel)).toContainText('1 slice saved');
  await expect(row(page, old)).toContainText(/Nothing saved.*Taken/);
  await expect(note(page)).toContainText(/1 has nothing saved.*Recently Deleted.*iCloud Photos/);
  await expectAccessibleInBothThemes(page);

  await phone.leaveApp();
  await phone.removeSliceFile(`${parcel}-0.jpg`);
  await phone.returnToApp();
  await expect(row(page, parcel)).toContainText(/Nothing saved.*Its slice is missing/);
  await expect(note(page)).toContainText('2 have nothing saved.');

  const slices = await phone.sliceFiles();
  await button(page, 'Delete all').dblclick();
  await answerSystem(page, 'allow');
  await expect(toast(page)).toHaveText('3 deleted.');
  await expect(page.getByText('Nothing waiting to be deleted.')).toBeVisible();
  await expect(tab).not.toHaveAccessibleName(/waiting/);
  expect(await phone.deleteRequests()).toEqual([ids]);
  expect(await phone.screenshotIds()).toEqual([]);
  expect(await phone.sliceFiles()).toEqual(slices);
});

test('one, several or all are restored, with Undo', async ({ page }) => {
  const [recent, other, old] = await openWithMarked(page, [{}, {}, { daysOld: 45 }]);
  async function expectRestored(left: number, message: string) {
    await expect(rows(page)).toHaveCount(left);
    await expect(toast(page)).toContainText(message);
    await button(page, 'Undo').click();
    await expect(rows(page)).toHaveCount(3);
  }

  await row(page, old).getByRole('button', { name: 'Restore' }).click();
  await expectRestored(2, 'It is older than 30 days, so it stays in Photos');

  await row(page, recent).hover();
  await page.mouse.down();
  await expect(row(page, recent).getByRole('checkbox')).toBeChecked();
  await page.mouse.up();
  await row(page, other).click();
  await button(page, 'Restore').click();
  await expectRestored(1, '2 restored to Candidates.');

  await button(page, 'Restore all').click();
  await expectRestored(0, '3 restored. 1 is older than 30 days');
});

test('"All with a saved slice" selects what is safe, by keyboard alone', async ({
  page,
  phone,
}) => {
  const [bill, unsaved, code] = await openWithMarked(page, [
    { slices: ['Bill'] },
    {},
    { slices: ['Code'] },
  ]);
  await button(page, 'Select').press('Enter');
  await expect(button(page, 'Delete selected')).toBeDisabled();
  await button(page, 'All').press('Enter');
  await expect(note(page)).toContainText('1 has nothing saved.');
  await button(page, 'All with a saved slice').press('Enter');
  await expect(page.getByText('2 of 3 selected')).toBeVisible();
  await expect(note(page)).toContainText('Each has a saved slice');
  await expectAccessibleInBothThemes(page);

  await row(page, code).getByRole('checkbox').press('Enter');
  await button(page, 'Delete selected').press('Enter');
  await answerSystem(page, 'allow');
  await expect(toast(page)).toHaveText('1 deleted.');
  await expect(button(page, 'Delete all')).toHaveText('Delete all (2)');
  expect(await phone.deleteRequests()).toEqual([[bill]]);
  expect(await phone.screenshotIds()).toEqual([unsaved, code]);
});

test('a tap opens the original with its bands, its tasks, Slice, Restore and Delete', async ({
  page,
  phone,
}) => {
  const [bill, unsaved] = await openWithMarked(page, [{ slices: ['Water bill', 'Reference'] }, {}]);
  await row(page, unsaved).click();
  await expect(note(page)).toContainText('It has nothing saved.');
  await button(page, 'Restore').click();
  await expect(rows(page)).toHaveCount(1);

  await row(page, bill).click();
  await expect(page.getByTestId('saved-band')).toHaveCount(2);
  await expectAccessibleInBothThemes(page);

  await button(page, 'See tasks').click();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Reference').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Reference');
  await button(page, 'Back').click();

  await button(page, 'Slice').click();
  await expect(button(page, 'Save slice')).toBeEnabled();
  await button(page, 'Cancel').click();

  await expect(page.getByTestId('saved-band').first()).toBeVisible();
  await button(page, 'Delete').click();
  await answerSystem(page, 'allow');
  await expect(page.getByText('Nothing waiting to be deleted.')).toBeVisible();
  expect(await phone.screenshotIds()).toEqual([unsaved]);
  await expect.poll(() => phone.temporaryFiles()).toEqual([]);
  await expect.poll(() => phone.openImages()).toBe(0);
});
