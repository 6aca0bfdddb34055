import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks the page, or what a CSS selector finds in it. It polls, as text in mid-fade lacks contrast. */
export async function expectAccessible(page: Page, within = 'html') {
  const violations = async () => {
    const results = await new AxeBuilder({ page }).include(within).withTags(WCAG_AA).analyze();
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  };
  await expect.poll(violations).toEqual([]);
}

export async function expectAccessibleInBothThemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}
