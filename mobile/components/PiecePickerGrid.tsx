import { CATEGORIES, searchGarments, type Category } from '@hemlore/contract';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_PLURAL_LABELS } from '../src/format/labels';
import { layout } from '../src/styles/layout';
import { GUTTER, spacing } from '../src/styles/tokens';
import type { ClosetPiece } from '../src/sync/closetTypes';
import { PieceTile } from './PieceTile';
import { DRAW_DISTANCE } from './RecyclingList';
import { Chip } from './ui/Chip';
import { ChipRow } from './ui/ChipRow';
import { SearchField } from './ui/SearchField';
import { StatusView } from './ui/StatusView';

const COLUMN_COUNT = 3;

interface PiecePickerGridProps {
  pieces: readonly ClosetPiece[];
  selectedIds: readonly string[];
  isSingleChoice: boolean;
  emptyMessage: string;
  onPiecePress: (id: string) => void;
}

export function PiecePickerGrid(props: PiecePickerGridProps) {
  const { pieces, selectedIds, isSingleChoice, emptyMessage, onPiecePress } = props;
  const [query, setQuery] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);
  const deferredQuery = useDeferredValue(query);

  const categories = useMemo(
    () => CATEGORIES.filter((category) => pieces.some((piece) => piece.category === category)),
    [pieces],
  );
  const matches = useMemo(() => {
    const candidates = pieces.filter((piece) => !selectedCategory || piece.category === selectedCategory);
    return searchGarments(candidates, deferredQuery).items;
  }, [pieces, selectedCategory, deferredQuery]);

  if (pieces.length === 0) return <StatusView icon="shirt-outline" title="Nothing to choose" message={emptyMessage} />;
  return (
    <View style={layout.fill}>
      <View style={styles.controls}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Name, brand, colour or tag" />
        <ChipRow>
          {[null, ...categories].map((category) => (
            <Chip
              key={category ?? 'all'}
              role="radio"
              label={category ? CATEGORY_PLURAL_LABELS[category] : 'All'}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        key={selectedCategory}
        data={matches}
        drawDistance={DRAW_DISTANCE}
        numColumns={COLUMN_COUNT}
        keyExtractor={(piece) => piece.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
        ListEmptyComponent={
          <StatusView icon="search" title="No pieces match" message="Try another word or category." />
        }
        renderItem={({ item: piece }) => (
          <PieceTile
            piece={piece}
            role={isSingleChoice ? 'button' : 'checkbox'}
            isSelected={selectedIds.includes(piece.id)}
            onPress={() => onPiecePress(piece.id)}
            style={styles.cell}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  grid: { paddingHorizontal: GUTTER - spacing.xs },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
