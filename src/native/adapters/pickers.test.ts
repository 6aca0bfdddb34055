import { aPicture, fromJpeg, isIos, phone } from '../../../test/doubles';
import { files } from './files';
import { pickers } from './pickers';

const { disk } = phone;

test('a cancel gives null', async () => {
  expect([await pickers.pickImage(), await pickers.pickFile()]).toEqual([null, null]);
});

test('an image comes as it is, without photo access, and is swept later', async () => {
  phone.photoRoll.access = 'denied';
  phone.imaging.pictureToPick = aPicture({ height: 30_000 });
  const picked = await pickers.pickImage();

  expect(picked).toMatchObject({ width: 1170, height: 30_000 });
  expect(fromJpeg(await files.read(picked.uri))).toEqual(phone.imaging.pictureToPick);
  await files.sweepTemporary();
  expect(disk.paths('cache')).toEqual([]);
});

test("a file comes as a copy under its real name, and discarding it spares the user's", async () => {
  disk.offerInPicker('Earlier.zip', 'earlier');
  await pickers.pickFile();
  disk.offerInPicker('Tearoff backup.zip', 'zip');
  const picked = await pickers.pickFile();
  const bytes = await files.read(picked.uri);
  await files.discard(picked.uri);

  expect(picked.name).toBe('Tearoff backup.zip');
  expect(Buffer.from(bytes).toString()).toBe('zip');
  expect(disk.paths('user').map(disk.text)).toEqual(isIos ? [] : ['zip']);
  expect(['cache', 'tmp'].flatMap(disk.paths)).toEqual([]);
});
