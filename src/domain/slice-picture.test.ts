import { aTask } from '../../test/a-task';
import { pictureOf } from './slice-picture';

it.each([
  ['all of a strip', { sliceHeight: 585 }, ['a.jpg', 2, 'cover', false]],
  ['all of a ticket', { sliceHeight: 1560 }, ['a.jpg', 0.75, 'cover', false]],
  ['the top of a whole screen', { sliceHeight: 2532 }, ['a.jpg', 1.5, 'cover', true]],
  ['the thumbnail of a long page', { sliceHeight: 16_000 }, ['a.thumb.jpg', 2, 'cover', true]],
  [
    'a long page with no thumbnail, shrunk',
    { sliceHeight: 16_000, thumbUri: null },
    ['a.jpg', 1.5, 'contain', true],
  ],
])('shows %s', (_, slice, [fileName, aspectRatio, fit, isPartial]) => {
  expect(pictureOf(aTask(slice))).toEqual({ fileName, aspectRatio, fit, isPartial });
});
