import type { Core } from './core';

export function createImageOpener(_core: Core) {
  return {};
}
