import type { PhotoReference } from '@hemlore/contract';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../src/navigation/goBack';
import { layout } from '../src/styles/layout';
import { useDurationMs } from '../src/styles/motion';
import { BORDER_WIDTH, HEADER_HEIGHT, MAX_CONTENT_WIDTH, PHOTO_ASPECT_RATIO, spacing } from '../src/styles/tokens';
import { createThemedStyles } from '../src/theme/createThemedStyles';
import { TopFade } from './ui/EdgeFade';
import { IconButton } from './ui/IconButton';
import { Photo } from './ui/Photo';
import { PhotoViewer } from './ui/PhotoViewer';
import { Screen } from './ui/Screen';
import { Typography } from './ui/Typography';
import { useScrollContentStyle } from './ui/useScrollContentStyle';

const FULL_WIDTH_ASPECT_RATIO = 0.86;
const INSET_PHOTO_HEIGHT = 440;

interface PhotoHeaderScreenProps {
  title: string;
  photo: PhotoReference;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen that starts with a large photo. Its header floats over the photo and turns opaque once that scrolls away. */
export function PhotoHeaderScreen({ title, photo, actions, children }: PhotoHeaderScreenProps) {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle(false);
  const transitionDuration = useDurationMs('selection');
  const { width } = useWindowDimensions();
  const statusBarHeight = useSafeAreaInsets().top;
  const topInset = Math.max(statusBarHeight, spacing.sm);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  const isFullWidth = width < MAX_CONTENT_WIDTH;
  const photoHeight = isFullWidth
    ? Math.min(width / FULL_WIDTH_ASPECT_RATIO + statusBarHeight, width / PHOTO_ASPECT_RATIO)
    : INSET_PHOTO_HEIGHT;
  const opaqueOffset = photoHeight - HEADER_HEIGHT - topInset;
  const photoProps = { url: photo.photoUrl, previewUrl: photo.thumbnailUrl, alt: title };

  return (
    <Screen hasTopInset={false}>
      <View style={[styles.header, { paddingTop: topInset }]}>
        <TopFade height={statusBarHeight} />
        <Animated.View
          style={[
            styles.headerFill,
            { opacity: Number(isHeaderOpaque), transitionProperty: 'opacity', transitionDuration },
          ]}
        />
        <View style={[layout.column, layout.row, styles.headerRow]}>
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
          <Typography variant="strong" numberOfLines={1} style={styles.headerTitle}>
            {isHeaderOpaque ? title : null}
          </Typography>
          {actions}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueOffset)}
      >
        <Pressable
          role="button"
          aria-label="View photo full screen"
          style={[styles.photo, { height: photoHeight }, !isFullWidth && [styles.insetPhoto, { marginTop: topInset }]]}
          onPress={() => setIsViewerVisible(true)}
        >
          <Photo {...photoProps} thumbhash={photo.thumbhash} style={layout.fill} />
        </Pressable>
        <View style={contentStyle}>{children}</View>
      </ScrollView>
      <PhotoViewer {...photoProps} isVisible={isViewerVisible} onClose={() => setIsViewerVisible(false)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerRow: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  headerTitle: { flex: 1, paddingLeft: spacing.xs },
  headerFill: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.outline,
    backgroundColor: colours.background,
  },
  photo: { marginBottom: spacing.lg },
  insetPhoto: { alignSelf: 'center', aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.xl, overflow: 'hidden' },
}));
