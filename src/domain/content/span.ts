/** Rows or columns of the narrow copy: `start` is included, `end` is not. */
export interface Span {
  start: number;
  end: number;
}

export const spanAt = (at: number): Span => ({ start: at, end: at + 1 });

export const lengthOf = ({ start, end }: Span) => end - start;

export const middleOf = ({ start, end }: Span) => (start + end) / 2;

export const holds = ({ start, end }: Span, at: number) => at >= start && at < end;

export const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

export const encloses = (outer: Span, inner: Span) =>
  outer.start <= inner.start && inner.end <= outer.end;

export const distanceTo = ({ start, end }: Span, at: number) => Math.max(start - at, at - end, 0);

export const isWithin = ({ least, most }: { least: number; most: number }, value: number) =>
  value >= least && value <= most;

export function widen({ start, end }: Span, by: number): Span {
  return { start: start - Math.round(by), end: end + Math.round(by) };
}

export function clip({ start, end }: Span, to: Span): Span {
  return { start: Math.max(start, to.start), end: Math.min(end, to.end) };
}

export function hullOf(spans: readonly Span[]): Span {
  return {
    start: Math.min(...spans.map(span => span.start)),
    end: Math.max(...spans.map(span => span.end)),
  };
}

/** Each row or column of a span. */
export const placesIn = ({ start, end }: Span) =>
  Array.from({ length: end - start }, (_, index) => start + index);

/** The unbroken stretches of a span that pass the test. */
export function runsIn({ start, end }: Span, passes: (at: number) => boolean): Span[] {
  const runs: Span[] = [];
  for (let at = start; at < end; at++) {
    const first = at;
    while (at < end && passes(at)) at++;
    if (at > first) runs.push({ start: first, end: at });
  }
  return runs;
}

/** The unbroken stretch around `at`, which is taken to pass the test itself. */
export function runAround(at: number, within: Span, passes: (at: number) => boolean): Span {
  let start = at;
  let end = at + 1;
  while (start > within.start && passes(start - 1)) start--;
  while (end < within.end && passes(end)) end++;
  return { start, end };
}

/** What is left of a span once the holes are taken out. */
export function without(span: Span, holes: readonly Span[]): Span[] {
  const rest: Span[] = [];
  let start = span.start;
  for (const hole of inOrder(holes)) {
    rest.push({ start, end: Math.min(hole.start, span.end) });
    start = Math.max(start, hole.end);
  }
  return [...rest, { start, end: span.end }].filter(part => lengthOf(part) > 0);
}

export function inOrder<T extends Span>(spans: readonly T[]): T[] {
  return [...spans].sort((a, b) => a.start - b.start);
}

/** The first of the items that score highest. */
export function bestOf<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Joins the spans that overlap or touch. */
export function merged(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of inOrder(spans)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}
