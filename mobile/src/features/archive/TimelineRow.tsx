import type { ArchiveEntry, MakerKind } from '@hemlore/contract';
import { View } from 'react-native';
import { STATUS_BADGES } from '../../../components/statusBadges';
import { Badge } from '../../../components/ui/Badge';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { joinAccessibleName, joinDetails } from '../../format/labels';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatCatalogueNumber, formatContributor, formatTags } from './entryLabels';
import type { GroupedItem } from './markGroupStarts';
import { useOpenEntry } from './useOpenEntry';
import { WishlistButton } from './WishlistButton';

const MARKER_SIZE = 12;
const PHOTO_WIDTH = '40%';
const CONTENT_INSET = MARKER_SIZE + spacing.md;

/** One entry on the timeline of a maker of `kind`, under its year when it is the first of that year. */
export function TimelineRow({ item: entry, heading, kind }: GroupedItem<ArchiveEntry> & { kind: MakerKind }) {
  const styles = useStyles();
  const openEntry = useOpenEntry(entry);
  const relatedMakerName = kind === 'brand' ? entry.designer : entry.brand;
  const isHidden = entry.status === 'hidden';

  return (
    <View style={styles.row}>
      <View style={styles.axis} />
      {heading !== null && (
        <View style={styles.year}>
          <View style={styles.marker} />
          <Typography role="heading" aria-level={2} variant="title">
            {heading}
          </Typography>
        </View>
      )}
      <View style={styles.content}>
        <PressableScale
          aria-label={joinAccessibleName(entry.name, relatedMakerName, entry.yearOrSeason, isHidden && 'Hidden')}
          style={styles.entry}
          onPress={openEntry}
        >
          <Photo url={entry.thumbnailUrl} thumbhash={entry.thumbhash} style={styles.photo} />
          <View style={[layout.fill, styles.caption]}>
            {isHidden && <Badge {...STATUS_BADGES.hidden} variant="tonal" />}
            {entry.yearOrSeason !== null && entry.yearOrSeason !== entry.year?.toString() && (
              <Typography variant="label" colour="accent">
                {entry.yearOrSeason}
              </Typography>
            )}
            <Typography variant="heading" numberOfLines={3}>
              {entry.name}
            </Typography>
            {relatedMakerName !== null && (
              <Typography variant="secondary" numberOfLines={2}>
                {relatedMakerName}
              </Typography>
            )}
            {entry.tags.length > 0 && (
              <Typography variant="caption" colour="textSubtle" numberOfLines={2}>
                {formatTags(entry)}
              </Typography>
            )}
            <Typography variant="caption" colour="textSubtle" numberOfLines={2} style={styles.credit}>
              {joinDetails(formatCatalogueNumber(entry), formatContributor(entry))}
            </Typography>
          </View>
        </PressableScale>
        <View style={styles.action}>
          <WishlistButton entry={entry} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  row: { gap: spacing.md, paddingBottom: spacing.lg },
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (MARKER_SIZE - BORDER_WIDTH) / 2,
    width: BORDER_WIDTH,
    backgroundColor: colours.outline,
  },
  year: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2, backgroundColor: colours.accent },
  content: { marginLeft: CONTENT_INSET },
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  photo: { width: PHOTO_WIDTH, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.lg },
  caption: { alignSelf: 'stretch', gap: spacing.xs, paddingVertical: spacing.xs },
  credit: { marginTop: 'auto' },
  action: { position: 'absolute', top: 0, left: PHOTO_WIDTH, marginLeft: -MIN_TOUCH_TARGET },
}));
