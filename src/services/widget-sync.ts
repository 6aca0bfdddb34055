import type { Core } from './core';

export function createWidgetSync(_core: Core) {
  return { start(): void {} };
}
