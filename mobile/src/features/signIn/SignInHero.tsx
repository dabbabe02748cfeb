import { View } from 'react-native';
import dressImage from '../../../assets/garments/dress.jpg';
import jacketImage from '../../../assets/garments/jacket.jpg';
import skirtImage from '../../../assets/garments/skirt.jpg';
import { Illustration } from '../../../components/ui/Illustration';
import { PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** In paint order. */
const CARDS = [
  { position: 'left', source: jacketImage },
  { position: 'right', source: skirtImage },
  { position: 'centre', source: dressImage },
] as const;

export function SignInHero() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hero}>
      {CARDS.map(({ position, source }) => (
        <View key={position} style={[styles.card, styles[position]]}>
          <Illustration source={source} style={styles.image} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii, surfaces }) => ({
  hero: { width: '100%', aspectRatio: 1.64 },
  card: {
    ...surfaces.floating,
    position: 'absolute',
    width: '40%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colours.surface,
  },
  left: { left: '2%', top: '10%', transform: [{ rotate: '-8deg' }] },
  right: { right: '2%', top: '10%', transform: [{ rotate: '8deg' }] },
  centre: { left: '30%' },
  image: { flex: 1, borderRadius: radii.md },
}));
