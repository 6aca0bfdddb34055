/** Up to this many changes are placed one by one, which spares comparing every item again. */
const FEW = 16;

export function withChanges<Item>(
  sorted: readonly Item[],
  leaving: readonly Item[],
  arriving: readonly Item[],
  compare: (one: Item, other: Item) => number,
): Item[] {
  if (leaving.length + arriving.length > FEW) {
    const gone = new Set(leaving);
    return sorted
      .filter(item => !gone.has(item))
      .concat(arriving)
      .sort(compare);
  }

  const list = sorted.slice();
  for (const item of leaving) list.splice(list.indexOf(item), 1);
  for (const item of arriving) {
    let [low, high] = [0, list.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(list[middle]!, item) < 0) low = middle + 1;
      else high = middle;
    }
    list.splice(low, 0, item);
  }
  return list;
}
