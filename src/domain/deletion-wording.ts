/** What a deletion would lose: `unsaved` of the `count` originals have no slice. */
export function describeLoss(count: number, unsaved: number): string {
  if (count === 1) return unsaved ? 'It has nothing saved.' : 'What you sliced from it is kept.';
  if (unsaved === 0) return 'Each has a saved slice, which is kept.';
  return `${unsaved} ${unsaved === 1 ? 'has' : 'have'} nothing saved.`;
}

/** What the system does with deleted photos. Only iOS keeps them for a while. */
export function describeDeletion(count: number, recoverable: boolean): string {
  // After "2 have nothing saved", a bare "them" would read as those two.
  const them = ['them', 'it', 'both'][count] ?? 'them all';
  const theyLeave = count === 1 ? 'it leaves' : 'they leave';
  return recoverable
    ? `Moves ${them} to Recently Deleted. With iCloud Photos, ${theyLeave} your other devices too.`
    : `Deletes ${them} permanently. This can't be undone.`;
}

/** Candidates lists only the import window, so `tooOld` of the restored won't show up there. */
export function describeRestore(count: number, tooOld: number, importDays: number): string {
  const restored = count === 1 ? 'Restored' : `${count} restored`;
  if (tooOld === 0) return `${restored} to Candidates.`;
  const [it, is, stays] = tooOld === 1 ? ['It', 'is', 'it stays'] : ['They', 'are', 'they stay'];
  const subject = tooOld === count ? it : tooOld;
  return `${restored}. ${subject} ${is} older than ${importDays} days, so ${stays} in Photos but not in Candidates.`;
}
