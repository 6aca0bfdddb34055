import type { Frame, Page } from '@playwright/test';
import {
  addScreenshot,
  answerSystem,
  BROKEN_IMAGE,
  button,
  drawScreenshot,
  expect,
  expectAccessible,
  launch,
  restart,
  test,
} from './support';

/** Drops or pastes an image together with a file that is none. */
function deliver(target: Page | Frame, how: 'drop' | 'paste', url: string) {
  return target.evaluate(
    async ([type, source]) => {
      const files = new DataTransfer();
      files.items.add(
        new File([await (await fetch(source)).blob()], 'a.png', { type: 'image/png' }),
      );
      files.items.add(new File(['text'], 'notes.txt', { type: 'text/plain' }));
      document.dispatchEvent(
        type === 'drop'
          ? new DragEvent(type, { dataTransfer: files })
          : new ClipboardEvent(type, { clipboardData: files }),
      );
    },
    [how, url] as const,
  );
}

test('the library survives a restart, and a reset empties it', async ({ page, phone }) => {
  await launch(page);
  expect(await phone.screenshotIds()).toEqual([]);
  const drawn = await addScreenshot(page);
  const [broken] = await phone.addScreenshots([{ url: BROKEN_IMAGE }]);

  await restart(page);
  expect(await phone.screenshotIds()).toEqual([broken, drawn]);

  await phone.reset();
  expect(await phone.screenshotIds()).toEqual([]);
});

test('the samples come at the first launch only', async ({ page, phone }) => {
  await launch(page, { samples: true });
  const ids = await phone.screenshotIds();
  expect(ids).toHaveLength(12);

  await phone.removeScreenshots(ids);
  await launch(page, { samples: true });
  expect(await phone.screenshotIds()).toEqual([]);
});

test('a narrow page is the app alone, and takes dropped and pasted images', async ({
  page,
  phone,
}) => {
  await launch(page);
  await expect(page.locator('iframe')).toHaveCount(0);
  const url = await drawScreenshot(page);
  await deliver(page, 'drop', url);
  await deliver(page, 'paste', url);
  await expect(page.getByTestId('system-notice')).toContainText('notes.txt');
  await expect.poll(() => phone.screenshotIds()).toHaveLength(2);
});

test.describe('a wide page', () => {
  test.use({ viewport: { width: 1280, height: 900 } });
  test.beforeEach(({ page }) => launch(page));

  const appOf = (page: Page) => page.mainFrame().childFrames()[0]!;
  const option = (page: Page, group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name });

  test('adds screenshots by choosing, dropping and pasting, until a reset', async ({ page }) => {
    const url = await drawScreenshot(page);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add screenshots').click();
    const buffer = Buffer.from(url.split(',')[1]!, 'base64');
    await (await chooser).setFiles({ name: 'a.png', mimeType: 'image/png', buffer });
    await deliver(page, 'paste', url);
    await deliver(appOf(page), 'drop', url);
    await expect(page.getByText('3 in the library')).toBeVisible();

    await button(page, 'Reset phone').click();
    await answerSystem(page, 'allow');
    await expect(page.getByText('0 in the library')).toBeVisible();
  });

  test('changes settings that reach the app and outlast a restart', async ({ page }) => {
    const summarize = () =>
      appOf(page).evaluate(() => window.device!.summarizer!.summarize('word '.repeat(99)));
    expect(await summarize()).toBe('word '.repeat(56).trim());
    await option(page, 'Photo access', 'Denied').check();
    await option(page, 'Summarizer', 'Refuses').check();
    await expect(summarize()).rejects.toThrow('refused');
    await option(page, 'Network', 'Offline').check();
    await expect(summarize()).rejects.toThrow('Network');

    await restart(page);
    await expect(option(page, 'Network', 'Offline')).toBeChecked();
    expect(await appOf(page).evaluate(() => window.device!.photos.access())).toBe('denied');
  });

  test('shows and removes calendar events', async ({ page, phone }) => {
    await phone.setCalendarAccess('granted');
    await appOf(page).evaluate(() =>
      window.device!.calendar.createEvent({
        calendarId: 'work',
        title: 'Dentist',
        notes: '',
        start: '2027-05-12T10:00',
        durationMinutes: 30,
        alertMinutesBefore: 10,
      }),
    );
    await expect(page.getByRole('listitem')).toContainText(/Dentist.*May 12, 10:00.*10:30.*Work/);
    await button(page, 'Remove Dentist').click();
    expect(await phone.calendarEvents()).toEqual([]);
  });

  test('opens the task that the widget shows', async ({ page }) => {
    const opened = await appOf(page).evaluateHandle(() => {
      const urls: string[] = [];
      window.device!.links.onOpen(url => urls.push(url));
      return urls;
    });
    await page.getByTestId('widget-small').getByText('All clear').click();
    // The app publishes its own snapshot at launch, which may land after this one.
    await expect(async () => {
      await appOf(page).evaluate(() =>
        window.device!.widget.publish(
          { taskId: 't1', title: 'Pay', thumbUri: null, updatedAt: '' },
          null,
        ),
      );
      await page.getByTestId('widget-medium').click();
      expect((await opened.jsonValue()).at(-1)).toBe('tearoff://task/t1');
    }).toPass();
    expect((await opened.jsonValue())[0]).toBe('tearoff://tasks');
  });

  test('has an accessible panel in light and dark', async ({ page }) => {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page, '.panel');
    }
  });
});
