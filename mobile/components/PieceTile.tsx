import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER_WIDTH, PHOTO_ASPECT_RATIO, spacing } from '../src/styles/tokens';
import type { ClosetPiece } from '../src/sync/closetTypes';
import { createThemedStyles } from '../src/theme/createThemedStyles';
import { Badge } from './ui/Badge';
import type { IconName } from './ui/Icon';
import { Photo } from './ui/Photo';
import { PressableScale } from './ui/PressableScale';
import { SelectionMark } from './ui/SelectionMark';
import { Typography } from './ui/Typography';

interface PieceTileProps {
  piece: ClosetPiece;
  onPress: () => void;
  role?: 'button' | 'checkbox';
  /** The accessible name; defaults to the piece's name. */
  label?: string;
  caption?: string;
  isSelected?: boolean;
  actionIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A compact photo and name, for choosing among many pieces. */
export function PieceTile({
  piece,
  role = 'button',
  label,
  caption,
  isSelected = false,
  actionIcon,
  ...props
}: PieceTileProps) {
  const styles = useStyles();
  const isCheckbox = role === 'checkbox';
  return (
    <PressableScale
      {...props}
      role={role}
      aria-label={label ?? piece.name}
      aria-checked={isCheckbox ? isSelected : undefined}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <Photo url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={StyleSheet.absoluteFill} />
        <View style={styles.indicator}>
          {(isCheckbox || isSelected) && <SelectionMark shape="checkbox" isSelected={isSelected} />}
          {actionIcon && <Badge icon={actionIcon} colour="accent" />}
        </View>
      </View>
      <Typography variant="label" numberOfLines={1}>
        {piece.name}
      </Typography>
      {caption !== undefined && (
        <Typography variant="caption" colour="textSubtle" numberOfLines={1}>
          {caption}
        </Typography>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    marginBottom: spacing.xs,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.outline,
    overflow: 'hidden',
  },
  selectedFrame: { borderColor: colours.accent },
  indicator: { alignSelf: 'flex-end', margin: 6 },
}));
