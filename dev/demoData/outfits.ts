import { MIN_OUTFIT_PIECE_COUNT, type Category, type OutfitFields, type Piece } from '@hemlore/contract';
import type { DemoContext } from './context.ts';
import type { DemoHandle } from './members.ts';

interface DemoOutfit extends Partial<OutfitFields> {
  owner: DemoHandle;
  pieceNames: Partial<Record<Category, string>>;
}

const DEMO_OUTFITS: DemoOutfit[] = [
  {
    owner: 'maya',
    name: 'Seaside weekend',
    occasion: 'Beach day',
    mood: 'Relaxed',
    visibility: 'private',
    pieceNames: {
      top: 'Red striped tee',
      bottom: 'Linen shorts',
      shoes: 'White leather trainers',
      accessory: 'Straw sun hat',
    },
  },
  {
    owner: 'maya',
    name: 'Monday meeting',
    occasion: 'Work',
    mood: 'Confident',
    rationale: 'A black blazer sharpens soft grey wool and a crisp white shirt.',
    pieceNames: {
      outerwear: 'Black blazer',
      top: 'White poplin shirt',
      bottom: 'Wide-leg wool trousers',
      shoes: 'Chestnut loafers',
      bag: 'Tan leather tote',
    },
  },
  {
    owner: 'maya',
    name: 'June wedding',
    occasion: 'Wedding guest',
    mood: 'Romantic',
    rationale: 'Gold shoes warm up emerald silk.',
    pieceNames: { dress: 'Emerald slip dress', shoes: 'Gold court shoes', bag: 'Black evening bag' },
  },
  {
    owner: 'maya',
    name: 'Saturday market',
    occasion: 'Weekend',
    mood: 'Relaxed',
    rationale: 'Stripes, denim and a trench: ready for any weather.',
    pieceNames: {
      outerwear: 'Camel trench coat',
      top: 'Breton jumper',
      bottom: 'Straight-leg jeans',
      shoes: 'White leather trainers',
    },
  },
  {
    owner: 'jonas',
    name: 'Separates',
    occasion: 'Work',
    pieceNames: {
      outerwear: 'Chalk-stripe jacket',
      top: 'Sky Oxford shirt',
      bottom: 'Flannel trousers',
      shoes: 'Penny loafers',
    },
  },
  {
    owner: 'theo',
    name: 'The usual',
    occasion: 'Night out',
    pieceNames: {
      outerwear: 'Black biker jacket',
      top: 'Heavyweight hoodie',
      bottom: 'Waxed black jeans',
      shoes: 'Black court trainers',
    },
  },
  {
    owner: 'elsie',
    name: 'Tea dance',
    occasion: 'Party',
    pieceNames: { top: 'Spotted blouse', bottom: 'Rose pleated skirt', shoes: 'Cream dancing shoes' },
  },
  {
    owner: 'kenji',
    name: 'Double denim',
    occasion: 'Weekend',
    pieceNames: {
      outerwear: 'Raw denim jacket',
      top: 'Buffalo check overshirt',
      bottom: 'Five-year jeans',
      shoes: 'Roughout boots',
    },
  },
  {
    owner: 'amara',
    name: 'Gallery opening',
    occasion: 'Party',
    pieceNames: {
      dress: 'Marigold print dress',
      outerwear: 'Violet blazer',
      shoes: 'Scarlet heels',
      bag: 'Lemon handbag',
    },
  },
];

/** Finds each named piece. Names differ under `--photos`, where `fallbackIndex` selects a piece of the same category. */
function findPieceIds(closet: Piece[], pieceNames: DemoOutfit['pieceNames'], fallbackIndex: number): string[] {
  return Object.entries(pieceNames).flatMap(([category, name]) => {
    const candidates = closet.filter((piece) => piece.category === category);
    return (candidates.find((piece) => piece.name === name) ?? candidates[fallbackIndex % candidates.length])?.id ?? [];
  });
}

export async function loadOutfits({ members, pieces }: DemoContext): Promise<void> {
  for (const [outfitIndex, { owner, pieceNames, ...fields }] of DEMO_OUTFITS.entries()) {
    const pieceIds = findPieceIds(pieces[owner], pieceNames, outfitIndex);
    if (pieceIds.length < MIN_OUTFIT_PIECE_COUNT) continue;
    await members[owner].createOutfit({ visibility: 'public', ...fields, pieceIds });
  }
}
