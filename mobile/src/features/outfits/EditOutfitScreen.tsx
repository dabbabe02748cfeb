import { ClosetRecordStatusScreen } from '../../../components/ClosetRecordStatusScreen';
import { useOutfit } from '../../sync/useCloset';
import { OutfitBuilder } from './OutfitBuilder';

export function EditOutfitScreen({ outfitId }: { outfitId: string }) {
  const outfit = useOutfit(outfitId);
  return outfit ? <OutfitBuilder outfit={outfit} /> : <ClosetRecordStatusScreen recordType="outfit" />;
}
