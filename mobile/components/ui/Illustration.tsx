import { Image, type ImageProps } from 'expo-image';

/** A decorative image from the app's bundled assets. */
export function Illustration({ source, style }: Pick<ImageProps, 'source' | 'style'>) {
  return <Image source={source} style={style} accessibilityLabel="" draggable={false} />;
}
