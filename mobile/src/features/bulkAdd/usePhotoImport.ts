import { MAX_BULK_PHOTO_COUNT } from '@hemlore/contract';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatCount } from '../../format/numbers';
import { usePlatformServices } from '../../platform/usePlatformServices';
import { useDurableDispatch } from '../../store/hooks';
import { createTaskQueue } from '../../sync/tasks';
import { useDataClient } from '../../sync/useDataClient';
import { usePhotoStore } from '../../sync/usePhotoStore';
import { getPhotoErrorMessage, PhotoError } from '../photoPicker/photoError';
import { preparePhoto } from '../photoPicker/preparePhoto';
import { selectPhotos, type PhotoSource, type SelectedPhoto } from '../photoPicker/selectPhotos';
import { draftImported, importFailed, importStarted } from './bulkAddSlice';
import { createDraft } from './draftRules';

/** iOS reports a capture while its camera is still closing, and cannot present the camera again until it has closed. */
const CAMERA_RELAUNCH_DELAY_MS = Platform.OS === 'ios' ? 700 : 0;

/** A picker copies a large selection after it has closed, so a second selection can arrive during an import. */
const importQueue = createTaskQueue();

/** Turns selected photos into stored drafts. An import continues after its screen has closed. */
export function usePhotoImport() {
  const { store } = useDataClient();
  const navigation = useNavigation();
  const dispatchDurably = useDurableDispatch();
  const { storePhoto, releasePhotos } = usePhotoStore();
  const { createUuid } = usePlatformServices();
  const [pickerError, setPickerError] = useState<PhotoError | null>(null);
  const getRemainingCapacity = () => MAX_BULK_PHOTO_COUNT - store.getState().bulkAdd.drafts.length;
  const isImporting = () => store.getState().bulkAdd.importProgress !== null;

  async function importPhoto(selectedPhoto: SelectedPhoto): Promise<void> {
    const photo = await storePhoto(await preparePhoto(selectedPhoto));
    try {
      await dispatchDurably(draftImported(createDraft(createUuid(), photo)));
    } catch (error) {
      await releasePhotos([photo]);
      throw error;
    }
  }

  /** Decodes one photo at a time, so that memory use does not depend on the number of photos. */
  async function importPhotos(selectedPhotos: SelectedPhoto[]): Promise<{ hasFailures: boolean }> {
    const acceptedPhotos = selectedPhotos.slice(0, getRemainingCapacity());
    let hasFailures = false;
    store.dispatch(importStarted(acceptedPhotos.length));
    for (const [index, selectedPhoto] of acceptedPhotos.entries()) {
      try {
        await importPhoto(selectedPhoto);
      } catch (error) {
        hasFailures = true;
        // Signing out resets the progress; the failure must not reach the next user's state.
        if (!isImporting()) return { hasFailures };
        const fileName = selectedPhoto.fileName ? ` (${selectedPhoto.fileName})` : '';
        store.dispatch(importFailed(`Photo ${index + 1}${fileName} wasn’t added. ${getPhotoErrorMessage(error)}`));
      }
    }
    const excessCount = selectedPhotos.length - acceptedPhotos.length;
    if (excessCount > 0) {
      const subject = formatCount(excessCount, 'photo wasn’t', 'photos weren’t');
      store.dispatch(importFailed(`${subject} added. You can have ${MAX_BULK_PHOTO_COUNT} drafts at a time.`));
    }
    return { hasFailures };
  }

  /** Reopens the camera after each capture, until the user cancels. */
  async function addPhotos(source: PhotoSource): Promise<void> {
    setPickerError(null);
    try {
      const selectedPhotos = await selectPhotos(source, getRemainingCapacity());
      if (selectedPhotos.length === 0) return;
      const relaunchDelay = new Promise((resolve) => setTimeout(resolve, CAMERA_RELAUNCH_DELAY_MS));
      const { hasFailures } = await importQueue.run(() => importPhotos(selectedPhotos));
      if (source !== 'camera' || hasFailures || getRemainingCapacity() === 0) return;
      await relaunchDelay;
      if (navigation.isFocused()) await addPhotos(source);
    } catch (error) {
      if (!(error instanceof PhotoError)) throw error;
      setPickerError(error);
    }
  }

  return { pickerError, addPhotos };
}
