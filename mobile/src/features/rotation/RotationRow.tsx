import { Platform, Pressable, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { formatRelativeDay } from '../../format/dates';
import { CATEGORY_LABELS, joinDetails } from '../../format/labels';
import { openPiece } from '../../navigation/openScreens';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useToday } from '../../time/useClock';

/** In a browser, a touch on the handle would otherwise scroll the list, and `onPressIn` would wait 50 ms. */
const BROWSER_HANDLE_STYLE: object | undefined = Platform.select({ web: { touchAction: 'none', cursor: 'grab' } });
const BROWSER_HANDLE_PROPS = Platform.select({ web: { delayPressIn: 0 } });

interface RotationRowProps {
  piece: ClosetPiece;
  isDragging: boolean;
  onDragStart: () => void;
  onOpenMenu: (pieceId: string) => void;
}

export function RotationRow({ piece, isDragging, onDragStart, onOpenMenu }: RotationRowProps) {
  const today = useToday();
  const styles = useStyles();
  const hasFailed = piece.syncState === 'failed';
  const lastWorn = piece.lastWornAt ? `worn ${formatRelativeDay(piece.lastWornAt, today)}` : 'unworn';
  const subtitle = hasFailed ? 'Failed to sync' : joinDetails(piece.brand ?? CATEGORY_LABELS[piece.category], lastWorn);
  return (
    <View style={[styles.row, isDragging && styles.draggedRow]}>
      <PressableScale aria-label={`${piece.name}, ${subtitle}`} style={styles.link} onPress={() => openPiece(piece.id)}>
        <Photo url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={styles.photo} />
        <View style={layout.fill}>
          <Typography variant="strong" numberOfLines={1}>
            {piece.name}
          </Typography>
          <Typography variant="caption" colour={hasFailed ? 'error' : 'textSubtle'} numberOfLines={2}>
            {subtitle}
          </Typography>
        </View>
      </PressableScale>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Move or remove ${piece.name}`}
        variant="plain"
        colour="textSubtle"
        onPress={() => onOpenMenu(piece.id)}
      />
      {/* Keyboard and screen reader users reorder through the menu. */}
      <Pressable
        {...BROWSER_HANDLE_PROPS}
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        style={[styles.handle, BROWSER_HANDLE_STYLE]}
        onPressIn={onDragStart}
      >
        <Icon name="reorder-three" size={26} colour={isDragging ? 'accent' : 'textSubtle'} />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii, surfaces }) => ({
  row: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.lg,
  },
  draggedRow: { ...surfaces.floating, borderColor: colours.accent, transform: [{ scale: 1.02 }] },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 6, paddingRight: 0 },
  photo: { width: 51, height: 68, borderRadius: radii.md },
  handle: { ...layout.centre, alignSelf: 'stretch', width: MIN_TOUCH_TARGET },
}));
