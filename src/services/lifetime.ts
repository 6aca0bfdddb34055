type CleanUp = () => unknown;

/** One run of the app. It ends before a wipe or a restart, and its work then writes nothing. */
export function createLifetime() {
  const cleanUps: CleanUp[] = [];
  let ended = false;

  return {
    hasEnded: () => ended,
    throwIfEnded(): void {
      if (ended) throw new Error('The app is restarting');
    },
    /** The end waits for a clean-up that returns a promise. */
    onEnd(cleanUp: CleanUp): void {
      cleanUps.push(cleanUp);
    },
    async end(): Promise<void> {
      ended = true;
      await Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp()));
    },
  };
}
