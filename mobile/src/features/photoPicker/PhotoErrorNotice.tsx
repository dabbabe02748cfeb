import { Linking } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import { getPhotoErrorMessage, type PhotoError } from './photoError';

const SETTINGS_ACTION = { label: 'Open Settings', onPress: () => Linking.openSettings() };

export function PhotoErrorNotice({ error }: { error: PhotoError | null }) {
  if (!error) return null;
  const isDenied = error.code === 'camera_denied' || error.code === 'library_denied';
  return <Notice tone="error" message={getPhotoErrorMessage(error)} action={isDenied ? SETTINGS_ACTION : undefined} />;
}
