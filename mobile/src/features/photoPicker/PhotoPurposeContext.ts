import { createContext } from 'react';
import type { PhotoRequest } from './photoRequestSlice';

/** The purpose of the photos that `usePhotoPicker` selects in a subtree. */
export const PhotoPurposeContext = createContext<PhotoRequest['purpose']>('other');
