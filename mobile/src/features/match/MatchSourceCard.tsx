import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Photo } from '../../../components/ui/Photo';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { MatchSource } from './useImageMatches';

export function MatchSourceCard({ source, onChangePress }: { source: MatchSource; onChangePress: () => void }) {
  const styles = useStyles();
  const { name, ...photoProps } =
    'piece' in source
      ? { name: source.piece.name, url: source.piece.thumbnailUrl, thumbhash: source.piece.thumbhash }
      : { name: 'Your photo', url: source.photo.uri };
  return (
    <Surface variant="recessed" style={styles.card}>
      <Photo {...photoProps} style={styles.photo} />
      <View style={layout.fill}>
        <Typography variant="overline" colour="accent">
          Similar to
        </Typography>
        <Typography variant="strong" numberOfLines={2}>
          {name}
        </Typography>
      </View>
      <Button label="Change" aria-label="Change piece or photo" size="small" variant="tonal" onPress={onChangePress} />
    </Surface>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 54, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.sm },
}));
