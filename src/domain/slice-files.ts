const SLICE_NAME = /^([0-9a-z]+-[0-9a-z]+)\.jpg$/;

/** An id starts with its time, so a task recovered from a bare slice file keeps its date. */
export function newTaskId(now: number): string {
  return `${Math.floor(now).toString(36)}-${Math.floor(Math.random() * 36 ** 8).toString(36)}`;
}

export function timeOfTaskId(id: string): number {
  return parseInt(id, 36);
}

export function sliceFileName(taskId: string): string {
  return `${taskId}.jpg`;
}

export function thumbnailFileName(taskId: string): string {
  return `${taskId}.thumb.jpg`;
}

/** Null for a thumbnail, or any other file that is no slice. */
export function taskIdOfSlice(fileName: string): string | null {
  return SLICE_NAME.exec(fileName)?.[1] ?? null;
}
