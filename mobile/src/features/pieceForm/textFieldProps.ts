import {
  MAX_BRAND_LENGTH,
  MAX_DESIGNER_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PIECE_NAME_LENGTH,
  MAX_SIZE_LENGTH,
  MAX_YEAR_OR_SEASON_LENGTH,
} from '@hemlore/contract';
import type { TextFieldProps } from '../../../components/ui/TextField';

export const TEXT_FIELD_PROPS = {
  name: { label: 'Name', placeholder: 'What do you call it?', maxCharacterCount: MAX_PIECE_NAME_LENGTH },
  brand: { label: 'Brand', maxCharacterCount: MAX_BRAND_LENGTH, autoCapitalize: 'words', autoCorrect: false },
  designer: { label: 'Designer', maxCharacterCount: MAX_DESIGNER_LENGTH, autoCapitalize: 'words', autoCorrect: false },
  yearOrSeason: {
    label: 'Year or season',
    placeholder: 'Such as 2019 or AW97',
    maxCharacterCount: MAX_YEAR_OR_SEASON_LENGTH,
    autoCorrect: false,
  },
  size: { label: 'Size', maxCharacterCount: MAX_SIZE_LENGTH, autoCapitalize: 'characters', autoCorrect: false },
  purchasePrice: { label: 'Price paid', hint: 'Gives your cost per wear. Only you can see it.', inputMode: 'decimal' },
  notes: {
    label: 'Notes',
    placeholder: 'Care, fit, where you found it',
    hint: 'Only you can see these.',
    maxCharacterCount: MAX_NOTES_LENGTH,
    multiline: true,
  },
} satisfies Record<string, Omit<TextFieldProps, 'value'>>;
