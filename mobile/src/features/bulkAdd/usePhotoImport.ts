import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useDataClient, useUserClient } from '../../sync/useDataClient';
import { PhotoError } from '../photoPicker/photoError';
import type { PhotoSource } from '../photoPicker/selectPhotos';
import { useSelectPhotos } from '../photoPicker/useSelectPhotos';
import { getRemainingCapacity, importPhotos } from './importPhotos';

/** iOS reports a capture while its camera is still closing, and cannot present the camera again until it has closed. */
const CAMERA_RELAUNCH_DELAY_MS = Platform.OS === 'ios' ? 700 : 0;

/** Turns selected photos into stored drafts. An import continues after its screen has closed. */
export function usePhotoImport() {
  const client = useDataClient();
  const userClient = useUserClient();
  const navigation = useNavigation();
  const selectPhotos = useSelectPhotos('newPiece');
  const [pickerError, setPickerError] = useState<PhotoError | null>(null);

  /** Reopens the camera after each capture, until the user cancels. */
  async function addPhotos(source: PhotoSource): Promise<void> {
    setPickerError(null);
    try {
      const selectedPhotos = await selectPhotos(source, getRemainingCapacity(client.store));
      if (selectedPhotos.length === 0) return;
      const relaunchDelay = new Promise((resolve) => setTimeout(resolve, CAMERA_RELAUNCH_DELAY_MS));
      const { hasFailures } = await importPhotos(client, userClient, selectedPhotos);
      if (source !== 'camera' || hasFailures || getRemainingCapacity(client.store) === 0) return;
      await relaunchDelay;
      if (navigation.isFocused()) await addPhotos(source);
    } catch (error) {
      if (!(error instanceof PhotoError)) throw error;
      setPickerError(error);
    }
  }

  return { pickerError, addPhotos };
}
