import * as Haptics from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import DraggableFlatList, { type DragEndParams, type RenderItemParams } from 'react-native-draggable-flatlist';
import { Deferred } from '../../../components/ui/Deferred';
import { useRunAction } from '../../../components/ui/useRunAction';
import { useBottomInset } from '../../navigation/useBottomInset';
import { layout } from '../../styles/layout';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions } from '../../sync/useCloset';
import { RotationRow } from './RotationRow';
import { RotationRowMenu } from './RotationRowMenu';
import { RotationSuggestions } from './RotationSuggestions';
import { RotationSummary } from './RotationSummary';

/** The rows that fit on a phone's screen. */
const INITIAL_ROW_COUNT = 7;

/**
 * The vertical distance that starts a drag. On phones it leaves horizontal swipes to the suggestions and the back
 * gesture; in a browser, a drag with the default distance never starts.
 */
const ACTIVATION_DISTANCE = Platform.OS === 'web' ? 1 : 10;

/**
 * The list expects each row's offset in the content, but react-native-web subtracts the scroll offset of every
 * positioned or transformed ancestor. Without this style, a row measured after scrolling drops at a wrong index.
 */
const BROWSER_LIST_STYLE = Platform.select<ViewStyle>({ web: { position: 'static', transform: 'none' } });

/** Disables the scroll view's gesture handler, which cancels a drag in a browser. Browsers scroll without it. */
const BROWSER_SCROLL_GESTURE_PROPS = Platform.select({ web: { enabled: false } });

export function RotationList({ rotation }: { rotation: ClosetPiece[] }) {
  const { reorderRotation } = useClosetActions();
  const runAction = useRunAction();
  const paddingBottom = useBottomInset();
  const [menu, setMenu] = useState<{ pieceId?: string; isVisible: boolean }>({ isVisible: false });
  // Shown from the drop until the order is stored, so the row does not return to its previous index in between.
  const [droppedOrder, setDroppedOrder] = useState<ClosetPiece[] | null>(null);

  async function storeOrder({ data, from, to }: DragEndParams<ClosetPiece>) {
    if (from === to) return;
    setDroppedOrder(data);
    await runAction(() => reorderRotation(data.map(({ id }) => id)));
    setDroppedOrder(null);
  }

  const renderRow = useCallback(
    ({ item, drag, isActive }: RenderItemParams<ClosetPiece>) => (
      <RotationRow
        piece={item}
        isDragging={isActive}
        onDragStart={drag}
        onOpenMenu={(pieceId) => setMenu({ pieceId, isVisible: true })}
      />
    ),
    [],
  );

  return (
    <>
      <DraggableFlatList
        {...BROWSER_SCROLL_GESTURE_PROPS}
        data={droppedOrder ?? rotation}
        keyExtractor={(piece) => piece.id}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        activationDistance={ACTIVATION_DISTANCE}
        onDragEnd={storeOrder}
        onPlaceholderIndexChange={Platform.OS === 'web' ? undefined : () => Haptics.selectionAsync()}
        ListHeaderComponent={<RotationSummary rotation={rotation} />}
        ListFooterComponent={
          <Deferred>
            <RotationSuggestions />
          </Deferred>
        }
        style={BROWSER_LIST_STYLE}
        containerStyle={layout.fill}
        contentContainerStyle={[layout.column, { paddingBottom }]}
      />
      <RotationRowMenu
        pieceId={menu.pieceId}
        isVisible={menu.isVisible}
        onClose={() => setMenu({ ...menu, isVisible: false })}
      />
    </>
  );
}
