import { use, useRef, useState } from 'react';
import type { LocalPhoto } from '../../platform/platformServices';
import { PhotoError } from './photoError';
import { PhotoPurposeContext } from './PhotoPurposeContext';
import { preparePhoto } from './preparePhoto';
import type { PhotoSource, SelectedPhoto } from './selectPhotos';
import { useSelectPhotos } from './useSelectPhotos';

interface PhotoPickerState {
  isPreparing: boolean;
  error: PhotoError | null;
}

const IDLE_STATE: PhotoPickerState = { isPreparing: false, error: null };

/** Selects one photo, validates and resizes it, and passes it to `onPhoto`. Only the latest selection is reported. */
export function usePhotoPicker(onPhoto: (photo: LocalPhoto) => void) {
  const selectPhotos = useSelectPhotos(use(PhotoPurposeContext));
  const [state, setState] = useState(IDLE_STATE);
  const latestSelectionRef = useRef<SelectedPhoto>(undefined);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    let selection: SelectedPhoto | undefined;
    try {
      [selection] = await selectPhotos(source);
      if (!selection) return;
      latestSelectionRef.current = selection;
      setState({ isPreparing: true, error: null });
      const photo = await preparePhoto(selection);
      if (latestSelectionRef.current !== selection) return;
      onPhoto(photo);
      setState(IDLE_STATE);
    } catch (error) {
      if (!(error instanceof PhotoError)) throw error;
      if (!selection || latestSelectionRef.current === selection) setState({ isPreparing: false, error });
    }
  }

  return { ...state, pickPhoto };
}
