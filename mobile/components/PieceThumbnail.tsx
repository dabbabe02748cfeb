import type { PhotoReference } from '@hemlore/contract';
import { PHOTO_ASPECT_RATIO } from '../src/styles/tokens';
import { createThemedStyles } from '../src/theme/createThemedStyles';
import { Photo } from './ui/Photo';

/** The decorative photo at the start of a row. */
export function PieceThumbnail({ piece }: { piece: Pick<PhotoReference, 'thumbnailUrl' | 'thumbhash'> }) {
  const styles = useStyles();
  return <Photo url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={styles.thumbnail} />;
}

const useStyles = createThemedStyles(({ radii }) => ({
  thumbnail: { width: 42, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.sm },
}));
