import { File } from 'expo-file-system';
import { createElement, useEffect, useEffectEvent } from 'react';
import { disk } from './file-system';
import { freshState, isIos, later, nativeError } from './native';
import { photoRoll } from './photo-roll';
import { fromJpeg, toJpeg } from './picture';

export const imaging = freshState(() => ({
  /** Contexts and images that still hold a bitmap. */
  held: new Set(),
  decodes: 0,
  /** The most that any one resize shrank a side. */
  steepestShrink: 1,
  saves: [] as object[],
  diskIsFull: false,
  clearedCaches: [] as string[],
  recognitionFails: false,
  /** What the user chooses in the image picker. Null cancels. */
  pictureToPick: null,
}));

function pictureAt(uri) {
  if (!uri.startsWith('file:')) return photoRoll.visibleAt(uri)?.picture;
  const file = new File(uri);
  return file.exists ? fromJpeg(file.bytesSync()) : null;
}

function decode(uri) {
  imaging.decodes += 1;
  const picture = pictureAt(uri);
  if (!picture) throw nativeError('ERR_IMAGE_NOT_FOUND', `Could not load the image: ${uri}`);
  return picture;
}

/** Past the last row, Android throws and iOS clips. */
function crop(picture, { originY, width, height }) {
  const top = Math.floor(originY);
  const end = isIos ? Math.ceil(originY + height) : top + Math.floor(height);
  const bottom = isIos ? Math.min(end, picture.height) : end;
  if (top < 0 || bottom <= top || bottom > picture.height) throw new Error('Invalid crop options');
  const lines = picture.lines
    .filter(line => line.top >= top && line.bottom <= bottom)
    .map(line => ({ ...line, top: line.top - top, bottom: line.bottom - top }));
  return { width, height: bottom - top, lines };
}

function resize(picture, { width, height }) {
  if (![width, height].every(side => Number.isInteger(side) && side > 0)) {
    throw new Error('width and height must be whole and > 0');
  }
  const shrink = picture.height / height;
  imaging.steepestShrink = Math.max(imaging.steepestShrink, shrink, picture.width / width);
  const lines = picture.lines.map(({ text, top, bottom }) => ({
    text,
    top: top / shrink,
    bottom: bottom / shrink,
  }));
  return { width, height, lines };
}

function holdBitmap(members) {
  const object = { ...members, release: () => imaging.held.delete(object) };
  imaging.held.add(object);
  return object;
}

async function workWith(...objects) {
  await later();
  if (!objects.every(object => imaging.held.has(object))) throw new Error('Job was cancelled');
}

function imageRef(picture) {
  const image = holdBitmap({
    ...picture,
    async saveAsync(options) {
      await workWith(image);
      if (imaging.diskIsFull && isIos)
        throw new Error('Writing failed: the volume is out of space');
      const bytes = toJpeg(picture);
      const path = `cache/ImageManipulator/${imaging.saves.push(options)}.jpg`;
      const uri = disk.write(path, imaging.diskIsFull ? bytes.slice(0, 100) : bytes);
      return { uri, width: picture.width, height: picture.height, base64: null };
    },
  });
  return image;
}

function manipulate(source) {
  const isUri = typeof source === 'string';
  const steps = [];
  const step = transform => options => {
    steps.push(picture => transform(picture, options));
    return context;
  };
  const context = holdBitmap({
    crop: step(crop),
    resize: step(resize),
    async renderAsync() {
      await workWith(context, isUri ? context : source);
      const { width, height, lines } = isUri ? decode(source) : source;
      return imageRef(steps.reduce((picture, next) => next(picture), { width, height, lines }));
    },
  });
  return context;
}

jest.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
}));

function Image(props) {
  const uri = props.source?.uri ?? props.source;
  const settle = useEffectEvent(picture => {
    if (picture) [props.onLoad, props.onDisplay].forEach(notify => notify?.({ source: picture }));
    else props.onError?.({ error: 'Failed to load' });
    props.onLoadEnd?.();
  });
  useEffect(() => {
    if (typeof uri === 'string') settle(pictureAt(uri));
  }, [uri]);
  return createElement('Image', props);
}
Image.clearMemoryCache = async () => imaging.clearedCaches.push('memory') > 0;
Image.clearDiskCache = async () => imaging.clearedCaches.push('disk') > 0;

jest.doMock('expo-image', () => ({ Image }));

jest.doMock('expo-text-extractor', () => ({
  async extractTextFromImage(uri) {
    await later();
    // What follows the scheme is taken as a plain path, with any percent escapes left as they are.
    const picture = uri.startsWith('file://') && pictureAt(encodeURI(uri));
    if (!picture || imaging.recognitionFails) throw nativeError('err', 'err');
    if (!isIos && Math.min(picture.width, picture.height) < 32) throw nativeError('err', 'err');
    const lines = picture.lines.map(line => line.text);
    return isIos || lines.length === 0 ? lines : [lines.join('\n')];
  },
}));

jest.doMock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  async launchImageLibraryAsync({ quality = 1, preferredAssetRepresentationMode: mode }) {
    await later();
    const picture = imaging.pictureToPick;
    if (!picture) return { canceled: true, assets: null };
    const isCopied = quality === 1 && (!isIos || mode === 'current');
    const uri = disk.write('cache/ImagePicker/1.jpg', isCopied ? toJpeg(picture) : 'encoded again');
    return { canceled: false, assets: [{ uri, width: picture.width, height: picture.height }] };
  },
}));
