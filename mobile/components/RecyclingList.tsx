import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useBottomInset } from '../src/navigation/useBottomInset';
import { layout } from '../src/styles/layout';
import { gridStyles, useGridColumnCount, useGridScreenfulCount } from './gridLayout';
import { useRefreshControl } from './ui/useRefreshControl';
import { useStagedItems } from './useStagedItems';

/** By default FlashList follows the first visible item, which moves the scroll offset after a sort or an insertion. */
const FIXED_SCROLL_OFFSET = { disabled: true };
/** FlashList's default on phones. Its default in browsers is twice as far. */
export const DRAW_DISTANCE = 250;

export interface RecyclingListProps<Item> {
  items: readonly Item[];
  /** A change of identity re-renders every visible cell. */
  renderItem: (item: Item) => ReactNode;
  /** `list` is one centred column; `grid` has as many card columns as the window fits. */
  variant?: 'list' | 'grid';
  /** Overrides the number of columns of a grid. */
  columnCount?: number;
  /** The space below each row of a list. */
  gap?: number;
  /** Defaults to the item's `id`, or to its index when it has none. */
  keyExtractor?: (item: Item, index: number) => string;
  getItemType?: (item: Item) => string;
  /** Identifies the kind of `items`, in a list that shows several kinds under one header. */
  sectionKey?: string;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  onScroll?: FlashListProps<Item>['onScroll'];
  ref?: Ref<FlashListRef<Item>>;
}

function getItemKey(item: object, index: number): string {
  return String('id' in item ? item.id : index);
}

/** A FlashList with the app's gutters, bottom inset and pull to refresh. */
export function RecyclingList<Item extends object>({
  items,
  renderItem,
  variant = 'list',
  columnCount,
  gap = 0,
  keyExtractor = getItemKey,
  sectionKey,
  header,
  empty,
  footer,
  onRefresh,
  onEndReached,
  ...listProps
}: RecyclingListProps<Item>) {
  const isGrid = variant === 'grid';
  const isEmpty = items.length === 0;
  const defaultColumnCount = useGridColumnCount();
  const screenfulCount = useGridScreenfulCount();
  const urgentCount = isGrid && header && !columnCount ? screenfulCount : Infinity;
  const stagedItems = useStagedItems(items, urgentCount, keyExtractor, sectionKey);
  // FlashList keeps the previous section's row heights as minimums. An empty commit before the paint discards them.
  const [committedSectionKey, setCommittedSectionKey] = useState(sectionKey);
  const isSectionChanging = committedSectionKey !== sectionKey;
  const data = isSectionChanging ? [] : stagedItems;
  const bottomInset = useBottomInset();
  const { height: windowHeight } = useWindowDimensions();
  // Padding replaces the rows that a new section still lacks, because shorter content would clamp the scroll offset.
  const isSectionIncomplete = sectionKey !== undefined && data.length < items.length;
  const paddingBottom = isSectionIncomplete ? windowHeight : bottomInset;
  const refreshControl = useRefreshControl(onRefresh);
  const cellStyle = useMemo(() => (isGrid ? gridStyles.cell : [layout.column, { paddingBottom: gap }]), [isGrid, gap]);
  const contentStyle = useMemo(
    () => [isGrid && gridStyles.container, isEmpty && layout.grow, { paddingBottom }],
    [isGrid, isEmpty, paddingBottom],
  );
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item }) => <View style={cellStyle}>{renderItem(item)}</View>,
    [cellStyle, renderItem],
  );
  const renderSection = (content: ReactNode, style?: ViewStyle) =>
    content ? <View style={[cellStyle, style]}>{content}</View> : null;

  return (
    <FlashList
      {...listProps}
      data={data}
      onCommitLayoutEffect={isSectionChanging ? () => setCommittedSectionKey(sectionKey) : undefined}
      renderItem={renderCell}
      keyExtractor={keyExtractor}
      numColumns={isGrid ? (columnCount ?? defaultColumnCount) : 1}
      ListHeaderComponent={renderSection(header)}
      ListEmptyComponent={renderSection(isEmpty && empty, layout.grow)}
      ListFooterComponent={renderSection(footer)}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      drawDistance={DRAW_DISTANCE}
      onEndReached={data === items ? onEndReached : undefined}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      // A browser treats every scroll event as a drag, so new search results would blur the search field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}
