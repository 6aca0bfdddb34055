import type { Files } from '@/native/files';
import type { Writes } from './writes';

const SLICES = 'file:///documents/slices/';

export function createFakeFiles(writes: Writes) {
  /** By name. */
  const kept = new Map<string, Uint8Array>();
  /** By URI. */
  const temporary = new Map<string, Uint8Array>();

  const find = (uri: string) =>
    uri.startsWith(SLICES) ? kept.get(uri.slice(SLICES.length)) : temporary.get(uri);

  async function read(uri: string) {
    const bytes = find(uri);
    if (!bytes) throw new Error(`No file at ${uri}`);
    return bytes;
  }

  function addTemporary(name: string, bytes: Uint8Array) {
    temporary.set(`file:///cache/${name}`, bytes);
    return `file:///cache/${name}`;
  }

  async function remove(name: string) {
    if (kept.has(name)) await writes.perform(`remove ${name}`, () => kept.delete(name));
  }

  const files: Files = {
    slices: {
      uriOf: name => SLICES + name,
      async keep(uri, name) {
        const bytes = await read(uri);
        if (bytes.length === 0) throw new Error('The image came out empty');
        await writes.perform(`keep ${name}`, () => kept.set(name, bytes));
        temporary.delete(uri);
      },
      names: async () => [...kept.keys()],
      hasBytes: name => !!kept.get(name)?.length,
      remove,
      async removeAll() {
        for (const name of [...kept.keys()]) await remove(name);
      },
    },
    read,
    async openReader(uri) {
      const bytes = await read(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },
    async createTemporary(name) {
      const chunks: Uint8Array[] = [];
      return {
        uri: addTemporary(name, new Uint8Array()),
        write: bytes => void chunks.push(bytes.slice()),
        close: async () => void addTemporary(name, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    discard: async uri => void temporary.delete(uri),
    sweepTemporary: async () => temporary.clear(),
  };
  return { ...files, kept, temporary, find, addTemporary };
}
