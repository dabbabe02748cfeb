import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { idSchema } from './primitives.ts';

/** The fields needed to display a photo. Both URLs are absolute and require the bearer token. */
export const photoReferenceSchema = z.object({ photoUrl: z.string(), thumbnailUrl: z.string(), thumbhash: z.string() });
export type PhotoReference = z.output<typeof photoReferenceSchema>;

const uploadedPhotoSchema = photoReferenceSchema.extend({ photoKey: z.uuid() });
export type UploadedPhoto = z.output<typeof uploadedPhotoSchema>;

export const photoKeySchema = z.uuid('Add a photo.').toLowerCase();
const photoParamsSchema = z.object({ photoKey: idSchema });

export const mediaEndpoints = {
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG or HEIC photo in the multipart field `photo`',
    requestContentType: 'multipart/form-data',
    response: uploadedPhotoSchema,
    successStatus: 201,
  },
  getPhoto: {
    method: 'GET',
    path: '/media/:photoKey',
    summary: 'Download a photo',
    params: photoParamsSchema,
    responseContentType: 'image/jpeg',
  },
  getThumbnail: {
    method: 'GET',
    path: '/media/:photoKey/thumbnail',
    summary: 'Download the thumbnail of a photo',
    params: photoParamsSchema,
    responseContentType: 'image/webp',
  },
} as const satisfies EndpointTable;
