import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { widgetSnapshotSchema, type WidgetSnapshot } from '@/domain/widget-snapshot';
import { ensured, fileIn } from '../folders';
import names from './names.json';

// targets/widget/Snapshot.swift reads the same two names.
const FOLDER = 'widget';
const SNAPSHOT = 'snapshot.json';

function snapshotFolder(): Directory {
  const home = Platform.OS === 'ios' ? Paths.appleSharedContainers[names.appGroup] : Paths.document;
  if (!home) throw new Error(`This build isn't entitled to the app group ${names.appGroup}.`);
  return new Directory(home, FOLDER);
}

export function thumbnailFile(name: string): File {
  return fileIn(snapshotFolder(), name);
}

/** Synchronous, as the files are small and two snapshots must never drop each other's thumbnail. */
export function writeSnapshot(snapshot: WidgetSnapshot, thumbnailUri: string | null): void {
  const folder = ensured(snapshotFolder());

  const thumbnail = thumbnailUri === null ? null : new File(thumbnailUri);
  if (snapshot.thumbUri && thumbnail?.exists) {
    thumbnail.copySync(thumbnailFile(snapshot.thumbUri), { overwrite: true });
  }

  // A write isn't atomic, and the iOS widget reads from its own process.
  const draft = fileIn(folder, `${SNAPSHOT}.draft`);
  draft.write(JSON.stringify(snapshot));
  draft.moveSync(fileIn(folder, SNAPSHOT), { overwrite: true });

  for (const entry of folder.list()) {
    if (entry.name !== SNAPSHOT && entry.name !== snapshot.thumbUri) entry.delete();
  }
}

/** Null when it is missing or broken. */
export function readSnapshot(): WidgetSnapshot | null {
  try {
    return widgetSnapshotSchema.parse(JSON.parse(fileIn(snapshotFolder(), SNAPSHOT).textSync()));
  } catch {
    return null;
  }
}
