import { note, openWithMarked, row, rows, toast } from './deletion-support';
import {
  answerSystem,
  button,
  DELETION,
  drawScreenshot,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  restart,
  test,
} from './support';

test('a partial failure is counted from the library, and the rest stay listed', async ({
  page,
  phone,
}) => {
  const [, stuck, alsoStuck] = await openWithMarked(page, [{}, {}, {}]);
  await phone.setFault('lookUp', true);
  await button(page, 'Delete all').click();
  await expect(toast(page)).toContainText("3 couldn't be deleted.");
  expect(await phone.deleteRequests()).toEqual([]);

  await phone.setFault('lookUp', false);
  await phone.protectScreenshots([stuck, alsoStuck]);
  await button(page, 'Delete all').click();
  await answerSystem(page, 'allow');
  await expect(toast(page)).toContainText("1 deleted. 2 couldn't be deleted.");
  await expect(rows(page)).toHaveCount(2);
  await expect(row(page, stuck)).toBeVisible();
});

test('one removed elsewhere during the prompt leaves the list, whatever the answer', async ({
  page,
  phone,
}) => {
  const [first, second] = await openWithMarked(page, [{}, {}, {}]);
  async function deleteAllWhileRemoving(id: string, answer: 'allow' | 'deny') {
    await button(page, 'Delete all').click();
    await page.getByTestId('system-allow').waitFor();
    await phone.removeScreenshots([id]);
    await answerSystem(page, answer);
  }

  await deleteAllWhileRemoving(first, 'deny');
  await expect(rows(page)).toHaveCount(2);
  await expect(toast(page)).toBeHidden();

  await deleteAllWhileRemoving(second, 'allow');
  await expect(toast(page)).toHaveText('2 deleted.');
  await expect(rows(page)).toHaveCount(0);
});

test('limited access handles what is visible, and says how many are out of reach', async ({
  page,
  phone,
}) => {
  const [shared, ...hidden] = await openWithMarked(page, [{}, {}, { daysOld: 100 }]);
  const banner = page.getByText('2 marked screenshots are out of reach');
  await phone.setPhotoAccess('limited', [shared]);
  await expect(banner).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
  await expect(page.getByTestId('tab-deletion')).toHaveAccessibleName(/1 waiting/);
  await expectAccessibleInBothThemes(page);

  await button(page, 'Delete all').click();
  await answerSystem(page, 'allow');
  await expect(toast(page)).toHaveText('1 deleted.');
  expect(await phone.deleteRequests()).toEqual([[shared]]);

  await button(page, 'Unmark').click();
  await expect(banner).toBeHidden();
  await button(page, 'Undo').click();
  await expect(banner).toBeVisible();

  await phone.setPhotoAccess('denied');
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await phone.setPhotoAccess('full');
  for (const id of hidden) await expect(row(page, id)).toBeVisible();
});

test('after a reload during the prompt, each is settled from the library', async ({
  page,
  phone,
}) => {
  const [gone, oldAndGone, kept] = await openWithMarked(page, [{}, { daysOld: 100 }, {}]);
  await button(page, 'Delete all').click();
  await page.getByTestId('system-allow').waitFor();
  // The system deletes two, and the app hears nothing of it before it dies.
  await phone.setFault('lookUp', true);
  await phone.removeScreenshots([gone, oldAndGone]);

  await restart(page);
  await goToTab(page, 'deletion');
  await expect(rows(page)).toHaveCount(3);
  await phone.setFault('lookUp', false);

  await restart(page);
  await goToTab(page, 'deletion');
  await expect(rows(page)).toHaveCount(1);
  await expect(row(page, kept)).toBeVisible();
  await expect(button(page, 'Delete all')).toBeEnabled();
  expect(await phone.deleteRequests()).toHaveLength(1);
});

test('a reused id loses its mark, and its new photo is left alone', async ({ page, phone }) => {
  const [recent, old, marked] = await openWithMarked(page, [{}, { daysOld: 100 }, {}]);
  const url = await drawScreenshot(page, { background: 'teal' });
  await phone.replaceScreenshot(recent, { url, fileName: 'Cat.png' });
  await expect(rows(page)).toHaveCount(2);

  // No import lists this one, so only a look-up by id can find it out.
  await phone.replaceScreenshot(old, {
    url,
    fileName: 'Wedding.jpg',
    takenAt: '2020-06-06T12:00Z',
  });
  await button(page, 'Delete all').click();
  await answerSystem(page, 'allow');

  await expect(page.getByText('Nothing waiting to be deleted.')).toBeVisible();
  expect(await phone.deleteRequests()).toEqual([[marked]]);
  expect(await phone.screenshotIds()).toEqual([recent, old]);
});

test('Android says "permanently", and on Android 10 the app asks by itself', async ({
  page,
  phone,
}) => {
  await openWithMarked(page, [{ slices: ['Bill'] }, {}]);
  await phone.setDeletionTraits(DELETION.android10);
  await restart(page);
  await goToTab(page, 'deletion');
  await expect(note(page)).toContainText('Deletes both permanently.');
  await expect(note(page)).not.toContainText('Recently Deleted');

  const dialog = page.getByRole('dialog', { name: 'Delete 2 screenshots?' });
  await button(page, 'Delete all').click();
  await expect(dialog).toContainText(/1 has nothing saved\.\s+Deletes both permanently/);
  await expectAccessibleInBothThemes(page);
  await button(page, 'Cancel').click();
  await expect(dialog).toBeHidden();
  expect(await phone.deleteRequests()).toEqual([]);

  await button(page, 'Delete all').click();
  await button(page, 'Delete').click();
  await expect(toast(page)).toHaveText('2 deleted.');
});

test('2,500 originals go in batches with progress, stopping at the first cancel', async ({
  page,
  phone,
}) => {
  const [restored] = await openWithMarked(page, Array(2501).fill({}));
  // A change while the list is covered must not make it draw every row.
  await rows(page).first().click();
  await button(page, 'Slice').waitFor();
  await button(page, 'Restore').click();

  const progress = page.locator('[role=progressbar][aria-label=Deleting]');
  await expect(button(page, 'Delete all')).toHaveText('Delete all (2500)');
  await expect(rows(page).first()).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(30);

  await button(page, 'Delete all').click();
  await expect(progress).toHaveAttribute('aria-valuenow', '0');
  await answerSystem(page, 'allow');
  await expect(progress).toHaveAttribute('aria-valuenow', '1000');
  await answerSystem(page, 'deny');
  await expect(toast(page)).toHaveText('1000 deleted. The rest are still here.');
  await expect(button(page, 'Delete all')).toHaveText('Delete all (1500)');

  await button(page, 'Delete all').click();
  await answerSystem(page, 'allow');
  await expect(progress).toHaveAttribute('aria-valuenow', '1000');
  await answerSystem(page, 'allow');
  await expect(toast(page)).toHaveText('1500 deleted.');
  expect((await phone.deleteRequests()).map(ids => ids.length)).toEqual([1000, 1000, 1000, 500]);
  expect(await phone.screenshotIds()).toEqual([restored]);
});
