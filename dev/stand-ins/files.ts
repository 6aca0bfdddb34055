import type { Files } from '@/native/files';
import { fetchLocal, oncePerUrl, parseUri, toDataUrl, toUri } from '../phone/blobs';
import type { Conditions } from '../phone/conditions';
import { openPackedFolder } from '../phone/packed-folder';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export async function loadFiles(conditions: Conditions) {
  const slices = await openPackedFolder('slices');
  // Held in memory: a phone, too, may empty its cache folder between launches.
  const temporary = new Map<string, { blob: Blob; url: string }>();

  function find(uri: string): Blob | undefined {
    const { place, name } = parseUri(uri);
    if (place === 'slices') return slices.read(name);
    return place === 'temporary' ? temporary.get(name)?.blob : undefined;
  }

  function blobAt(uri: string): Blob {
    const blob = find(uri);
    if (!blob) throw new Error(`No such file: ${parseUri(uri).name}`);
    return blob;
  }

  function removeTemporary(name: string) {
    const file = temporary.get(name);
    if (file) URL.revokeObjectURL(file.url);
    temporary.delete(name);
  }

  function addTemporary(blob: Blob, name: string): string {
    removeTemporary(name);
    const url = URL.createObjectURL(blob);
    temporary.set(name, { blob, url });
    return toUri('temporary', name, url);
  }

  const standIn: Files = {
    slices: {
      uriOf: name => toUri('slices', name, slices.urlOf(name)),
      async keep(temporaryUri, name) {
        conditions.throwIfFaulty('fileKeeping');
        const blob = blobAt(temporaryUri);
        if (blob.size === 0) throw new Error('The file is empty');
        await slices.write([[name, blob]]);
        await standIn.discard(temporaryUri);
      },
      hasBytes: slices.hasBytes,
      names: async () => slices.names(),
      remove: name => slices.remove([name]),
      removeAll: () => slices.remove(slices.names()),
    },
    read: async uri => bytesOf(blobAt(uri)),
    async openReader(uri) {
      const blob = blobAt(uri);
      return {
        size: blob.size,
        read: (offset, length) => bytesOf(blob.slice(offset, offset + length)),
        close() {},
      };
    },
    async createTemporary(name) {
      const parts: BlobPart[] = [];
      return {
        uri: addTemporary(new Blob(), name),
        write: bytes => void parts.push(bytes.slice()),
        close: async () => void addTemporary(new Blob(parts), name),
      };
    },
    discard: async uri => removeTemporary(parseUri(uri).name),
    sweepTemporary: async () => [...temporary.keys()].forEach(removeTemporary),
  };

  return {
    standIn,
    find,
    blobAt,
    addTemporary,
    handles: {
      sliceFiles: standIn.slices.names,
      readSlice: async (name: string) => toDataUrl(blobAt(toUri('slices', name))),
      removeSliceFile: standIn.slices.remove,
      async addSliceFiles(files: { name: string; url: string }[]) {
        const load = oncePerUrl(fetchLocal);
        const named = files.map(async ({ name, url }) => [name, await load(url)] as const);
        await slices.write(await Promise.all(named));
      },
      temporaryFiles: async () => [...temporary.keys()],
    },
  };
}

export type PhoneFiles = Awaited<ReturnType<typeof loadFiles>>;
