import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings';
import type { Disk } from './persistence/disk';
import { createStoredObject } from './persistence/stored-object';

export function createSettingsStore(disk: Disk) {
  return createStoredObject(disk, 'settings', settingsSchema, DEFAULT_SETTINGS);
}
