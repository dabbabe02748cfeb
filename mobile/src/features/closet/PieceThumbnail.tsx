import { Photo } from '../../../components/ui/Photo';
import { PHOTO_ASPECT_RATIO } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** The decorative photo at the start of a row. */
export function PieceThumbnail({ piece }: { piece: ClosetPiece }) {
  const styles = useStyles();
  return <Photo url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={styles.thumbnail} />;
}

const useStyles = createThemedStyles(({ radii }) => ({
  thumbnail: { width: 42, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.sm },
}));
