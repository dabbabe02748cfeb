export { OutfitsScreen as default } from '../../src/features/outfits/OutfitsScreen';
