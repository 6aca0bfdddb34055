import type { Core } from './core';

export function createCalendarEvents(_core: Core) {
  return {};
}
