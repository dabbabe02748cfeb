import { CATEGORY_PLURAL_LABELS } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { openCloset } from '../closet/openCloset';
import { BarChart } from './BarChart';
import { formatShare, type ClosetRankings } from './closetInsights';
import { InsightSection } from './InsightSection';

export function CategoryChart({ rankings: { categories, pieceCount } }: { rankings: ClosetRankings }) {
  return (
    <InsightSection title="Category mix" summary="What your closet is made of.">
      <BarChart
        bars={categories.map(({ value: category, count, mostWornPiece }) => ({
          id: category,
          label: CATEGORY_PLURAL_LABELS[category],
          value: count,
          valueLabel: `${formatCount(count, 'piece')} · ${formatShare(count, pieceCount)}`,
          piece: mostWornPiece,
          onPress: () => openCloset({ category: [category] }),
        }))}
      />
    </InsightSection>
  );
}
