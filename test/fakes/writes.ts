export type Writes = ReturnType<typeof createWrites>;

/** Every lasting change on the fake phone goes through here, so a test can count or break it. */
export function createWrites() {
  const writes = {
    /** Such as 'set tearoff/tasks/7', 'keep ID.jpg', 'remove ID.jpg' or 'delete photo 3'. */
    log: [] as string[],
    /** Says which writes fail as on a full disk. */
    fails: (_write: string) => false,

    async perform(write: string, apply: () => unknown) {
      await Promise.resolve();
      if (writes.fails(write)) throw new Error('ENOSPC (No space left on device)');
      writes.log.push(write);
      apply();
    },
  };
  return writes;
}
