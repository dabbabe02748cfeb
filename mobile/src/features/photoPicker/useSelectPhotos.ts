import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { useAppDispatch, useDurableDispatch } from '../../store/hooks';
import { ignoreError } from '../../sync/tasks';
import { photoRequestEnded, photoRequestStarted, type PhotoRequest } from './photoRequestSlice';
import { selectPhotos } from './selectPhotos';

/** Returns `selectPhotos`. Android can end the app behind the camera or picker, so there the request is stored first. */
export function useSelectPhotos(purpose: PhotoRequest['purpose']): typeof selectPhotos {
  const dispatch = useAppDispatch();
  const dispatchDurably = useDurableDispatch();
  if (Platform.OS !== 'android') return selectPhotos;

  return async (source, maxCount) => {
    // Reading discards the result of an earlier request, which would otherwise be recovered as this one's.
    await getPendingResultAsync().catch(ignoreError);
    await dispatchDurably(photoRequestStarted({ source, purpose, startedAt: Date.now() })).catch(ignoreError);
    return selectPhotos(source, maxCount).finally(() => dispatch(photoRequestEnded()));
  };
}
