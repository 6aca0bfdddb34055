import type { Core } from './core';

export function createImporter(_core: Core) {
  return { start(): void {} };
}
