import type { IconName } from '../../../components/ui/Icon';
import type { PhotoSource } from './selectPhotos';

export const PHOTO_SOURCES: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose from library', icon: 'images-outline' },
];
