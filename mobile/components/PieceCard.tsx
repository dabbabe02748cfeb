import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinAccessibleName, NO_BREAK_SPACE } from '../src/format/labels';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, PHOTO_ASPECT_RATIO, spacing } from '../src/styles/tokens';
import { createThemedStyles } from '../src/theme/createThemedStyles';
import { Badge, type BadgeProps } from './ui/Badge';
import { Photo } from './ui/Photo';
import { PressableScale } from './ui/PressableScale';
import { SelectionMark } from './ui/SelectionMark';
import { Typography } from './ui/Typography';

export interface PieceCardProps {
  id: string;
  title: string;
  /** An empty subtitle keeps its height, so that all cards in a grid are equally tall. */
  subtitle?: string | null;
  /** Rendered in place of `title` and `subtitle`, which remain the accessible name. */
  caption?: ReactNode;
  photoUrl: string | null | undefined;
  thumbhash?: string | null;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
  badge?: BadgeProps;
  isPrivate?: boolean;
  isInRotation?: boolean;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  /** Rendered at the top right, outside the pressable area. */
  action?: ReactNode;
}

interface CardBadgesProps extends Pick<PieceCardProps, 'badge' | 'isPrivate' | 'isInRotation' | 'isSelected'> {
  hasAction: boolean;
}

function CardBadges({ badge, isPrivate, isInRotation, isSelected, hasAction }: CardBadgesProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badges, hasAction && styles.badgesBesideAction]}>
      {badge?.label ? <Badge {...badge} /> : null}
      <View style={styles.statusIcons}>
        {isSelected !== undefined && <SelectionMark shape="checkbox" isSelected={isSelected} />}
        {isPrivate && <Badge icon="lock-closed" />}
        {isInRotation && <Badge icon="repeat" />}
      </View>
    </View>
  );
}

export const PieceCard = memo(function PieceCard(props: PieceCardProps) {
  const { id, title, subtitle, onPress, onLongPress, badge, isPrivate, isInRotation, isSelected, action } = props;
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;
  const accessibleName = joinAccessibleName(
    title,
    subtitle,
    badge?.label,
    isPrivate && 'private',
    isInRotation && 'in rotation',
  );

  const card = (
    <PressableScale
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Photo url={props.photoUrl} thumbhash={props.thumbhash} recyclingKey={id} style={styles.photo} />
      <View style={styles.caption}>
        {props.caption ?? (
          <>
            <Typography variant="secondaryStrong" numberOfLines={1}>
              {title}
            </Typography>
            <Typography variant="caption" colour="textSubtle" numberOfLines={1}>
              {subtitle || NO_BREAK_SPACE}
            </Typography>
          </>
        )}
      </View>
      <CardBadges
        badge={badge}
        isPrivate={isPrivate}
        isInRotation={isInRotation}
        isSelected={isSelected}
        hasAction={Boolean(action)}
      />
    </PressableScale>
  );
  if (!action) return card;
  return (
    <View>
      {card}
      <View style={styles.action}>{action}</View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colours, radii, surfaces }) => ({
  card: { ...surfaces.card, borderRadius: radii.lg, overflow: 'hidden' },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentContainer },
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
  caption: { paddingHorizontal: 10, paddingVertical: 7 },
  badges: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  badgesBesideAction: { right: MIN_TOUCH_TARGET - spacing.xs },
  statusIcons: { alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
  action: { position: 'absolute', top: BORDER_WIDTH, right: BORDER_WIDTH },
}));
