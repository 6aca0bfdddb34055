import type { Page } from '@playwright/test';
import type { PhoneHandles } from '../../dev/phone/start-phone';

export async function phoneReady(page: Page) {
  await page.waitForFunction(() => window.phone !== undefined);
}

/** Each distinct string crosses once, as thousands of screenshots may share one long data URL. */
function call(page: Page, method: string, args: unknown[]) {
  const strings = new Map<string, string>();
  const json = JSON.stringify(args, (_, value) => {
    if (typeof value !== 'string') return value;
    if (!strings.has(value)) strings.set(value, String(strings.size));
    return strings.get(value);
  });
  return page.evaluate(
    ([name, packed, table]) =>
      Reflect.get(
        window.phone!,
        name,
      )(...JSON.parse(packed, (_, value) => (typeof value === 'string' ? table[+value] : value))),
    [method, json, [...strings.keys()]] as const,
  );
}

/** `window.phone`, called from Node. */
export function phoneOf(page: Page): PhoneHandles {
  const handle =
    (method: string) =>
    async (...args: unknown[]) => {
      await phoneReady(page);
      if (method !== 'reset') return call(page, method, args);
      await Promise.all([page.waitForEvent('load'), call(page, method, args)]);
      await phoneReady(page);
    };
  // With a `then`, awaiting would take the proxy for a promise.
  return new Proxy({} as PhoneHandles, {
    get: (_, key) => (typeof key === 'string' && key !== 'then' ? handle(key) : undefined),
  });
}
