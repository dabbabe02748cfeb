import type { Colour } from '@hemlore/contract';
import { View } from 'react-native';
import { COLOUR_LABELS } from '../../src/format/labels';
import { layout } from '../../src/styles/layout';
import { OVERLAY_COLOURS, SWATCH_COLOURS } from '../../src/styles/palettes';
import { BORDER_WIDTH, MIN_TOUCH_TARGET } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const LIGHT_COLOURS: readonly Colour[] = ['white', 'beige', 'pink', 'orange', 'yellow', 'gold', 'silver'];

interface ColourSwatchProps {
  colour: Colour;
  isSelected?: boolean;
  /** Without it, the swatch is a decorative dot. */
  onPress?: () => void;
  size?: number;
}

export function ColourSwatch({ colour, isSelected = false, onPress, size = onPress ? 34 : 16 }: ColourSwatchProps) {
  const styles = useStyles();
  const dot = (
    <View
      style={[
        layout.centre,
        styles.dot,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: SWATCH_COLOURS[colour] },
      ]}
    >
      {isSelected && (
        <Icon
          name="checkmark"
          size={18}
          fixedColour={LIGHT_COLOURS.includes(colour) ? OVERLAY_COLOURS.black : OVERLAY_COLOURS.white}
        />
      )}
    </View>
  );
  if (!onPress) return dot;
  return (
    <PressableScale
      role="checkbox"
      aria-label={COLOUR_LABELS[colour]}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[layout.centre, styles.target, isSelected && styles.selected]}
    >
      {dot}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  dot: { borderWidth: BORDER_WIDTH, borderColor: OVERLAY_COLOURS.swatchOutline },
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: MIN_TOUCH_TARGET / 2 },
  selected: { borderWidth: BORDER_WIDTH, borderColor: colours.accent },
}));
