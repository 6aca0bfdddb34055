/** Neighbours that differ by less are one surface, JPEG's noise included. */
const NOISE = 5;
/** No letter is wider than this share of a screenshot, and nearly every bubble or button is. */
const WIDEST_LETTER = 1 / 11;
/** Keeps grey and blue text above Tesseract's threshold when black text is beside it. */
const CONTRAST = 1.6;

function findFlat(luma: Uint8Array, width: number): Uint8Array {
  const flat = new Uint8Array(luma.length);
  for (let at = 0; at < luma.length; at++) {
    const here = luma[at]!;
    const across =
      Math.abs((luma[at - 1] ?? here) - here) + Math.abs((luma[at + 1] ?? here) - here);
    const down =
      Math.abs((luma[at - width] ?? here) - here) + Math.abs((luma[at + width] ?? here) - here);
    flat[at] = Number(across <= 2 * NOISE && down <= 2 * NOISE);
  }
  return flat;
}

/** Marks the flat areas that are too large to be the inside of a letter. */
function findSurfaces(luma: Uint8Array, width: number): Uint8Array {
  const unvisited = findFlat(luma, width);
  const surface = new Uint8Array(luma.length);
  const area = new Int32Array(luma.length);
  const leastArea = (width * WIDEST_LETTER) ** 2 / 2;
  let size = 0;

  function visit(at: number) {
    if (!unvisited[at]) return;
    unvisited[at] = 0;
    area[size++] = at;
  }

  for (let start = unvisited.indexOf(1); start >= 0; start = unvisited.indexOf(1, start)) {
    let [left, right] = [width, 0];
    size = 0;
    visit(start);
    for (let next = 0; next < size; next++) {
      const at = area[next]!;
      const x = at % width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      if (x > 0) visit(at - 1);
      if (x < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    if (size > leastArea && right - left > width * WIDEST_LETTER) {
      for (let next = 0; next < size; next++) surface[area[next]!] = 1;
    }
  }
  return surface;
}

/**
 * Redraws an image as dark ink on white. Tesseract sets one threshold for a whole page, and so
 * loses white text in a blue bubble next to black text in a grey one. Here a pixel is ink by how
 * far it differs from the surfaces to its left and right, whatever their colour.
 */
export function toInkOnWhite({ data, width, height }: ImageData) {
  const luma = new Uint8Array(width * height).map(
    (_, at) => (data[at * 4]! * 77 + data[at * 4 + 1]! * 150 + data[at * 4 + 2]! * 29) >> 8,
  );
  const surface = findSurfaces(luma, width);
  data.fill(255);

  for (let rowStart = 0; rowStart < luma.length; rowStart += width) {
    const row = luma.subarray(rowStart, rowStart + width);
    for (let from = 0, to = 0; from < width; from = ++to) {
      while (to < width && !surface[rowStart + to]) to++;
      if (to === from) continue;
      const before = row[from - 1] ?? row[to] ?? row[0]!;
      const after = row[to] ?? before;
      const [darkest, lightest] = [Math.min(before, after), Math.max(before, after)];
      for (let x = from; x < to; x++) {
        const ink = Math.max(darkest - row[x]!, row[x]! - lightest);
        data.fill(255 - ink * CONTRAST, (rowStart + x) * 4, (rowStart + x) * 4 + 3);
      }
    }
  }
}
