import { useOutfit } from '../../sync/useCloset';
import { MissingOutfitScreen } from './MissingOutfitScreen';
import { OutfitBuilder } from './OutfitBuilder';

export function EditOutfitScreen({ outfitId }: { outfitId: string }) {
  const outfit = useOutfit(outfitId);
  return outfit ? <OutfitBuilder outfit={outfit} /> : <MissingOutfitScreen />;
}
