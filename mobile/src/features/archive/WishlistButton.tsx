import type { ArchiveEntry } from '@hemlore/contract';
import { IconButton } from '../../../components/ui/IconButton';
import { useWishlistToggle } from './useWishlistToggle';

export function WishlistButton({ entry }: { entry: ArchiveEntry }) {
  const { isSaved, toggle } = useWishlistToggle(entry);
  return (
    <IconButton
      variant="badge"
      icon={isSaved ? 'heart' : 'heart-outline'}
      colour={isSaved ? 'accent' : 'textPrimary'}
      label={isSaved ? `Remove ${entry.name} from Wishlist` : `Save ${entry.name} to Wishlist`}
      onPress={toggle}
    />
  );
}
