import { StyleSheet, View } from 'react-native';
import { OutfitPreview } from '../../../components/OutfitPreview';
import { STATUS_BADGES } from '../../../components/statusBadges';
import { Badge, type BadgeProps } from '../../../components/ui/Badge';
import { IconButton } from '../../../components/ui/IconButton';
import { PressableScale } from '../../../components/ui/PressableScale';
import { formatRelativeDay } from '../../format/dates';
import { joinAccessibleName, joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { openOutfit } from '../../navigation/openScreens';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import type { ClosetOutfit, ClosetPiece } from '../../sync/closetTypes';
import { useToday } from '../../time/useClock';
import { findVisibilityRestriction, isOutfitComplete, summarizeOutfitWears } from './outfitRules';
import { useOutfitPieces } from './useOutfitPieces';

function getStatusBadge(outfit: ClosetOutfit, pieces: ClosetPiece[]): BadgeProps | undefined {
  if (outfit.syncState === 'failed') return STATUS_BADGES.failed;
  if (!isOutfitComplete(pieces)) return { label: 'Needs another piece', icon: 'add-circle-outline', colour: 'warning' };
  if (outfit.syncState === 'pending') return STATUS_BADGES.pending;
  if (outfit.visibility === 'public' && findVisibilityRestriction(pieces)) {
    return { ...STATUS_BADGES.hidden, label: 'Not on your profile' };
  }
  return undefined;
}

interface OutfitCardProps {
  outfit: ClosetOutfit;
  onOpenMenu: (outfit: ClosetOutfit) => void;
}

export function OutfitCard({ outfit, onOpenMenu }: OutfitCardProps) {
  const today = useToday();
  const pieces = useOutfitPieces(outfit.pieceIds);
  const badge = getStatusBadge(outfit, pieces);
  const isPrivate = outfit.visibility === 'private';
  const { lastWornAt } = summarizeOutfitWears(pieces);
  const details = joinDetails(
    outfit.occasion || formatCount(pieces.length, 'piece'),
    lastWornAt && `worn ${formatRelativeDay(lastWornAt, today)}`,
  );

  return (
    <View>
      <PressableScale
        aria-label={joinAccessibleName(outfit.name, details, badge?.label, isPrivate && 'private')}
        onPress={() => openOutfit(outfit.id)}
      >
        <OutfitPreview pieces={pieces} name={outfit.name} details={details} captionStyle={styles.caption}>
          <View style={styles.badges}>
            <View style={layout.fill}>{badge && <Badge {...badge} />}</View>
            {isPrivate && <Badge icon="lock-closed" />}
          </View>
        </OutfitPreview>
      </PressableScale>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={`Options for ${outfit.name}`}
          onPress={() => onOpenMenu(outfit)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingRight: MIN_TOUCH_TARGET },
  badges: { ...layout.row, position: 'absolute', top: spacing.xl, left: spacing.xl, right: spacing.xl },
  menuButton: { position: 'absolute', right: spacing.sm, bottom: spacing.md },
});
