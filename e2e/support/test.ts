import { test as base, expect } from '@playwright/test';
import type { PhoneHandles } from '../../dev/phone/start-phone';
import { phoneOf } from './phone';
import { servePreview } from './server';

interface Fixtures {
  phone: PhoneHandles;
  /** Uncaught errors and outside requests. A test that causes one on purpose takes it out. */
  problems: string[];
}

export const test = base.extend<Fixtures, { origin: string }>({
  origin: [
    async ({ browserName: _ }, provide) => {
      const server = await servePreview();
      await provide(server.origin);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  phone: ({ page }, provide) => provide(phoneOf(page)),
  problems: [
    async ({ context, origin }, provide) => {
      const problems: string[] = [];
      context.on('weberror', event => {
        problems.push(`Uncaught: ${event.error().stack || event.error().message}`);
      });
      await context.route(
        url => url.protocol.startsWith('http') && url.origin !== origin,
        route => {
          problems.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
