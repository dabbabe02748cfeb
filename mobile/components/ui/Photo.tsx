import { Image, type ImageProps } from 'expo-image';
import { memo } from 'react';
import { View, type ImageStyle, type StyleProp } from 'react-native';
import { useDurationMs } from '../../src/styles/motion';
import { usePhotoSource } from '../../src/sync/usePhotoSource';
import { createThemedStyles } from '../../src/theme/createThemedStyles';

export interface PhotoProps extends Pick<ImageProps, 'onLoad'> {
  /** A server URL or a local URI. */
  url: string | null | undefined;
  thumbhash?: string | null;
  /** A smaller version, visible until `url` loads or when it cannot load. */
  previewUrl?: string | null;
  /** Without it, the photo is decorative. */
  alt?: string;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
}

function PhotoLayer({ url, thumbhash, contentFit = 'cover', style, onLoad }: PhotoProps) {
  const { source, hasFailed, cachePolicy, onError } = usePhotoSource(url);
  const fadeDurationMs = useDurationMs('fade');
  if (url && !source && !hasFailed) return <View style={style} />;
  // A file on the device decodes within a frame or two, so a placeholder and a fade would only delay it.
  const isLocalFile = source !== null && !source.headers;
  return (
    <Image
      source={source}
      // A recycled list cell must not show its previous photo while `url` loads.
      recyclingKey={url}
      placeholder={thumbhash && !isLocalFile ? { thumbhash } : null}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      cachePolicy={cachePolicy}
      transition={isLocalFile ? 0 : fadeDurationMs}
      accessibilityLabel=""
      draggable={false}
      onLoad={onLoad}
      onError={onError}
      style={style}
    />
  );
}

export const Photo = memo(function Photo({ previewUrl, alt, style, ...layerProps }: PhotoProps) {
  const styles = useStyles();
  if (!previewUrl && !alt) return <PhotoLayer {...layerProps} style={[styles.frame, style]} />;
  return (
    <View role={alt ? 'img' : undefined} aria-label={alt} accessible={Boolean(alt)} style={[styles.frame, style]}>
      {previewUrl ? <PhotoLayer {...layerProps} url={previewUrl} style={styles.layer} /> : null}
      <PhotoLayer {...layerProps} thumbhash={previewUrl ? null : layerProps.thumbhash} style={styles.layer} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  frame: { overflow: 'hidden', backgroundColor: colours.surfaceRecessed },
  layer: { position: 'absolute', width: '100%', height: '100%' },
}));
