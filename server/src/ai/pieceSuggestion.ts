import type { PieceSuggestion, Season } from '@hemlore/contract';
import type { PhotoDescription } from './visionProvider.ts';
import { capitalizeText } from './capitalizeText.ts';
import { GARMENT_TRAITS, type GarmentType } from './garmentTypes.ts';

function selectSeasons(warmth: number): Season[] {
  if (warmth < 0.18) return ['summer'];
  if (warmth < 0.36) return ['spring', 'summer'];
  if (warmth < 0.44) return ['spring', 'summer', 'autumn'];
  if (warmth < 0.56) return ['spring', 'summer', 'autumn', 'winter'];
  if (warmth < 0.72) return ['spring', 'autumn', 'winter'];
  if (warmth < 0.92) return ['autumn', 'winter'];
  return ['winter'];
}

function selectStyleTag(formality: number): string {
  if (formality < 0.5) return 'casual';
  return formality < 0.75 ? 'smart casual' : 'formal';
}

/** Returns names such as "Navy striped T-shirt" and "Brown leather boots". */
function buildName(garmentType: GarmentType, { colours, pattern, material }: PhotoDescription): string {
  const isMaterialImplied = /jeans|denim|leather|fleece|jumper|beanie/.test(garmentType);
  const materialWord = isMaterialImplied ? null : material;
  const name = [colours[0], pattern === 'plain' ? materialWord : pattern, garmentType.replace(/^t-/, 'T-')]
    .filter(Boolean)
    .join(' ');
  return capitalizeText(name);
}

/** Suggests nothing for a photo without a garment. The brand needs evidence that a description does not contain. */
export function buildPieceSuggestion(description: PhotoDescription): PieceSuggestion {
  const { garmentType, colours, pattern, material } = description;
  if (!garmentType) return { name: null, category: null, colours: [], tags: [], season: [], brand: null };
  const tags = [garmentType, pattern === 'plain' ? null : pattern, material, selectStyleTag(description.formality)];
  return {
    name: buildName(garmentType, description),
    category: GARMENT_TRAITS[garmentType].category,
    colours,
    tags: tags.filter((tag) => tag !== null),
    season: selectSeasons(description.warmth),
    brand: null,
  };
}
