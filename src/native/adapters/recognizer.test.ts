import { aPicture, phone, toJpeg } from '../../../test/doubles';
import { recognizer } from './recognizer';

function imageSaying(texts, name = 'a.jpg') {
  const lines = texts.map(text => ({ text, top: 0, bottom: 40 }));
  return phone.disk.write(`document/slices/${name}`, toJpeg(aPicture({ lines })));
}

test('gives trimmed lines without blanks', async () => {
  const uri = imageSaying([' Invoice due 12 May ', ' ', '$84.20']);
  expect(await recognizer.recognize(uri)).toEqual(['Invoice due 12 May', '$84.20']);
});

test('gives no lines for an image without text', async () => {
  expect(await recognizer.recognize(imageSaying([]))).toEqual([]);
});

test('reads a file whose URI has escapes', async () => {
  expect(await recognizer.recognize(imageSaying(['Gate 4'], '50% off.jpg'))).toEqual(['Gate 4']);
});

test('a failure has words that a person can read', async () => {
  phone.imaging.recognitionFails = true;
  await expect(recognizer.recognize(imageSaying(['a']))).rejects.toThrow('Text recognition failed');
});
