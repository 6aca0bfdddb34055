import { Directory, File, Paths } from 'expo-file-system';

/** For the app's own temporary files. */
export function scratchFolder(): Directory {
  return new Directory(Paths.cache, 'scratch');
}

/** Called before every write, since a wipe or the system may have removed the folder. */
export function ensured(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A name can come from a backup, and must not lead out of its folder. */
export function fileIn(folder: Directory, name: string): File {
  if (/^\.{0,2}$|[/\\]/.test(name)) throw new Error(`"${name}" is not a file name.`);
  return new File(folder, name);
}
