import { expect, type Page } from '@playwright/test';

/**
 * Plays a phone's doubled text size, which react-native-web has no setting for. All text is set in
 * the app's own title font, which is wider than any phone's and the same on every machine.
 */
export const doubleTextSize = (page: Page) =>
  page.addInitScript(() => {
    function scaleOf(element) {
      let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }
    function enlarge(element) {
      const scaled = (prefix: string) => {
        const size = element.className.match(`${prefix}-\\[(\\d+)px`)?.[1];
        return size ? `${size * scaleOf(element)}px` : '';
      };
      Object.assign(element.style, {
        fontFamily: 'Poppins_600SemiBold',
        fontSize: scaled('text'),
        lineHeight: scaled('leading'),
      });
    }
    const enlargeAll = () => document.querySelectorAll('[class*="text-["]').forEach(enlarge);
    new MutationObserver(enlargeAll).observe(document, { childList: true, subtree: true });
  });

function brokenWords() {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    for (const { 0: word, index } of text.textContent.matchAll(/(?<!\S)[a-z]+(?!\S)/gi)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, ...more] = range.getClientRects();
      if (more.some(part => part.top !== first.top) || first?.right > innerWidth) broken.push(word);
    }
  }
  return broken;
}

/** No word is split over two lines, or runs off the screen. */
export const expectWholeWords = (page: Page) =>
  expect.poll(() => page.evaluate(brokenWords)).toEqual([]);
