import { clear, createStore, del, set, values } from 'idb-keyval';

const PACK_BYTES = 2_000_000;

const DATABASES = {
  photos: createStore('phone-photos', 'packs'),
  slices: createStore('phone-slices', 'packs'),
};

type Extent = [start: number, end: number, type: string];

interface Pack {
  id: string;
  bytes: Blob;
  extents: Map<string, Extent>;
}

const newPack = (): Pack => ({ id: crypto.randomUUID(), bytes: new Blob(), extents: new Map() });

/**
 * A folder in IndexedDB. A file's URL is needed without waiting, so every blob has to be at hand
 * from launch, and fetching one handle per file would make launch slower with each. Files are
 * therefore packed into a few large blobs, and cut out when asked for.
 */
export async function openPackedFolder(place: keyof typeof DATABASES) {
  const database = DATABASES[place];
  const packs = new Map<string, Pack>();
  const urls = new Map<string, string>();
  let filling = newPack();

  for (const pack of await values<Pack>(database)) {
    for (const name of pack.extents.keys()) packs.set(name, pack);
  }

  const store = (pack: Pack) =>
    pack.extents.size > 0 ? set(pack.id, pack, database) : del(pack.id, database);

  function read(name: string): Blob | undefined {
    const pack = packs.get(name);
    const extent = pack?.extents.get(name);
    return extent && pack?.bytes.slice(...extent);
  }

  function hasBytes(name: string): boolean {
    const [start, end] = packs.get(name)?.extents.get(name) ?? [0, 0];
    return end > start;
  }

  function urlOf(name: string): string | undefined {
    const unlinked = !urls.has(name) && read(name);
    if (unlinked) urls.set(name, URL.createObjectURL(unlinked));
    return urls.get(name);
  }

  async function remove(names: string[]) {
    const changed = new Set<Pack>();
    for (const name of names) {
      const pack = packs.get(name);
      if (pack?.extents.delete(name)) changed.add(pack);
      const url = urls.get(name);
      if (url) URL.revokeObjectURL(url);
      packs.delete(name);
      urls.delete(name);
    }
    await Promise.all([...changed].map(store));
  }

  /** Files that are given the same blob share its bytes. */
  async function write(files: (readonly [name: string, blob: Blob])[]) {
    await remove(files.map(([name]) => name));
    if (filling.bytes.size > PACK_BYTES || filling.extents.size === 0) filling = newPack();

    const placed = new Map<Blob, Extent>();
    let end = filling.bytes.size;
    for (const [name, blob] of files) {
      const extent: Extent = placed.get(blob) ?? [end, end + blob.size, blob.type];
      end = Math.max(end, extent[1]);
      placed.set(blob, extent);
      filling.extents.set(name, extent);
      packs.set(name, filling);
    }
    filling.bytes = new Blob([filling.bytes, ...placed.keys()]);
    await store(filling);
  }

  return { names: () => [...packs.keys()], read, hasBytes, urlOf, write, remove };
}

export async function erasePackedFolders() {
  await Promise.all(Object.values(DATABASES).map(database => clear(database)));
}
