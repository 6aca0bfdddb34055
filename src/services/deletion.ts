import type { Core } from './core';

export function createDeletion(_core: Core) {
  return { start(): void {} };
}
