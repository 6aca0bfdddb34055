import { CLAIMED } from './text';

/** Recognizers give the clock, carrier, signal and battery as up to this many lines. */
const MAX_LINES = 6;

const CLOCK = /^([01]?\d|2[0-3])[:.][0-5]\d([ap]\.?m\.?)?$/i;
// A thin colon gets lost: "837". A year is more likely a year.
const CLOCK_WITHOUT_COLON = /^(?!19\d\d|20\d\d)([1-9]|1\d|2[0-3])([0-5]\d)(?=\s|$)/;
// Tablets show the day beside the clock: "9:41 Tue Jan 9".
const DAY_AFTER_CLOCK =
  /^(\d\d?:\d\d\S* )[A-Z][a-z]{2},? ([A-Z][a-z]{2} \d\d?|\d\d? [A-Z][a-z]{2})\b/;
const BATTERY = /^\S{0,3}\d\d?%\S?$/;
const NETWORK = /^\W*([345]G(?!B)|(Vo)?LTE|Wi-?Fi|VPN|SOS|NoService|NoSIM|Carrier)(\S?4|\W*)$/i;
// Android's location pin, "LTE", signal and battery, read as one word: "QLUELN".
const NETWORK_AMONG_ICONS = /^[QP9®]{1,2}(L[TUI]?|U)E[ALNRD]{1,4}$/;
/** A stray character or two, a full battery, 5G ("256"), signal bars ("ull") or a wedge ("Vd4"). */
const ICON = /^([ -~]{0,2}|100|\d[45]6|[aiulI1tFw][iulI1t]{0,2}l|[A-Za-z]{0,2}44?[a-z]{0,3})$/;
const STRAY_SIGN = /(^|\s)([®©\\]|&\d)/;
const SHORT_VALUE = /^([^a-z]*[$£₠-₿].*|¥\d\d+|kr\.?|Rs\.?|TL|\d+\/\d+)$/i;

// In a shape, c is the clock, d its day, n a network, b the battery, i an icon and w a word.
const CARRIER_ON_FIRST_LINE = /^(?=(?:[^cnb]*[cnb]){2})[^w\n]*ww?[i\n]*[cnb][^w]*$/;
const CARRIER_ON_OWN_LINE = /^[^w]*\ni*ww?[ni]*\n[^w]*b[^w]*$/;

function kindOf(token: string): string {
  if (token === CLAIMED) return 'd';
  if (CLOCK.test(token)) return 'c';
  if (BATTERY.test(token)) return 'b';
  if (NETWORK.test(token) || NETWORK_AMONG_ICONS.test(token)) return 'n';
  if (SHORT_VALUE.test(token)) return 'w';
  return STRAY_SIGN.test(token) || ICON.test(token.replace(/[^\p{L}\d]/gu, '')) ? 'i' : 'w';
}

/** "Verizon 9:41 AM 100%" is "wcb". */
function shapeOf(lines: readonly string[]): string {
  return lines
    .join('\n')
    .replace(CLOCK_WITHOUT_COLON, '$1:$2')
    .replace(/(\d) (?=%|[ap]\.?m\b)|\b(No) (?=Service|SIM)/gi, '$1$2')
    .replace(DAY_AFTER_CLOCK, `$1${CLAIMED}`)
    .replace(/\S+/g, kindOf)
    .replace(/[^\S\n]/g, '');
}

function isStatusBar(shape: string): boolean {
  if (/c[^c]*c|b[^b]*b/.test(shape)) return false;
  return (
    !shape.includes('w') || CARRIER_ON_FIRST_LINE.test(shape) || CARRIER_ON_OWN_LINE.test(shape)
  );
}

/** How many of the first lines are the status bar, in text from the very top of a screen. */
export function countStatusBarLines(lines: readonly string[]): number {
  const shapes = shapeOf(lines.slice(0, MAX_LINES)).split('\n', lines.length);
  while (!isStatusBar(shapes.join('\n'))) shapes.pop();
  return shapes.length;
}

/** For text from anywhere on a screen, where a clock alone may be a plan and any word may matter. */
export function withoutStatusBar(lines: string[]): string[] {
  const bar = lines.slice(0, countStatusBarLines(lines));
  const shape = shapeOf(bar);
  const isSure = shape.includes('c') && (/[nb]/.test(shape) || STRAY_SIGN.test(bar.join('\n')));
  const shapes = shape.split('\n');
  return isSure ? lines.filter((_, index) => /[wd]/.test(shapes[index] ?? 'w')) : lines;
}
