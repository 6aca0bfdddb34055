import { addAged, expectTiles, tile, tiles } from './candidates-support';
import {
  answerSystem,
  button,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  install,
  openSlicer,
  pickImage,
  restart,
  test,
} from './support';

const expectBadge = (page, count) =>
  count > 0
    ? expect(page.getByTestId('tab-candidates')).toHaveAccessibleName(`Candidates, ${count} new`)
    : expect(page.getByTestId('tab-candidates')).not.toHaveAccessibleName(/new/);

async function allowAllInSystemSettings(page) {
  await page.getByRole('radiogroup', { name: 'Photo access' }).getByLabel('Full').check();
  await answerSystem(page, 'allow');
}

test('screenshots come and go by themselves, and a failed scan keeps the grid', async ({
  page,
  phone,
}) => {
  await install(page);
  await expect(page.getByText('No recent screenshots. Take one, then come back.')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  const [older, newer, removed] = await addAged(page, 29 * 24, 2, 3, 31 * 24);
  await expectTiles(page, [newer, removed, older]);
  await phone.removeScreenshots([removed]);
  await expectTiles(page, [newer, older]);
  await expect(page.getByText('2 to review · last 30 days')).toBeVisible();

  await phone.setFault('listing', true);
  const [missed] = await addAged(page, 0);
  await restart(page);
  await expect(page.getByRole('alert')).toContainText('The photo library did not answer.');
  await expectTiles(page, [newer, older]);
  await expectAccessibleInBothThemes(page);

  await phone.setFault('listing', false);
  await button(page, 'Retry').click();
  await expectTiles(page, [missed, newer, older]);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the badge counts what came since the last visit ended', async ({ page, phone }) => {
  await install(page);
  await goToTab(page, 'tasks');
  const [first] = await addAged(page, 1, 2);
  await expectBadge(page, 2);

  await test.step('neither opening the app, the widget nor the Slicer ends a visit', async () => {
    await restart(page, { link: 'tearoff://tasks' });
    await expect(page.getByTestId('tab-tasks')).toHaveAttribute('aria-selected', 'true');
    await goToTab(page, 'candidates');
    await openSlicer(page, first);
    await button(page, 'Cancel').click();
    await expectBadge(page, 2);
    await expect(tile(page, first)).toContainText('New');
  });

  await test.step('leaving the tab does', async () => {
    await goToTab(page, 'tasks');
    await expectBadge(page, 0);
    const [unseen] = await addAged(page, 0);
    await expectBadge(page, 1);
    await phone.leaveApp();
    await phone.returnToApp();
    await goToTab(page, 'candidates');
    await expect(tile(page, unseen)).toContainText('New');
    await expect(tile(page, first)).not.toContainText('New');
  });

  await test.step('and so does leaving the app from it', async () => {
    await phone.leaveApp();
    await phone.returnToApp();
    await expectBadge(page, 0);
  });
});

test('a wider import window brings older screenshots, which are not new', async ({ page }) => {
  await install(page);
  const [recent, old] = await addAged(page, 1, 60 * 24);
  await expectTiles(page, [recent]);

  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: '90 days' }).click();
  await button(page, 'Back').click();
  await expectTiles(page, [recent, old]);
  await expect(page.getByText('2 to review · last 90 days')).toBeVisible();
  await expect(tile(page, old)).not.toContainText('New');
  await expectBadge(page, 0);
});

test('limited access shows what is shared, and offers more', async ({ page, phone }) => {
  await install(page);
  const ids = await addAged(page, 1, 2, 3);
  await expectTiles(page, ids);

  await phone.setPhotoAccess('limited', [ids[0]]);
  await expect(page.getByRole('alert')).toContainText("new screenshots won't appear");
  await expectTiles(page, [ids[0]]);
  await expectAccessibleInBothThemes(page);

  await button(page, 'Choose more').click();
  await page.getByTestId(`system-photo-${ids[2]}`).check();
  await answerSystem(page, 'allow');
  await expectTiles(page, [ids[0], ids[2]]);

  await button(page, 'Allow all').click();
  await allowAllInSystemSettings(page);
  await expectTiles(page, ids);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('with access revoked an image can still be added, and the block clears by itself', async ({
  page,
  phone,
}) => {
  await install(page);
  const ids = await addAged(page, 1);
  await expectTiles(page, ids);
  await phone.setPhotoAccess('denied');
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await expectTiles(page, []);
  await expectAccessibleInBothThemes(page);

  await pickImage(page);
  await button(page, 'Save slice').click();
  await button(page, 'Back').click();
  await expect.poll(async () => (await phone.widget())?.taskId).toBeTruthy();

  await goToTab(page, 'candidates');
  await button(page, 'Open Settings').click();
  await allowAllInSystemSettings(page);
  await expectTiles(page, ids);
  await expect(page.getByTestId('tab-deletion')).not.toHaveAccessibleName(/waiting/);
});

test('7,000 screenshots are all listed, with at most 100 tiles mounted', async ({ page }) => {
  await install(page);
  const ids = await addAged(page, ...Array.from({ length: 7000 }, (_, index) => index / 10));
  await expect(page.getByText('7000 to review · last 30 days')).toBeVisible();
  await expect(tile(page, ids[0])).toBeInViewport();
  expect(await tiles(page).count()).toBeLessThanOrEqual(100);

  // The list's height is an estimate until its last rows have been measured.
  await expect(async () => {
    await page
      .getByTestId('candidates-grid')
      .evaluate(grid => (grid.scrollTop = grid.scrollHeight));
    await expect(tile(page, ids.at(-1))).toBeInViewport({ timeout: 2000 });
  }).toPass();
  expect(await tiles(page).count()).toBeLessThanOrEqual(100);

  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('7000 screenshots dismissed')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('7000 to review')).toBeVisible();
});
