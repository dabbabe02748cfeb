import { ActionMenu } from '../../../components/ui/ActionMenu';
import type { SheetVisibilityProps } from '../../../components/ui/Sheet';
import { PHOTO_SOURCES } from './photoSources';
import type { PhotoSource } from './selectPhotos';

interface PhotoSourceMenuProps extends SheetVisibilityProps {
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceMenu({ onSelect, ...menuProps }: PhotoSourceMenuProps) {
  const actions = PHOTO_SOURCES.map(({ source, label, icon }) => ({ label, icon, onPress: () => onSelect(source) }));
  return <ActionMenu {...menuProps} title="Choose a photo" actions={actions} />;
}
