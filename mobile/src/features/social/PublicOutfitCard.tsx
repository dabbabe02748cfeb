import type { PiecePreview, PublicOutfit } from '@hemlore/contract';
import { OutfitPreview } from '../../../components/OutfitPreview';
import { PressableScale } from '../../../components/ui/PressableScale';
import { joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { openPublicOutfit } from '../../navigation/openScreens';

interface PublicOutfitCardProps {
  ownerHandle: string;
  outfit: Pick<PublicOutfit, 'id' | 'name' | 'occasion' | 'mood'> & { pieces: PiecePreview[] };
}

export function PublicOutfitCard({ ownerHandle, outfit }: PublicOutfitCardProps) {
  const details = joinDetails(outfit.occasion, outfit.mood) || formatCount(outfit.pieces.length, 'piece');
  return (
    <PressableScale aria-label={`${outfit.name}, ${details}`} onPress={() => openPublicOutfit(ownerHandle, outfit.id)}>
      <OutfitPreview pieces={outfit.pieces} name={outfit.name} details={details} />
    </PressableScale>
  );
}
