import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../src/styles/layout';
import { GUTTER } from '../../src/styles/tokens';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Photo, type PhotoProps } from './Photo';
import { useZoomGesture } from './useZoomGesture';

interface PhotoViewerProps extends Pick<PhotoProps, 'url' | 'previewUrl'> {
  isVisible: boolean;
  onClose: () => void;
  alt: string;
}

function ZoomablePhoto({ onClose, url, previewUrl, alt }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const { gesture, animatedStyle } = useZoomGesture(onClose);
  return (
    <>
      <StatusBar style="light" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[layout.fill, animatedStyle]}>
            <Photo url={url} previewUrl={previewUrl} alt={alt} contentFit="contain" style={styles.photo} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={{ position: 'absolute', top: insets.top + GUTTER, left: insets.left + GUTTER }}>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </>
  );
}

export function PhotoViewer(props: PhotoViewerProps) {
  return (
    <Dialog isVisible={props.isVisible} onClose={props.onClose} label={props.alt} animation="fade" backdropOpacity={1}>
      <ZoomablePhoto {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
