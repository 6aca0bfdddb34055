// How iOS, Android's file system and SQLite each report a full disk.
const DISK_FULL = /ENOSPC|SQLITE_FULL|disk is full|(no|enough|out of) space|Code=640/i;

/** Why something failed, as a sentence for the user. */
export function causeOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  if (DISK_FULL.test(message)) return 'Your phone is out of storage space.';
  return /[.!?]$/.test(message) ? message : `${message}.`;
}
