import { ActionMenu } from '../../../components/ui/ActionMenu';
import { PHOTO_SOURCES } from './photoSources';
import type { PhotoSource } from './selectPhotos';

interface PhotoSourceMenuProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceMenu({ onSelect, ...menuProps }: PhotoSourceMenuProps) {
  const actions = PHOTO_SOURCES.map(({ source, label, icon }) => ({ label, icon, onPress: () => onSelect(source) }));
  return <ActionMenu {...menuProps} title="Choose a photo" actions={actions} />;
}
