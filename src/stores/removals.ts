import { z } from 'zod';
import type { Disk } from './persistence/disk';
import { createStoredObject } from './persistence/stored-object';

const removalsSchema = z.object({ taskIds: z.array(z.string()) });

/** Tasks whose deletion has begun, so that an interrupted one is finished rather than recovered. */
export function createRemovalsStore(disk: Disk) {
  return createStoredObject(disk, 'removals', removalsSchema, { taskIds: [] });
}
