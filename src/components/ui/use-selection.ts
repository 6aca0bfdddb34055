import { useMemo, useState } from 'react';
import { useBackToEnd } from './use-back-to-end';

export type Selection = ReturnType<typeof useSelection>;

/** A list's Select mode. `ids` is null outside it, and Android's Back ends it. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const actions = useMemo(
    () => ({
      /** Enters Select mode with exactly these. */
      select: (chosen: readonly string[]) => setIds(new Set(chosen)),
      /** Adds the group, or drops it if all of it is selected already. */
      toggle: (group: readonly string[]) =>
        setIds(current => {
          const next = new Set(current);
          const hasAll = group.every(id => next.has(id));
          group.forEach(id => (hasAll ? next.delete(id) : next.add(id)));
          return next;
        }),
      end: () => setIds(null),
    }),
    [],
  );

  useBackToEnd(actions.end, ids !== null);

  return { ids, ...actions };
}
