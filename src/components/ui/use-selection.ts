import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

export type Selection = ReturnType<typeof useSelection>;

/** A list's Select mode. `ids` is null outside it, and Android's Back ends it. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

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

  return { ids, ...actions };
}
