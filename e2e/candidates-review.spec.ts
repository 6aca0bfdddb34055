import {
  addAged,
  expectTiles,
  installAtNoon,
  longPress,
  showFilter,
  tile,
} from './candidates-support';
import {
  addScreenshot,
  answer,
  BROKEN_IMAGE,
  button,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  install,
  openSlicer,
  restart,
  slicerReady,
  test,
  touchDrag,
} from './support';

test('tiles show the top of each image under day headings that follow midnight', async ({
  page,
  phone,
}) => {
  await installAtNoon(page);
  const onMay = (...time) => new Date(2027, 4, ...time).toISOString();
  const long = await addScreenshot(page, { width: 390, height: 20_000, takenAt: onMay(4, 9, 41) });
  const [broken] = await phone.addScreenshots([{ url: BROKEN_IMAGE, takenAt: onMay(3, 21, 3) }]);
  const heading = name => page.getByRole('heading', { name });

  await expect(tile(page, long)).toHaveText(/^New9:41\sAMLong$/);
  await expect(tile(page, broken)).toHaveAccessibleName(/Yesterday, 9:03\sPM/);
  await expect(tile(page, broken).getByTestId('thumbnail-placeholder')).toBeVisible();
  await expect(heading('Today')).toBeVisible();
  const frame = await tile(page, long).boundingBox();
  const picture = await tile(page, long).locator('img').boundingBox();
  for (const side of ['x', 'y', 'width']) expect(picture[side]).toBeCloseTo(frame[side], 0);
  await expectAccessibleInBothThemes(page);

  await page.clock.fastForward('12:30:00');
  await expect(heading('Mon, May 3')).toBeVisible();
  await expect(heading('Yesterday')).toBeVisible();
  await expect(heading('Today')).toBeHidden();
  await expect(tile(page, long)).toHaveAccessibleName(/Yesterday/);
});

test('the long-press menu dismisses, marks and puts back, each with Undo', async ({
  page,
  phone,
}) => {
  await install(page);
  const [first, second] = await addAged(page, 1, 2);
  await longPress(page, first);
  await expect(page.getByTestId('menu-preview').locator('img')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await answer(page, 'Mark for deletion');
  await expectTiles(page, [second]);
  await expect(page.getByTestId('tab-deletion')).toHaveAccessibleName(/1 waiting/);
  await button(page, 'Undo').click();
  await expectTiles(page, [first, second]);

  for (const id of [first, second]) {
    await longPress(page, id);
    await answer(page, 'Dismiss');
    await expect(tile(page, id)).toBeHidden();
  }
  await restart(page);
  await expect(page.getByText('No recent screenshots.')).toBeVisible();

  await showFilter(page, 'Dismissed');
  await longPress(page, second);
  await answer(page, 'Put back');
  await expectTiles(page, [first]);
  await showFilter(page, 'To review');
  await expectTiles(page, [second]);

  await test.step('another file under a dismissed id is a new screenshot', async () => {
    await phone.replaceScreenshot(first, { url: BROKEN_IMAGE, fileName: 'other.png' });
    await expectTiles(page, [first, second]);
  });
});

test('Select takes several, a day or all', async ({ page, phone }) => {
  await installAtNoon(page);
  const ids = await addAged(page, 1, 2, 24, 25);
  await longPress(page, ids[0]);
  await answer(page, 'Select');
  await expect(tile(page, ids[0])).toBeChecked();
  await button(page, 'Select day, Yesterday').click();
  await expect(page.getByText('3 selected')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await phone.removeScreenshots([ids[3]]);
  await expect(page.getByText('2 selected')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('2 screenshots dismissed')).toBeVisible();
  await expectTiles(page, [ids[1]]);

  await showFilter(page, 'Dismissed');
  await button(page, 'Select').click();
  await expect(button(page, 'Put back')).toBeDisabled();
  await button(page, 'Select all').click();
  await button(page, 'Mark for deletion').click();
  await expect(page.getByTestId('tab-deletion')).toHaveAccessibleName(/2 waiting/);
  await button(page, 'Undo').click();
  await expectTiles(page, [ids[0], ids[2]]);
});

test('Sliced lists an original that is pending, to slice again or put back', async ({ page }) => {
  async function saveAndReturn() {
    await button(page, 'Save slice').click();
    await button(page, 'Back').click();
    await goToTab(page, 'candidates');
  }
  await install(page);
  const [sliced, other] = await addAged(page, 1, 2);
  await openSlicer(page, sliced);
  await saveAndReturn();
  await expectTiles(page, [other]);

  await showFilter(page, 'Sliced');
  await expect(tile(page, sliced)).toHaveAccessibleName(/To delete, 1 task$/);
  await expectAccessibleInBothThemes(page);
  await longPress(page, sliced);
  await answer(page, 'Slice again');
  await slicerReady(page);
  await saveAndReturn();

  await longPress(page, sliced);
  await expect(button(page, 'Mark for deletion')).toBeHidden();
  await answer(page, 'Put back');
  await showFilter(page, 'To review');
  await expectTiles(page, [sliced, other]);
  await expect(tile(page, sliced)).toContainText('2 tasks');
});

test('the menu and Select work by keyboard, on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await installAtNoon(page);
  const ids = await addAged(page, 1, 2, 3, 4);

  await button(page, 'Select').press('Enter');
  await tile(page, ids[0]).press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Mark for deletion')).toBeInViewport({ ratio: 1 });
  await button(page, 'Dismiss').press('Enter');
  await expectTiles(page, ids.slice(2));

  await button(page, 'Select').press('Enter');
  await tile(page, ids[2]).press('Enter');
  await button(page, 'Preview').press('Enter');
  const lastItem = page.getByRole('dialog').locator(button(page, 'Mark for deletion'));
  await expect(lastItem).toBeInViewport({ ratio: 1 });
  await lastItem.press('Enter');
  await expectTiles(page, [ids[3]]);
});

test('lifting the finger after a long press presses nothing in the menu', async ({ page }) => {
  await installAtNoon(page);
  const ids = await addAged(page, 1, 2, 3, 4, 5, 6, 7, 8, 9);
  const dismiss = button(page, 'Dismiss');
  await touchDrag(tile(page, ids[7]), {
    whileHeld: async () => (await dismiss.elementHandle()).waitForElementState('stable'),
  });
  await answer(page, 'Close');
  await expectTiles(page, ids);
});
