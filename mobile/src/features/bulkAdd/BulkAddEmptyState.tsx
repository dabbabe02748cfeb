import { MAX_BULK_PHOTO_COUNT } from '@hemlore/contract';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { StatusView } from '../../../components/ui/StatusView';
import { layout } from '../../styles/layout';
import type { PhotoSource } from '../photoPicker/selectPhotos';

export function BulkAddEmptyState({ onSelectSource }: { onSelectSource: (source: PhotoSource) => Promise<void> }) {
  return (
    <StatusView
      icon="images-outline"
      title="Add a whole rail at once"
      message={`Choose up to ${MAX_BULK_PHOTO_COUNT} photos, or shoot one piece after another. Each stays a draft on this phone until you save.`}
    >
      <View style={layout.actionStack}>
        <Button
          label="Choose from library"
          icon="images-outline"
          size="large"
          onPress={() => onSelectSource('library')}
        />
        <Button
          label="Take photos"
          icon="camera-outline"
          variant="recessed"
          size="large"
          onPress={() => onSelectSource('camera')}
        />
      </View>
    </StatusView>
  );
}
