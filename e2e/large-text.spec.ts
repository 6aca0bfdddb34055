import {
  answer,
  answerSystem,
  button,
  expect,
  goToTab,
  install,
  openSlicer,
  test,
} from './support';
import { doubleTextSize, expectWholeWords } from './support/large-text';

test.use({ viewport: { width: 375, height: 667 } });

test('with doubled text, words stay whole and the buttons in reach', async ({ page, phone }) => {
  const press = async (name: string | RegExp) => {
    await button(page, name).first().waitFor();
    await expectWholeWords(page);
    await button(page, name).first().click();
  };
  await doubleTextSize(page);
  await install(page, { samples: true });
  const [, bill] = await phone.screenshotIds();
  await expect(page.getByText('To review', { exact: true })).toHaveCSS('font-size', '21px');

  await press('Select');
  await page.getByTestId(`candidate-${bill}`).click();
  await press('Cancel');
  await openSlicer(page, bill);
  await press('Save slice');
  await press(/^Set /);
  await press('Add to Calendar');
  await answerSystem(page, 'allow');
  await press('Add event');
  await button(page, 'Add event').waitFor({ state: 'detached' });

  await page.getByRole('textbox', { name: 'Title' }).fill('Pay the water bill '.repeat(6));
  await press('Delete');
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await expectWholeWords(page);
  await answer(page, 'Cancel');
  await press('Back');

  await goToTab(page, 'deletion');
  await page.getByTestId(`pending-${bill}`).click({ position: { x: 30, y: 30 } });
  await expect(page.getByTestId('saved-band')).toBeInViewport({ ratio: 0.5 });
  await press('Back');
  await goToTab(page, 'tasks');
  await press('Settings');
  await press('Back');
});
