import type { ArchiveEntry } from '@hemlore/contract';
import { memo } from 'react';
import { PieceCard } from '../../../components/PieceCard';
import { STATUS_BADGES } from '../../../components/statusBadges';
import { joinDetails } from '../../format/labels';
import { EntryCaption } from './EntryCaption';
import { formatContributor, formatTags } from './entryLabels';
import { useOpenEntry } from './useOpenEntry';
import { WishlistButton } from './WishlistButton';

interface EntryCardProps {
  entry: ArchiveEntry;
  /** Replaces the year or season. */
  badgeLabel?: string;
  /** Replaces the contributor and tags. */
  footnote?: string;
}

export const EntryCard = memo(function EntryCard({ entry, badgeLabel, footnote }: EntryCardProps) {
  const makerNames = joinDetails(...new Set([entry.brand, entry.designer]));
  return (
    <PieceCard
      id={entry.id}
      title={entry.name}
      subtitle={`${makerNames}, ${footnote ?? joinDetails(formatContributor(entry), formatTags(entry))}`}
      caption={<EntryCaption entry={entry} footnote={footnote} />}
      photoUrl={entry.thumbnailUrl}
      thumbhash={entry.thumbhash}
      badge={entry.status === 'hidden' ? STATUS_BADGES.hidden : { label: badgeLabel ?? entry.yearOrSeason }}
      action={<WishlistButton entry={entry} />}
      onPress={useOpenEntry(entry)}
    />
  );
});

export const renderEntryCard = (entry: ArchiveEntry) => <EntryCard entry={entry} />;
