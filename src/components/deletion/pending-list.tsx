import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
import { useApp } from '@/components/app-context';
import type { Selection } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import { LIST_FOOT } from '@/styles/theme';
import { PendingRow } from './pending-row';
import { useDeletionActions } from './use-deletion-actions';
import type { SlicesOf } from './use-saved-slices';

interface PendingListProps {
  shots: readonly Screenshot[];
  slicesOf: SlicesOf;
  selection: Selection;
  /** Scrolls with the rows, so that it can't crowd them out on a small screen. */
  header: ReactElement | null;
}

const idOf = (shot: Screenshot) => shot.assetId;

export function PendingList({
  shots,
  slicesOf,
  selection: { ids, toggle },
  header,
}: PendingListProps) {
  const { system } = useApp().device;
  const navigation = useNavigation();
  const { restore } = useDeletionActions();
  const list = useRef<FlashListRef<Screenshot>>(null);
  useScrollToTop(list);

  const open = useCallback(
    ({ assetId }: Screenshot) => navigation.navigate('Original', { assetId }),
    [navigation],
  );
  const select = useCallback((shot: Screenshot) => toggle([shot.assetId]), [toggle]);
  const hold = useCallback(
    (shot: Screenshot) => {
      system.haptic('press');
      select(shot);
    },
    [select, system],
  );

  return (
    <FlashList
      ref={list}
      data={shots}
      keyExtractor={idOf}
      contentContainerStyle={LIST_FOOT}
      ListHeaderComponent={header}
      // Otherwise a row that is marked or put back at the top arrives out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <PendingRow
          shot={item}
          slicesOf={slicesOf}
          selected={ids?.has(item.assetId)}
          onPress={ids ? select : open}
          onLongPress={hold}
          onRestore={restore}
        />
      )}
    />
  );
}
