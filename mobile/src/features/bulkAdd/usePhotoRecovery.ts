import { router } from 'expo-router';
import { useEffect } from 'react';
import type { ToastOptions } from '../../../components/ui/Toast';
import { useErrorToast, useToast } from '../../../components/ui/ToastProvider';
import { formatCount } from '../../format/numbers';
import { useAppSelector } from '../../store/hooks';
import type { DataClient } from '../../sync/dataClient';
import { useDataClient } from '../../sync/useDataClient';
import { photoRequestEnded } from '../photoPicker/photoRequestSlice';
import { recoverPhotos } from '../photoPicker/recoverPhotos';
import { importPhotos } from './importPhotos';

const FAILURE_TOAST: ToastOptions = {
  message: 'Hemlore closed while you were adding a photo. Please try again.',
  tone: 'error',
};

async function recoverDrafts(client: DataClient, showToast: (options: ToastOptions) => void): Promise<void> {
  const userClient = client.session.getUserClient();
  const { photoRequest } = client.store.getState();
  if (!userClient || !photoRequest) return;
  const photos = photoRequest.purpose === 'newPiece' ? await recoverPhotos(photoRequest) : [];
  // Rejects if the session has ended, so that the import never starts in the next user's state.
  await userClient.dispatchDurably(photoRequestEnded());
  if (photos.length === 0) return showToast(FAILURE_TOAST);

  const { hasFailures } = await importPhotos(client, userClient, photos);
  const message = `Hemlore restarted. We kept ${formatCount(photos.length, 'photo')} in your drafts.`;
  const action = { label: 'View', onPress: () => router.navigate('/pieces/bulk-add') };
  showToast({ ...(hasFailures ? FAILURE_TOAST : { message }), action });
}

/** When a session starts with an interrupted photo request, turns the photos of new pieces into drafts. */
export function usePhotoRecovery(): void {
  const client = useDataClient();
  const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  useEffect(() => {
    if (isSignedIn) recoverDrafts(client, showToast).catch(showErrorToast);
  }, [client, isSignedIn, showToast, showErrorToast]);
}
