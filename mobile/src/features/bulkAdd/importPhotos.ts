import { MAX_BULK_PHOTO_COUNT } from '@hemlore/contract';
import { formatCount } from '../../format/numbers';
import type { AppStore } from '../../store/store';
import type { AppContext } from '../../sync/syncContext';
import { createTaskQueue } from '../../sync/tasks';
import type { UserClient } from '../../sync/userClient';
import { getPhotoErrorMessage } from '../photoPicker/photoError';
import { preparePhoto } from '../photoPicker/preparePhoto';
import type { SelectedPhoto } from '../photoPicker/selectPhotos';
import { draftImported, importFailed, importStarted } from './bulkAddSlice';
import { createDraft } from './draftRules';

/** A picker copies a large selection after it has closed, so a second selection can arrive during an import. */
const importQueue = createTaskQueue();

export function getRemainingCapacity(store: AppStore): number {
  return MAX_BULK_PHOTO_COUNT - store.getState().bulkAdd.drafts.length;
}

async function importPhoto({ photoStore, dispatchDurably }: UserClient, draftId: string, selectedPhoto: SelectedPhoto) {
  const photo = await photoStore.storePhoto(await preparePhoto(selectedPhoto));
  try {
    await dispatchDurably(draftImported(createDraft(draftId, photo)));
  } catch (error) {
    await photoStore.releasePhotos([photo]);
    throw error;
  }
}

/** Stores a draft per photo. Decodes one photo at a time, so that memory use does not depend on the number of photos. */
export function importPhotos(
  { store, platformServices }: AppContext,
  userClient: UserClient,
  selectedPhotos: SelectedPhoto[],
): Promise<{ hasFailures: boolean }> {
  return importQueue.run(async () => {
    const acceptedPhotos = selectedPhotos.slice(0, getRemainingCapacity(store));
    let hasFailures = false;
    store.dispatch(importStarted(acceptedPhotos.length));
    for (const [index, selectedPhoto] of acceptedPhotos.entries()) {
      try {
        await importPhoto(userClient, platformServices.createUuid(), selectedPhoto);
      } catch (error) {
        hasFailures = true;
        // Signing out resets the progress; the failure must not reach the next user's state.
        if (store.getState().bulkAdd.importProgress === null) return { hasFailures };
        const fileName = selectedPhoto.fileName ? ` (${selectedPhoto.fileName})` : '';
        store.dispatch(importFailed(`Photo ${index + 1}${fileName} wasn’t added. ${getPhotoErrorMessage(error)}`));
      }
    }
    const excessCount = selectedPhotos.length - acceptedPhotos.length;
    if (excessCount > 0) {
      const subject = formatCount(excessCount, 'photo wasn’t', 'photos weren’t');
      store.dispatch(importFailed(`${subject} added. You can have ${MAX_BULK_PHOTO_COUNT} drafts at a time.`));
    }
    return { hasFailures: hasFailures || excessCount > 0 };
  });
}
