import { z } from 'zod';
import {
  MAX_BRAND_LENGTH,
  MAX_COLOUR_COUNT,
  MAX_DESIGNER_LENGTH,
  MAX_PIECE_NAME_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_YEAR_OR_SEASON_LENGTH,
} from './limits.ts';
import { createNullableTextSchema, createRequiredTextSchema, createTextSchema, normalizeTag } from './text.ts';
import { CATEGORIES, COLOURS } from './vocabulary.ts';

export const tagSchema = createTextSchema(MAX_TAG_LENGTH, normalizeTag);

/** The descriptive fields that pieces and archive entries share. */
export const garmentFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_PIECE_NAME_LENGTH, 'Enter a name.'),
  category: z.enum(CATEGORIES, 'Choose a category.'),
  brand: createNullableTextSchema(MAX_BRAND_LENGTH),
  designer: createNullableTextSchema(MAX_DESIGNER_LENGTH),
  yearOrSeason: createNullableTextSchema(MAX_YEAR_OR_SEASON_LENGTH),
  /** The main colour comes first. */
  colours: z
    .array(z.enum(COLOURS, 'Choose a colour from the list.'))
    .overwrite((colours) => [...new Set(colours)])
    .max(MAX_COLOUR_COUNT, `Choose at most ${MAX_COLOUR_COUNT} colours.`),
  tags: z
    .array(tagSchema)
    .overwrite((tags) => [...new Set(tags)].filter((tag) => tag !== ''))
    .max(MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags.`),
});
export type GarmentFields = z.output<typeof garmentFieldsSchema>;
