import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { RefreshControl, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '@/components/app-context';
import type { Selection } from '@/components/ui';
import { type CandidateFilter, type GridItem, isDay, underDays } from '@/domain/candidates';
import type { Screenshot } from '@/domain/screenshot';
import { GUTTER, LIST_FOOT, usePalette } from '@/styles/theme';
import { CandidateTile, TILE_GAP } from './candidate-tile';
import { DayHeading } from './day-heading';
import { ImportBanner } from './import-banner';
import { NoCandidates } from './no-candidates';
import type { CandidateActions } from './use-candidate-actions';

const MIN_COLUMNS = 3;
const WIDEST_COLUMN = 160;
const SIDE_PADDING = GUTTER - TILE_GAP / 2;
const CONTENT_STYLE = { paddingHorizontal: SIDE_PADDING, ...LIST_FOOT };
/** The banner scrolls away with the grid, as with large text it would leave the grid no room. */
const BANNER_STYLE = { marginHorizontal: -SIDE_PADDING };
/** Holding the first row in place would push a new day's screenshots out of view above it. */
const NO_ANCHORING = { disabled: true };

const keyOf = (item: GridItem) => (isDay(item) ? `day ${item.startsAt}` : item.assetId);
const typeOf = (item: GridItem) => (isDay(item) ? 'day' : 'tile');

function spanDays(layout: { span?: number }, item: GridItem, _index: number, columns: number) {
  layout.span = isDay(item) ? columns : 1;
}

function useColumns() {
  const { left, right } = useSafeAreaInsets();
  const room = useWindowDimensions().width - left - right - 2 * SIDE_PADDING;
  const columns = Math.max(Math.ceil(room / WIDEST_COLUMN), MIN_COLUMNS);
  return { columns, tileWidth: room / columns - TILE_GAP };
}

function usePullToRefresh() {
  const { importer } = useApp();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await importer.scan();
    setIsRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette['accent-ink']}
      colors={[palette['accent-ink']]}
      progressBackgroundColor={palette.card}
    />
  );
}

interface CandidateGridProps {
  filter: CandidateFilter;
  shots: readonly Screenshot[];
  selectedIds: Selection['ids'];
  actions: CandidateActions;
}

export const CandidateGrid = memo(function CandidateGrid(props: CandidateGridProps) {
  const { filter, shots, selectedIds, actions } = props;
  const { columns, tileWidth } = useColumns();
  const refreshControl = usePullToRefresh();
  const items = useMemo(() => underDays(shots), [shots]);
  const list = useRef<FlashListRef<GridItem>>(null);
  useScrollToTop(list);

  const renderItem = useCallback<ListRenderItem<GridItem>>(
    ({ item }) =>
      isDay(item) ? (
        <DayHeading day={item} selectedIds={selectedIds} onToggle={actions.toggle} />
      ) : (
        <CandidateTile
          shot={item}
          width={tileWidth}
          selected={selectedIds?.has(item.assetId)}
          actions={actions}
        />
      ),
    [actions, selectedIds, tileWidth],
  );

  if (shots.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow" refreshControl={refreshControl}>
        <ImportBanner />
        <NoCandidates filter={filter} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={list}
      testID="candidates-grid"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      numColumns={columns}
      overrideItemLayout={spanDays}
      maintainVisibleContentPosition={NO_ANCHORING}
      ListHeaderComponent={ImportBanner}
      ListHeaderComponentStyle={BANNER_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={refreshControl}
    />
  );
});
