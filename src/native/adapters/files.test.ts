import { phone } from '../../../test/doubles';
import { files } from './files';

const { disk } = phone;
const rendered = (content = 'pixels') => disk.write('cache/ImageManipulator/1.jpg', content);

describe('slices', () => {
  test('keeping moves the file in, also after the folder was wiped', async () => {
    await files.slices.keep(rendered(), 'old.jpg');
    await files.slices.removeAll();
    await files.slices.keep(rendered(), 'a b.jpg');

    expect(disk.paths('cache')).toEqual([]);
    expect(await files.slices.names()).toEqual(['a b.jpg']);
    expect(Buffer.from(await files.read(files.slices.uriOf('a b.jpg'))).toString()).toBe('pixels');
  });

  test('an empty file is refused', async () => {
    await expect(files.slices.keep(rendered(''), 'a.jpg')).rejects.toThrow('empty');
    expect(await files.slices.names()).toEqual([]);
  });

  test('neither a missing file nor an empty one has bytes', () => {
    disk.write('document/slices/whole.jpg', 'pixels');
    disk.write('document/slices/empty.jpg', '');
    expect(['whole.jpg', 'empty.jpg', 'gone.jpg'].filter(files.slices.hasBytes)).toEqual([
      'whole.jpg',
    ]);
  });

  test('removing what is gone is no error', async () => {
    await files.slices.removeAll();
    await files.slices.keep(rendered(), 'a.jpg');
    await files.slices.keep(rendered(), 'b.jpg');
    await files.slices.remove('a.jpg');
    await files.slices.remove('a.jpg');

    expect(await files.slices.names()).toEqual(['b.jpg']);
  });

  test.each(['../other.txt', '..', ''])('the name "%s" is refused', async name => {
    disk.write('document/other.txt', 'mine');

    await expect(files.slices.keep(rendered(), name)).rejects.toThrow('not a file name');
    await expect(files.slices.remove(name)).rejects.toThrow('not a file name');
    expect(disk.text('document/other.txt')).toBe('mine');
  });
});

test('a temporary file replaces its namesake, and is written and read in pieces', async () => {
  disk.write('cache/scratch/backup.zip', 'an older, longer file');
  const writer = await files.createTemporary('backup.zip');
  writer.write(Uint8Array.of(1, 2, 3));
  writer.write(Uint8Array.of(4, 5));
  await writer.close();

  const reader = await files.openReader(writer.uri);
  expect(reader.size).toBe(5);
  expect([...(await reader.read(3, 10))]).toEqual([4, 5]);
  expect([...(await reader.read(0, 2))]).toEqual([1, 2]);
  reader.close();
});

test('reading a missing file rejects', async () => {
  await expect(files.read(files.slices.uriOf('a.jpg'))).rejects.toThrow('does not exist');
});

test("discarding never rejects, and spares slices and the user's files", async () => {
  const temporary = rendered();
  const spared = [disk.write('document/slices/a.jpg', 'a'), disk.write('user/backup.zip', 'b')];
  for (const uri of [temporary, temporary, ...spared, 'ph://A1']) await files.discard(uri);

  expect(disk.paths('')).toEqual(['document/slices/a.jpg', 'user/backup.zip']);
});

test("a sweep takes every temporary file, and leaves other libraries' caches", async () => {
  for (const folder of ['ImageManipulator', 'ImagePicker', 'scratch/picked', 'fonts']) {
    disk.write(`cache/${folder}/1`, 'x');
  }
  await files.sweepTemporary();
  await files.sweepTemporary();

  expect(disk.paths('cache')).toEqual(['cache/fonts/1']);
});
