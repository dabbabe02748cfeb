import { garmentFieldsSchema, type GarmentFields, type PhotoReference } from '@hemlore/contract';
import { z } from 'zod';
import type { LocalPhoto } from '../../platform/platformServices';

/** A photo selected in this form, or the one that the edited record already has. */
export type FormPhoto = { localPhoto: LocalPhoto } | { storedPhoto: PhotoReference };

export const garmentFormSchema = garmentFieldsSchema.extend({
  photo: z.custom<FormPhoto>(Boolean, { error: 'Add a photo.', abort: false }),
});
export type GarmentFormValues = z.input<typeof garmentFormSchema>;

/** The initial values for editing `garment`, or those of an empty form. */
export function createGarmentFormValues(garment?: GarmentFields & PhotoReference) {
  return {
    photo: garment && {
      storedPhoto: { photoUrl: garment.photoUrl, thumbnailUrl: garment.thumbnailUrl, thumbhash: garment.thumbhash },
    },
    name: garment?.name ?? '',
    category: garment?.category,
    brand: garment?.brand ?? '',
    designer: garment?.designer ?? '',
    yearOrSeason: garment?.yearOrSeason ?? '',
    colours: garment?.colours ?? [],
    tags: garment?.tags ?? [],
  };
}
