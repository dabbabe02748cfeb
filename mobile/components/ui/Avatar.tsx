import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { useTheme } from '../../src/theme/useTheme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Typography } from './Typography';

/** The size at which the corner radius equals `radii.md`. */
const RADIUS_REFERENCE_SIZE = 40;

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** A decorative avatar. It shows the initials of `name` when there is no `url`. */
export const Avatar = memo(function Avatar({ name, url, size = 44 }: AvatarProps) {
  const { colours, radii } = useTheme();
  const initials = getInitials(name);
  const borderRadius = (radii.md * size) / RADIUS_REFERENCE_SIZE;
  return (
    <View
      aria-hidden
      style={[
        layout.centre,
        { width: size, height: size, borderRadius, overflow: 'hidden', backgroundColor: colours.accentContainer },
      ]}
    >
      {initials ? (
        <Typography
          variant="strong"
          colour="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Typography>
      ) : (
        <Icon name="person" size={size * 0.45} colour="accent" />
      )}
      {url ? <Photo url={url} fallback={null} style={styles.photo} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'transparent' },
});
