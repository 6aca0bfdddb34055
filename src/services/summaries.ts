import type { Core } from './core';

export function createSummaries(_core: Core) {
  return { start(): void {} };
}
