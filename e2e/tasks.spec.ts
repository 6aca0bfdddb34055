import type { Page } from '@playwright/test';
import { showFilter } from './candidates-support';
import {
  addScreenshot,
  answer,
  button,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  install,
  mouseDrag,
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
  taskRow,
  taskRows,
} from './task-support';

const THREE = [{ title: 'Rent' }, { title: 'Parcel', sliceHeight: 500 }, { title: 'Tickets' }];
const CHORES = Array.from({ length: 60 }, (_, index) => ({ title: `Chore ${index}.` }));

const grip = (page: Page, title: string) => button(page, `Move or delete: ${title}`);

for (const [pointer, drag] of Object.entries({ mouse: mouseDrag, finger: touchDrag })) {
  test(`a swipe by ${pointer} finishes a task, or deletes it after a confirm`, async ({
    page,
    phone,
  }) => {
    await installWithTasks(page, THREE);
    await drag(taskRow(page, 'Rent'), { dx: 50, steps: 3 });
    await drag(taskRow(page, 'Parcel'), { dx: 150 });
    await expectTasks(page, ['Rent', 'Tickets']);
    await expect(page.getByRole('status')).toContainText('Finished “Parcel”');
    expect(await phone.haptics()).toContain('success');
    await button(page, 'Undo').click();
    await expectTasks(page, ['Rent', 'Parcel', 'Tickets']);

    await drag(taskRow(page, 'Rent'), { dx: -150 });
    await expect(page.getByRole('dialog')).toContainText('“Rent” and its slice will be deleted');
    await answer(page, 'Cancel');
    await drag(taskRow(page, 'Parcel'), { dx: -150 });
    await answer(page, 'Delete');
    await expectTasks(page, ['Rent', 'Tickets']);
    await drag(taskRow(page, 'Rent'), { dx: 150 });
    await expectTasks(page, ['Tickets']);

    await restartOnTasks(page);
    await expectTasks(page, ['Tickets']);
    expect((await phone.sliceFiles()).filter(name => name.startsWith('seed-1'))).toEqual([]);
    await showFilter(page, 'Done');
    await drag(taskRow(page, 'Rent'), { dx: 150 });
    await showFilter(page, 'Open');
    await expectTasks(page, ['Rent', 'Tickets']);
  });

  test(`a drag by ${pointer} reorders, also after the list has changed`, async ({ page }) => {
    await installWithTasks(page, THREE);
    await drag(grip(page, 'Rent'), { dy: 200 });
    await expectTasks(page, ['Parcel', 'Rent', 'Tickets']);

    await button(page, 'Mark done: Parcel').click();
    await button(page, 'Undo').click();
    await expectTasks(page, ['Parcel', 'Rent', 'Tickets']);
    await drag(grip(page, 'Tickets'), { dy: -360 });
    await expectTasks(page, ['Tickets', 'Parcel', 'Rent']);
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await restartOnTasks(page);
    await expectTasks(page, ['Tickets', 'Parcel', 'Rent']);
  });
}

test('the keyboard alone reorders, finishes, deletes and opens', async ({ page }) => {
  await installWithTasks(page, THREE);
  async function choose(title: string, command: string) {
    await grip(page, title).press('Enter');
    await button(page, command).press('Enter');
  }

  await choose('Tickets', 'Move to top');
  await expectTasks(page, ['Tickets', 'Rent', 'Parcel']);
  await choose('Parcel', 'Move up');
  await expectTasks(page, ['Tickets', 'Parcel', 'Rent']);
  await choose('Tickets', 'Move to bottom');
  await expectTasks(page, ['Parcel', 'Rent', 'Tickets']);
  await choose('Rent', 'Move down');
  await expectTasks(page, ['Parcel', 'Tickets', 'Rent']);

  await button(page, 'Mark done: Tickets').press('Space');
  await choose('Parcel', 'Delete');
  await page.getByText('Delete this task?').waitFor();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Delete').press('Enter');
  await expectTasks(page, ['Rent']);
  await button(page, 'Rent').press('Enter');
  await expect(field(page, 'Title')).toHaveValue('Rent');
});

test('a row shows its slice, summary line and due date, and has a menu', async ({ page }) => {
  const capturedAt = new Date(2027, 4, 4, 9, 41).getTime();
  await page.clock.install({ time: capturedAt });
  await installWithTasks(page, [
    { ocrText: 'Water bill\n$84.20 due 12 May\nReference NW-20481', capturedAt },
    { title: 'Rent', summary: 'Pay the landlord', summaryState: 'done', dueAt: '2027-05-01' },
    { title: 'Parcel', dueAt: '2027-05-08' },
    { title: 'Dentist', dueAt: '2027-05-04T11:00' },
  ]);
  await expect(taskRow(page, 'Water bill')).toContainText('$84.20 · due May 12 · NW-20481');
  await expect(taskRow(page, 'Water bill').locator('img')).toHaveJSProperty('naturalWidth', 1170);
  await expect(button(page, 'Rent, Pay the landlord, overdue since May 1')).toBeVisible();
  await expect(button(page, 'Parcel, due Sat')).toBeVisible();
  await expect(page.getByText('4 open · 1 overdue · 2 due this week')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await page.clock.fastForward('02:00:00');
  await expect(button(page, 'Dentist, overdue since 11:00 AM')).toBeVisible();

  await grip(page, 'Water bill').click();
  await expect(button(page, /^Move (up|down|to)/)).toHaveText([/Move down/, /Move to bottom/]);
  await expectAccessibleInBothThemes(page);
  await answer(page, 'Mark done');
  await mouseDrag(taskRow(page, 'Parcel'), { whileHeld: () => button(page, 'Move up').waitFor() });
  await answer(page, 'Move up');
  await expectTasks(page, ['Parcel', 'Rent', 'Dentist']);
});

test('each filter says why it is empty, and a new task goes on top', async ({ page }) => {
  await install(page);
  await goToTab(page, 'tasks');
  await expect(page.getByText('No tasks yet. Slice a screenshot from Candidates.')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await showFilter(page, 'Done');
  await expect(page.getByText('Nothing done yet.')).toBeVisible();

  for (const text of ['Book the ferry', 'Water the plants']) {
    await sliceCandidate(page, await addScreenshot(page, { lines: [{ text, row: 900 }] }));
    await expect(field(page, 'Title')).toHaveValue(text);
    await button(page, 'Back').click();
  }
  await goToTab(page, 'tasks');
  await expectTasks(page, ['Water the plants', 'Book the ferry']);

  await button(page, 'Mark done: Water the plants').click();
  await button(page, 'Mark done: Book the ferry').click();
  await expect(page.getByText('All clear. Every task is done.')).toBeVisible();
  await showFilter(page, 'Done');
  await expectAccessibleInBothThemes(page);
  await button(page, 'Reopen: Book the ferry').click();
  await expectTasks(page, ['Water the plants']);
});

test('a finger scrolls a long list, which mounts only the rows nearby', async ({ page }) => {
  await installWithTasks(page, CHORES);
  await touchDrag(taskRow(page, 'Chore 3.'), { dy: -400 });
  await expect(taskRow(page, 'Chore 0.')).not.toBeInViewport();
  expect(await taskRows(page).count()).toBeLessThan(40);
  await expect(page.getByText('60 open')).toBeVisible();
});

test('a row held at the edge scrolls the list, and stays in hand', async ({ page }) => {
  await installWithTasks(page, CHORES);
  const scrolled = () => page.getByTestId('tasks-list').evaluate(list => list.scrollTop);
  await mouseDrag(grip(page, 'Chore 5.'), {
    dy: 20,
    async whileHeld() {
      const { x } = (await grip(page, 'Chore 5.').boundingBox())!;
      // The list takes its direction from the pointer's speed, which a busy machine can lose.
      await expect(async () => {
        await page.mouse.move(x, 600, { steps: 5 });
        await page.mouse.move(x, 775, { steps: 10 });
        await expect.poll(scrolled, { timeout: 5000 }).toBeGreaterThan(2600);
      }).toPass();
      await expect(taskRow(page, 'Chore 5.')).toBeInViewport();
    },
  });
  await expect(taskRows(page)).toContainText([/Chore [2-5]\d/, 'Chore 5.']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await grip(page, 'Chore 5.').press('Enter');
  await answer(page, 'Move to top');
  await restartOnTasks(page);
  await expect(taskRows(page).first()).toContainText('Chore 5.');
});

test('search looks in titles, notes and text, in Open and Done', async ({ page }) => {
  await installWithTasks(page, [
    { title: 'Lunch', note: 'Ask Zoë\nTable at Café Müller', status: 'done' },
    { ocrText: 'Collect the parcel\nPickup code 774 120' },
    { title: 'Cafeteria card' },
  ]);
  await button(page, 'Search').click();
  const box = page.getByRole('searchbox');
  await expect(box).toBeFocused();

  await page.keyboard.type('7741');
  await expectTasks(page, ['Pickup code 774 120']);
  await expect(taskRows(page).getByTestId('search-match')).toHaveText('774 1');

  await box.fill('CAFE');
  await expect(page.getByText('Found 1 open · 1 done')).toBeVisible();
  await expect(taskRow(page, 'Lunch')).toContainText('Table at Café Müller');
  await expect(taskRow(page, 'Cafeteria card')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Reopen: Lunch').click();
  await expect(page.getByText('Found 2 open · 0 done')).toBeVisible();

  await openTask(page, 'Cafeteria card');
  await field(page, 'Title').fill('Canteen card');
  await button(page, 'Back').click();
  await expectTasks(page, ['Lunch']);

  await box.fill('walrus');
  await expect(page.getByText('No task has “walrus”')).toBeVisible();
  await button(page, 'Cancel').click();
  await expectTasks(page, ['Lunch', 'Collect the parcel', 'Canteen card']);
});

test('a long list of results scrolls to its last one', async ({ page }) => {
  await installWithTasks(
    page,
    Array.from({ length: 90 }, (_, index) => ({ title: `Errand ${index + 1}`, sliceHeight: 48 })),
  );
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('errand');
  await expect(page.getByText('Found 90 open')).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Errand 90')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
