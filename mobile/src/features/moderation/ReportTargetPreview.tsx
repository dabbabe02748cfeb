import type { ReportGroup } from '@hemlore/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { openProfile, openPublicPiece } from '../../navigation/openScreens';
import { layout } from '../../styles/layout';
import { PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { REPORT_TARGET_LABELS } from './reportLabels';

const THUMBNAIL_WIDTH = 76;

function openTarget({ targetType, targetId, owner }: ReportGroup): void {
  if (targetType === 'entry' || !owner) router.push(`/entries/${targetId}`);
  else if (targetType === 'piece') openPublicPiece(owner.handle, targetId);
  else openProfile(owner.handle);
}

function TargetThumbnail({ group: { preview, targetType } }: { group: ReportGroup }) {
  const styles = useStyles();
  if (!preview) {
    return (
      <View style={[styles.thumbnail, styles.unavailableThumbnail]}>
        <Icon name="lock-closed-outline" size={24} colour="textSubtle" />
      </View>
    );
  }
  const url = preview.photo?.thumbnailUrl;
  if (targetType === 'profile') return <Avatar name={preview.title} url={url} size={THUMBNAIL_WIDTH} />;
  return <Photo url={url} thumbhash={preview.photo?.thumbhash} style={styles.thumbnail} />;
}

export function ReportTargetPreview({ group }: { group: ReportGroup }) {
  const styles = useStyles();
  const { owner, preview } = group;
  return (
    <PressableScale style={styles.row} disabled={!preview} onPress={() => openTarget(group)}>
      <TargetThumbnail group={group} />
      <View style={layout.fill}>
        <Typography variant="overline" colour="accent">
          {REPORT_TARGET_LABELS[group.targetType]}
        </Typography>
        <Typography variant="strong">{preview?.title ?? 'No longer visible to you'}</Typography>
        <Typography variant="secondary" colour="textSubtle">
          {owner ? `@${owner.handle}` : 'former member'}
        </Typography>
        {preview && preview.description !== '' && (
          <Typography variant="caption" colour="textSubtle" numberOfLines={4}>
            {preview.description}
          </Typography>
        )}
      </View>
      {preview && <Icon name="chevron-forward" colour="textSubtle" />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_WIDTH, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.md },
  unavailableThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.surfaceRecessed,
  },
}));
