import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { layout } from '../../styles/layout';
import { PHOTO_SOURCES } from './photoSources';
import type { PhotoSource } from './selectPhotos';

export function PhotoSourceButtons({ onSelect }: { onSelect: (source: PhotoSource) => void }) {
  return (
    <View style={layout.stack}>
      {PHOTO_SOURCES.map(({ source, label, icon }) => (
        <Button
          key={source}
          label={source === 'library' ? 'Library' : label}
          aria-label={label}
          icon={icon}
          variant={source === 'camera' ? 'tonal' : 'recessed'}
          onPress={() => onSelect(source)}
        />
      ))}
    </View>
  );
}
