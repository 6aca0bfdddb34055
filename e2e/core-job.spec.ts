import type { Page } from '@playwright/test';
import {
  addManyScreenshots,
  addScreenshot,
  answerSystem,
  button,
  edgeHandle,
  expect,
  expectAccessible,
  goToTab,
  install,
  launch,
  mouseDrag,
  openSlicer,
  readBand,
  restart,
  setBand,
  test,
} from './support';

const BILL = {
  lines: [
    { text: 'Northwind Water', row: 300 },
    { text: 'Invoice due 12 May', row: 860 },
    { text: 'Reference NW-20481', row: 980 },
    { text: 'Usage this quarter', row: 1600 },
  ],
};

const title = (page: Page) => page.getByRole('textbox', { name: 'Title' });

async function saveBand(page: Page, assetId: string, top: number, bottom: number) {
  await openSlicer(page, assetId);
  await setBand(page, top, bottom);
  await button(page, 'Save slice').click();
}

test('check 1: a fresh install shows its screenshots, and no tasks', async ({ page }) => {
  await launch(page);
  await addManyScreenshots(page, 3, BILL);
  await expect(button(page, 'Allow photo access')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Allow photo access').click();
  await answerSystem(page, 'allow');

  await expect(page.getByTestId(/^candidate-/)).toHaveCount(3);
  await goToTab(page, 'tasks');
  await expect(page.getByText('No tasks yet. Slice a screenshot from Candidates.')).toBeVisible();
});

test('check 2: denied access blocks Candidates, with a way to Settings', async ({ page }) => {
  await launch(page);
  await button(page, 'Allow photo access').click();
  await answerSystem(page, 'deny');

  await expect(page.getByText('Photo access is off')).toBeVisible();
  await restart(page);
  await button(page, 'Open Settings').click();
  await expect(page.getByRole('dialog')).toContainText('Photo');
});

test('check 3: a band dragged to 1200–1800 gives a 1170×600 slice', async ({ page }) => {
  await install(page);
  await openSlicer(
    page,
    await addScreenshot(page, { height: 5000, lines: BILL.lines.slice(0, 2) }),
  );
  const scale = (await page.getByTestId('slicer-image').boundingBox())!.width / 1170;
  const start = await readBand(page);
  await mouseDrag(edgeHandle(page, 'Bottom'), { dy: (1500 - start.bottom) * scale });
  await edgeHandle(page, 'Bottom').evaluate(grip => grip.scrollIntoView({ block: 'center' }));
  await mouseDrag(edgeHandle(page, 'Bottom'), { dy: 300 * scale });
  await mouseDrag(edgeHandle(page, 'Top'), { dy: (1200 - start.top) * scale });

  // One screen pixel is three rows, so the last of them take a nudge.
  const dragged = await readBand(page);
  expect(Math.abs(dragged.top - 1200)).toBeLessThanOrEqual(3);
  expect(Math.abs(dragged.bottom - 1800)).toBeLessThanOrEqual(3);
  await setBand(page, 1200, 1800);
  await button(page, 'Save slice').click();

  const image = page.getByTestId('slice-image').locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 1170);
  await expect(image).toHaveJSProperty('naturalHeight', 600);
  await button(page, 'Back').click();
  await goToTab(page, 'tasks');
  await expect(page.getByTestId(/^task-/)).toHaveCount(1);
});

test('check 4: the text is read and gives the title, even across a restart', async ({
  page,
  phone,
}) => {
  await install(page);
  await phone.holdRecognition(true);
  await saveBand(page, await addScreenshot(page, BILL), 800, 1100);
  await expect(title(page)).toHaveValue(/^Screenshot task /);

  await restart(page);
  await phone.holdRecognition(false);
  await goToTab(page, 'tasks');
  await page.getByTestId(/^task-/).click();
  await expect(title(page)).toHaveValue('Invoice due 12 May');
  await expect(page.getByText(/^Invoice due 12 May\sReference NW-20481$/)).toBeVisible();
});

test('check 5: a slice without text says so, and is titled by the date', async ({
  page,
  phone,
}) => {
  await page.clock.setFixedTime(new Date(2027, 4, 4, 12));
  await install(page);
  const [photo] = await phone.addScreenshots([{ url: '/samples/sunset.webp' }]);
  await saveBand(page, photo, 800, 1600);

  await expect(page.getByText('No text found').filter({ visible: true })).toBeVisible();
  await expect(title(page)).toHaveValue('Screenshot task May 4, 2027');
});

test('the whole job can be done with the keyboard alone', async ({ page, phone }) => {
  async function tabTo(target, key = 'Enter') {
    await target.waitFor();
    const hasFocus = () => target.evaluate(element => element.contains(document.activeElement));
    for (let presses = 0; presses < 60 && !(await hasFocus()); presses++) {
      await page.keyboard.press('Tab');
    }
    expect(await hasFocus()).toBe(true);
    await page.keyboard.press(key);
  }

  await launch(page);
  const assetId = await addScreenshot(page, { lines: BILL.lines.slice(1, 3) });
  await tabTo(button(page, 'Allow photo access'));
  await tabTo(page.getByTestId('system-allow'));
  await tabTo(page.getByTestId(`candidate-${assetId}`));
  await expect(page.getByTestId('slicer-image')).not.toHaveAttribute('aria-busy', 'true');
  await tabTo(edgeHandle(page, 'Top'), 'PageUp');
  await page.keyboard.press('PageUp');
  await tabTo(button(page, 'Save slice'));
  await expect(title(page)).toHaveValue('Invoice due 12 May');

  await tabTo(button(page, 'Back'));
  await tabTo(page.getByTestId('tab-deletion'));
  await expect(page.getByText('1 slice saved')).toBeVisible();
  await tabTo(button(page, /^Delete all/));
  await tabTo(page.getByTestId('system-allow'));
  await expect(page.getByText('Nothing waiting to be deleted.')).toBeVisible();
  expect(await phone.screenshotIds()).toEqual([]);
});
