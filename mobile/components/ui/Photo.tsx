import { Image, type ImageProps } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { View, type ImageStyle, type StyleProp } from 'react-native';
import { layout } from '../../src/styles/layout';
import { useDurationMs } from '../../src/styles/motion';
import type { PhotoSource } from '../../src/sync/photoLoader';
import { usePhotoSource } from '../../src/sync/usePhotoSource';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon } from './Icon';

const DEFAULT_FALLBACK = <Icon name="image-outline" size={28} colour="textSubtle" />;

export interface PhotoProps extends Pick<ImageProps, 'onLoad'> {
  /** A server URL or a local URI. */
  url: string | null | undefined;
  thumbhash?: string | null;
  /** A smaller version, visible until `url` loads or when it cannot load. */
  previewUrl?: string | null;
  /** Without it, the photo is decorative. */
  alt?: string;
  /** Defaults to `url`. While it is unchanged, a photo without a `thumbhash` stays visible until the next `url` loads. */
  recyclingKey?: string;
  /** Replaces a photo that has no `thumbhash` and cannot be loaded or decoded, such as a HEIC in a browser. */
  fallback?: ReactNode;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
}

function PhotoLayer(props: PhotoProps) {
  const {
    url,
    thumbhash,
    recyclingKey = url,
    fallback = DEFAULT_FALLBACK,
    contentFit = 'cover',
    style,
    onLoad,
  } = props;
  const { source: resolvedSource, hasFailed, cachePolicy, onError } = usePhotoSource(url);
  const [retainedPhoto, setRetainedPhoto] = useState<{ key: string; source: PhotoSource }>();
  if (props.recyclingKey && !thumbhash && resolvedSource && resolvedSource !== retainedPhoto?.source) {
    setRetainedPhoto({ key: props.recyclingKey, source: resolvedSource });
  }
  const retainedSource = retainedPhoto && retainedPhoto.key === recyclingKey ? retainedPhoto.source : null;
  const source = resolvedSource ?? retainedSource;
  const fadeDurationMs = useDurationMs('fade');
  if (hasFailed && !thumbhash) return <View style={[style, layout.centre]}>{fallback}</View>;
  if (url && !source && !hasFailed) return <View style={style} />;
  // A file on the device decodes within a frame or two, so a placeholder and a fade would only delay it.
  const isLocalFile = source !== null && !source.headers;
  return (
    <Image
      source={source}
      // A recycled list cell must not show its previous photo while `url` loads.
      recyclingKey={recyclingKey}
      placeholder={thumbhash && !isLocalFile && !retainedSource ? { thumbhash } : null}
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
      <PhotoLayer {...layerProps} {...(previewUrl ? { thumbhash: null, fallback: null } : {})} style={styles.layer} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  frame: { overflow: 'hidden', backgroundColor: colours.surfaceRecessed },
  layer: { position: 'absolute', width: '100%', height: '100%' },
}));
