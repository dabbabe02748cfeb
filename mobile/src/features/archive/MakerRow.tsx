import type { Maker } from '@hemlore/contract';
import { router } from 'expo-router';
import { ListRow } from '../../../components/ui/ListRow';
import { Photo } from '../../../components/ui/Photo';
import { joinDetails } from '../../format/labels';
import { PHOTO_ASPECT_RATIO } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatMakerSummary, getMakerPath, MAKER_KIND_DETAILS } from './makers';

interface MakerRowProps {
  maker: Maker;
  /** A smaller row that also names the maker's kind. */
  isSearchResult?: boolean;
}

export function MakerRow({ maker, isSearchResult }: MakerRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      title={maker.name}
      subtitle={joinDetails(isSearchResult ? MAKER_KIND_DETAILS[maker.kind].label : null, formatMakerSummary(maker))}
      leading={
        <Photo
          url={maker.cover.thumbnailUrl}
          thumbhash={maker.cover.thumbhash}
          style={isSearchResult ? styles.smallCover : styles.cover}
        />
      }
      onPress={() => router.push(getMakerPath(maker.kind, maker.key))}
    />
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  cover: { width: 60, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.md },
  smallCover: { width: 36, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.sm },
}));
