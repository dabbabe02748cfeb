import type { PiecePreview, PublicOutfit } from '@hemlore/contract';
import { View } from 'react-native';
import { OutfitCollage } from '../../../components/OutfitCollage';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { openPublicOutfit } from './memberNavigation';

interface PublicOutfitCardProps {
  ownerHandle: string;
  outfit: Pick<PublicOutfit, 'id' | 'name' | 'occasion' | 'mood'> & { pieces: PiecePreview[] };
}

export function PublicOutfitCard({ ownerHandle, outfit }: PublicOutfitCardProps) {
  const details = joinDetails(outfit.occasion, outfit.mood) || formatCount(outfit.pieces.length, 'piece');
  return (
    <PressableScale aria-label={`${outfit.name}, ${details}`} onPress={() => openPublicOutfit(ownerHandle, outfit.id)}>
      <Surface style={layout.stack}>
        <OutfitCollage pieces={outfit.pieces} />
        <View>
          <Typography variant="heading" numberOfLines={2}>
            {outfit.name}
          </Typography>
          <Typography variant="caption" colour="textSubtle" numberOfLines={1}>
            {details}
          </Typography>
        </View>
      </Surface>
    </PressableScale>
  );
}
