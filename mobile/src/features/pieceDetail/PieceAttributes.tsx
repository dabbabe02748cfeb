import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { ListRow } from '../../../components/ui/ListRow';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { useAccount } from '../../auth/useAccount';
import { formatDate } from '../../format/dates';
import { COLOUR_LABELS, LIFECYCLE_STATUS_LABELS, SEASON_LABELS } from '../../format/labels';
import { formatPrice } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { openCloset } from '../closet/openCloset';

/** Each chip opens My Closet filtered by its value. */
function AttributeChips({ piece }: { piece: ClosetPiece }) {
  const chips = [
    ...piece.colours.map((value) => ({ group: 'colour', value, label: COLOUR_LABELS[value] })),
    ...piece.season.map((value) => ({ group: 'season', value, label: SEASON_LABELS[value] })),
    ...piece.tags.map((value) => ({ group: 'tag', value, label: value })),
  ];
  if (chips.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {chips.map(({ group, value, label }) => (
        <Chip
          key={`${group}:${value}`}
          label={label}
          aria-label={`${label}, show matching pieces`}
          onPress={() => openCloset({ [group]: [value] })}
        />
      ))}
    </View>
  );
}

function ArchiveEntryRow({ piece: { archiveEntryId, isContributionQueued } }: { piece: ClosetPiece }) {
  if (isContributionQueued) {
    return <ListRow icon="library-outline" title="Going into the archive" subtitle="Published when this piece syncs" />;
  }
  if (!archiveEntryId) return null;
  return (
    <ListRow
      icon="library"
      title="In the archive"
      subtitle="View your entry"
      onPress={() => router.push(`/entries/${archiveEntryId}`)}
    />
  );
}

export function PieceAttributes({ piece }: { piece: ClosetPiece }) {
  const { currency } = useAccount();
  const valuesByLabel = {
    Size: piece.size,
    'Price paid': piece.purchasePrice === null ? null : formatPrice(piece.purchasePrice, currency),
    Status: LIFECYCLE_STATUS_LABELS[piece.lifecycleStatus],
    Added: formatDate(piece.createdAt),
    Notes: piece.notes,
  };
  const rows = Object.entries(valuesByLabel).filter(([, value]) => value !== null);
  return (
    <>
      <AttributeChips piece={piece} />
      <Surface style={styles.table}>
        {rows.map(([label, value]) => (
          <View key={label} style={styles.row}>
            <Typography variant="secondary" colour="textSubtle" style={styles.label}>
              {label}
            </Typography>
            <Typography variant="secondary" selectable style={layout.fill}>
              {value}
            </Typography>
          </View>
        ))}
      </Surface>
      <ArchiveEntryRow piece={piece} />
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { width: '28%' },
});
