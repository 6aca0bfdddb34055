import type { Core } from './core';

export function createTaskEditing(_core: Core) {
  return {};
}
