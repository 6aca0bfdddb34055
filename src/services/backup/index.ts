import type { Core } from '../core';
import type { Recognition } from '../recognition';

export function createBackup(_core: Core, _recognition: Recognition) {
  return {};
}
