import { MAX_ROTATION_SIZE } from '@hemlore/contract';
import { router } from 'expo-router';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { formatCount } from '../../format/numbers';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { useRotation } from '../../sync/useCloset';
import { createThemedStyles } from '../../theme/createThemedStyles';

const WINDOW_WIDTH_PER_THUMBNAIL = 100;
const THUMBNAIL_HEIGHT = 44;

interface ShortcutTileProps {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

function ShortcutTile({ icon, label, isHighlighted, onPress }: ShortcutTileProps) {
  const styles = useStyles();
  const colour = isHighlighted ? 'accent' : 'textPrimary';
  return (
    <PressableScale aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} size={22} colour={colour} />
      <Typography variant="captionStrong" colour={colour} maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </PressableScale>
  );
}

export const ClosetShortcuts = memo(function ClosetShortcuts() {
  const styles = useStyles();
  const rotation = useRotation();
  const draftCount = useAppSelector((state) => state.bulkAdd.drafts.length);
  const thumbnailCount = Math.ceil(useWindowDimensions().width / WINDOW_WIDTH_PER_THUMBNAIL);
  const summary = rotation.length === 0 ? 'Choose pieces' : `${rotation.length} of ${MAX_ROTATION_SIZE}`;
  return (
    <View style={layout.row}>
      <PressableScale
        aria-label={`Rotation, ${summary}`}
        style={styles.rotationStrip}
        onPress={() => router.push('/rotation')}
      >
        <View style={styles.labels}>
          <Typography variant="secondaryStrong">In rotation</Typography>
          <Typography variant="caption" colour="textSubtle">
            {summary}
          </Typography>
        </View>
        <View style={styles.thumbnails}>
          {rotation.slice(0, thumbnailCount).map((piece) => (
            <Photo key={piece.id} url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={styles.thumbnail} />
          ))}
        </View>
      </PressableScale>
      <ShortcutTile icon="albums-outline" label="Outfits" onPress={() => router.push('/outfits')} />
      <ShortcutTile
        icon="images-outline"
        label={draftCount > 0 ? formatCount(draftCount, 'draft') : 'Bulk add'}
        isHighlighted={draftCount > 0}
        onPress={() => router.push('/pieces/bulk-add')}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ radii, surfaces }) => ({
  rotationStrip: {
    ...surfaces.recessed,
    ...layout.row,
    flex: 1,
    borderRadius: radii.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  tile: {
    ...surfaces.recessed,
    ...layout.centre,
    alignSelf: 'stretch',
    gap: 2,
    minWidth: 66,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
  },
  labels: { flexShrink: 1 },
  // Thumbnails that do not fit wrap to a second line, which the fixed height clips.
  thumbnails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    height: THUMBNAIL_HEIGHT,
    overflow: 'hidden',
  },
  thumbnail: { width: THUMBNAIL_HEIGHT * PHOTO_ASPECT_RATIO, height: THUMBNAIL_HEIGHT, borderRadius: radii.sm },
}));
