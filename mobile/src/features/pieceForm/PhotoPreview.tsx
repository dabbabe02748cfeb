import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { Typography } from '../../../components/ui/Typography';
import { spacing } from '../../styles/tokens';
import type { FormPhoto } from './garmentFormValues';

/** The content of a form's photo tile. */
export function PhotoPreview({ photo }: { photo: FormPhoto | undefined }) {
  if (!photo) return <Icon name="shirt-outline" size={44} colour="textSubtle" />;
  if ('storedPhoto' in photo) {
    const { thumbnailUrl, thumbhash } = photo.storedPhoto;
    return <Photo url={thumbnailUrl} thumbhash={thumbhash} style={styles.photo} />;
  }
  const fallback = (
    <>
      <Icon name="checkmark-circle" size={32} colour="success" />
      <Typography variant="caption" colour="textSubtle" align="center" style={styles.fallbackText}>
        Photo added. You’ll see it once saved.
      </Typography>
    </>
  );
  return <Photo url={photo.localPhoto.uri} fallback={fallback} style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0 },
  fallbackText: { padding: spacing.sm },
});
