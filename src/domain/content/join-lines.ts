/** Two readings of one line differ by a letter or two. */
const SAME_LINE = 0.8;

/**
 * Joins the lines of two strips that overlap. `shared` is a reading of the overlap alone, which
 * tells a line that was read twice from one that the picture itself repeats.
 */
export function joinLines(
  above: readonly string[],
  shared: readonly string[],
  below: readonly string[],
): string[] {
  // A line cut by the overlap's end may show in a strip and not in `shared`.
  const depth = shared.length + 2;
  const tail = above.slice(-depth);
  const head = below.slice(0, depth);
  for (const line of shared) {
    const first = closest(line, tail);
    const second = closest(line, head);
    if (first < 0 || second < 0 || digitsOf(tail[first]!) !== digitsOf(head[second]!)) continue;
    tail.splice(first, 1);
    head.splice(second, 1);
  }
  return [...above, ...head, ...below.slice(depth)];
}

/** Rows of a bill may differ in one digit only, and a doubled line is better than a lost one. */
const digitsOf = (line: string) => line.replace(/\D/g, '');

function closest(line: string, lines: readonly string[]): number {
  const scores = lines.map(other => likeness(line, other));
  return scores.indexOf(Math.max(SAME_LINE, ...scores));
}

/** The share of letter pairs that two lines have in common. */
function likeness(a: string, b: string): number {
  const [first, second] = [pairsOf(a), pairsOf(b)];
  return (2 * [...first].filter(pair => second.has(pair)).length) / (first.size + second.size);
}

function pairsOf(line: string): Set<string> {
  const letters = line.toLowerCase().replace(/\s/g, '');
  return new Set(Array.from(letters, (_, index) => letters.slice(index, index + 2)));
}
